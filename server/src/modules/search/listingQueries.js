import sql, { empty, raw } from 'sql-template-tag';
import { listGridCells, selectDistanceM } from '../../db/geo.js';
import { selectNewestInArea } from '../listings/areaScan.js';
import { selectListingColumns } from '../listings/fragments.js';
import { isSearchMatch, selectNewestListings } from './fragments.js';

/** The search in the form that listings_search_index answers: one tsquery for each grid cell. */
function isIndexedMatch(search) {
  const { matchType, area } = search;
  const query = matchType === 'spelling' ? search.spellingQuery : search.wordQuery;
  const cellQueries = listGridCells(area).map((cell) =>
    query.replace(/'([^']+)'/g, `'${cell}_$1'`),
  );
  const vector = raw(`listing.${matchType}_vector`);
  return sql`to_cell_vector(listing.grid_cell, ${vector}) @@ ANY((SELECT ${cellQueries}::tsquery[])::tsquery[])`;
}

/** `after` is the `{ sortValue, id }` of the previous result, with its time in epoch milliseconds. */
function isFilteredMatch(search) {
  const { kind, after } = search;
  return sql`${isSearchMatch('listing', search)}
    ${kind ? sql`AND listing.kind = ${kind}` : empty}
    ${after ? sql`AND (listing.last_activity_at, listing.id) < (${new Date(after.sortValue)}, ${after.id})` : empty}`;
}

/** Counts the matches in the area's grid cells, up to `maxCount`. */
export function countMatches(db, search, maxCount) {
  return db.queryRow(sql`
    WITH matches AS MATERIALIZED (
      SELECT FROM listings listing WHERE listing.status = 'available' AND ${isIndexedMatch(search)}
    )
    SELECT count(*)::integer AS "matchCount" FROM (SELECT FROM matches LIMIT ${maxCount}) counted`);
}

export function selectRareMatches(db, viewer, search) {
  const { area, limit } = search;
  const condition = sql`${isIndexedMatch(search)} AND ${isFilteredMatch(search)}
    AND ${selectDistanceM('listing', area)} <= ${area.radiusM}`;
  return db.queryPageRows(selectNewestListings(viewer, condition, limit));
}

/** Scans from the newest listing, because listings_search_index would read every matching row. */
export function selectCommonMatches(db, viewer, search) {
  return db.queryPageRows(
    selectNewestInArea(viewer, search.area, {
      columns: selectListingColumns(viewer),
      condition: isFilteredMatch(search),
      rowCount: search.limit,
    }),
  );
}
