import sql from 'sql-template-tag';
import { isListingVisibleTo, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';

export function selectListingAccess(db, listingId, viewerId) {
  return db.queryRow(sql`
    SELECT listing.owner_id AS "ownerId", ${isListingVisibleTo(viewerId)} AS "isVisible"
    FROM ${LISTINGS_WITH_OWNERS} WHERE listing.id = ${listingId}`);
}

/** A listing that becomes available again counts as active, so it returns to the top of the feed. */
export function updateListingStatus(db, listingId, status, now) {
  return db.execute(sql`
    UPDATE listings SET status = ${status},
      last_activity_at = CASE WHEN ${status === 'available'} THEN ${now} ELSE last_activity_at END
    WHERE id = ${listingId}`);
}
