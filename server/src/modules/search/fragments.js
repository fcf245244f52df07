import sql from 'sql-template-tag';
import { isListingBrowsableBy, selectListingColumns } from '../listings/fragments.js';

/**
 * Selects the most recently active browsable listings that meet an indexed text `condition`.
 * Each OFFSET 0 is an optimization barrier. Without the first, PostgreSQL may walk a whole cell in
 * time order looking for a rare word; without the second, it reads the owner of every match.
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
      SELECT ${selectListingColumns(viewer)}
      FROM listings listing JOIN profiles owner ON owner.id = listing.owner_id
      WHERE listing.id = candidate.id AND ${isListingBrowsableBy(viewer.id)}
      LIMIT 1
    ) browsable
    ORDER BY candidate.last_activity_at DESC, candidate.id DESC
    LIMIT ${limit}`;
}
