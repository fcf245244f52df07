import { getBoundingBox } from '@stoopside/domain/geo';
import sql, { empty, raw } from 'sql-template-tag';
import { listGridCells, selectDistanceM } from '../../db/geo.js';
import {
  isListingBrowsableBy,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';
import { isSearchMatch, selectNewestListings } from './fragments.js';

/** The part of a search that listings_search_index answers. */
function isIndexedMatch(search) {
  return sql`ARRAY[listing.grid_cell] && ${listGridCells(search.area)}::integer[]
    AND ${isSearchMatch('listing', search)}`;
}

/** `after` is the `{ sortValue, id }` of the previous result, with its time in epoch milliseconds. */
function isWithinFilters({ area, kind, after }) {
  return sql`${selectDistanceM('listing', area)} <= ${area.radiusM}
    ${kind ? sql`AND listing.kind = ${kind}` : empty}
    ${after ? sql`AND (listing.last_activity_at, listing.id) < (${new Date(after.sortValue)}, ${after.id})` : empty}`;
}

// Subqueries hide the bounds from the planner. Given their values, it chooses a far slower plan.
function isBetween(column, min, max) {
  return sql`${raw(column)} BETWEEN (SELECT ${min}::float8) AND (SELECT ${max}::float8)`;
}

/** Lets listings_feed_index skip distant rows. Longitude has no single range at the antimeridian. */
function isInsideBoundingBox(area) {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(area, area.radiusM);
  const crossesAntimeridian = minLng < -180 || maxLng > 180;
  return sql`${isBetween('listing.lat', minLat, maxLat)}
    ${crossesAntimeridian ? empty : sql`AND ${isBetween('listing.lng', minLng, maxLng)}`}`;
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
  const condition = sql`${isIndexedMatch(search)} AND ${isWithinFilters(search)}`;
  return db.queryRows(selectNewestListings(viewer, condition, search.limit));
}

/**
 * Scans each grid cell from its newest listing until it has a page, then merges the pages.
 * `coalesce` hides the match from listings_search_index, which would read every matching row.
 */
export function selectCommonMatches(db, viewer, search) {
  return db.queryRows(sql`
    SELECT cell_listing.*
    FROM unnest(${listGridCells(search.area)}::integer[]) AS cell,
    LATERAL (
      SELECT ${selectListingColumns(viewer)} FROM ${LISTINGS_WITH_OWNERS}
      WHERE listing.grid_cell = cell AND ${isInsideBoundingBox(search.area)}
        AND coalesce(${isSearchMatch('listing', search)}, false)
        AND ${isWithinFilters(search)} AND ${isListingBrowsableBy(viewer.id)}
      ORDER BY listing.last_activity_at DESC, listing.id DESC
      LIMIT ${search.limit}
    ) cell_listing
    ORDER BY "lastActivityAt" DESC, id DESC
    LIMIT ${search.limit}`);
}
