// FOR NO KEY UPDATE does not block the foreign key checks of other writes, such as a like or a
// message that names the listing, so those writes need not follow the lock order of locks.js.
import sql from 'sql-template-tag';
import { IS_REQUEST_OPEN } from './fragments.js';

export function lockListings(db, listingIds) {
  return db.queryRows(sql`
    SELECT id, owner_id AS "ownerId", kind, category, title, status, is_loan AS "isLoan",
      hidden_at IS NOT NULL OR removed_at IS NOT NULL AS "isHidden"
    FROM listings WHERE id = ANY(${listingIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Locks `chatIds` and the chat of every open request on `listingIds`. */
export function lockChats(db, { chatIds, listingIds }) {
  return db.execute(sql`
    SELECT FROM chats
    WHERE id = ANY(${chatIds}::uuid[] || ARRAY(
      SELECT chat_id FROM requests request
      WHERE listing_id = ANY(${listingIds}) AND ${IS_REQUEST_OPEN}))
    ORDER BY id FOR NO KEY UPDATE`);
}
