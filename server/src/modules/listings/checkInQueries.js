import sql from 'sql-template-tag';
import { isListingBrowsableBy, LISTINGS_WITH_OWNERS } from './fragments.js';

/**
 * Records a check-in on up to `limit` listings without activity or a check-in since `cutoff`.
 * SKIP LOCKED gives each listing to one of the processes that run this at the same time.
 */
export function claimDueListings(db, { cutoff, now, limit }) {
  return db.queryRows(sql`
    WITH due_listing AS (
      SELECT listing.id
      FROM ${LISTINGS_WITH_OWNERS}
      WHERE greatest(listing.last_activity_at, listing.last_checkin_at) < ${cutoff}
        AND ${isListingBrowsableBy(sql`listing.owner_id`)}
      ORDER BY greatest(listing.last_activity_at, listing.last_checkin_at)
      LIMIT ${limit}
      FOR NO KEY UPDATE OF listing SKIP LOCKED
    )
    UPDATE listings SET last_checkin_at = ${now}
    WHERE id IN (SELECT id FROM due_listing)
    RETURNING id, owner_id AS "ownerId", title`);
}
