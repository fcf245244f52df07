import sql, { raw } from 'sql-template-tag';
import {
  isListingBrowsableBy,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';

/**
 * `matchType` is 'title', 'text' (the whole text but not the title alone) or 'spelling'.
 * Each tsquery is a subquery, so that the plan does not depend on word statistics.
 */
export function isSearchMatch(tableAlias, { matchType, wordQuery, spellingQuery }) {
  const table = raw(tableAlias);
  const isTitleMatch = sql`${table}.title_vector @@ (SELECT ${wordQuery}::tsquery)`;
  return {
    title: isTitleMatch,
    text: sql`${table}.text_vector @@ (SELECT ${wordQuery}::tsquery) AND NOT ${isTitleMatch}`,
    spelling: sql`${table}.spelling_vector @@ (SELECT ${spellingQuery}::tsquery)`,
  }[matchType];
}

/**
 * Selects the most recently active browsable listings that meet a selective, indexed `condition`.
 * It sorts the candidates first, and checks visibility only until it has `limit` rows.
 */
export function selectNewestListings(viewer, condition, limit) {
  return sql`
    WITH candidates AS MATERIALIZED (
      SELECT listing.id, listing.last_activity_at FROM listings listing
      WHERE listing.status = 'available' AND ${condition}
    )
    SELECT browsable.*
    FROM (SELECT * FROM candidates ORDER BY last_activity_at DESC, id DESC) candidate,
    LATERAL (
      SELECT ${selectListingColumns(viewer)} FROM ${LISTINGS_WITH_OWNERS}
      WHERE listing.id = candidate.id AND ${isListingBrowsableBy(viewer.id)}
      LIMIT 1
    ) browsable
    ORDER BY candidate.last_activity_at DESC, candidate.id DESC
    LIMIT ${limit}`;
}
