import sql, { empty } from 'sql-template-tag';
import { IS_REQUEST_OPEN, isRequestVisibleTo, REQUEST_COLUMNS } from './fragments.js';

/** Resolves to undefined if the id exists. */
export function insertRequest(db, newRequest, now) {
  const { listing, offeredListing } = newRequest;
  return db.queryRow(sql`
    INSERT INTO requests AS request (id, chat_id, listing_id, offered_listing_id, requester_id,
      owner_id, listing_kind, listing_title, offered_listing_title, is_gift, note, terms,
      return_due_at, created_at)
    VALUES (${newRequest.id}, ${newRequest.chatId}, ${listing.id}, ${offeredListing?.id},
      ${newRequest.requesterId}, ${listing.ownerId}, ${listing.kind}, ${listing.title},
      ${offeredListing?.title}, ${newRequest.isGift}, ${newRequest.note}, ${newRequest.terms},
      ${newRequest.returnDueAt}, ${now})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${REQUEST_COLUMNS}`);
}

export function selectRequest(db, viewer, requestId) {
  return db.queryRow(sql`
    SELECT ${REQUEST_COLUMNS} FROM requests request
    WHERE request.id = ${requestId} AND ${isRequestVisibleTo(viewer.id)}`);
}

/** The open requests that ask for the listing or offer it. */
export function selectOpenRequestsByListing(db, listingId) {
  return db.queryRows(sql`
    SELECT ${REQUEST_COLUMNS} FROM requests request
    WHERE (listing_id = ${listingId} OR offered_listing_id = ${listingId}) AND ${IS_REQUEST_OPEN}
    ORDER BY created_at, id`);
}

export function selectOpenRequestsByParty(db, profileId, otherProfileId) {
  return db.queryRows(sql`
    SELECT ${REQUEST_COLUMNS} FROM requests request
    WHERE (owner_id = ${profileId} OR requester_id = ${profileId}) AND ${IS_REQUEST_OPEN}
      ${otherProfileId ? sql`AND ${otherProfileId} IN (owner_id, requester_id)` : empty}
    ORDER BY created_at, id`);
}

/** Resolves to undefined if the terms and the return date are unchanged. */
export function updateTerms(db, requestId, { terms, returnDueAt, isGift }) {
  return db.queryRow(sql`
    UPDATE requests request
    SET terms = ${terms}, return_due_at = ${returnDueAt}, is_gift = ${isGift},
      terms_version = terms_version + 1
    WHERE id = ${requestId} AND (terms <> ${terms} OR return_due_at IS DISTINCT FROM ${returnDueAt})
    RETURNING ${REQUEST_COLUMNS}`);
}

export function markAccepted(db, requestId, { listing, offeredListing, isGift, remindAt, now }) {
  return db.queryRow(sql`
    UPDATE requests request
    SET status = 'accepted', accepted_at = ${now}, remind_at = ${remindAt}, is_gift = ${isGift},
      listing_kind = ${listing.kind}, listing_title = ${listing.title},
      offered_listing_title = ${offeredListing?.title}
    WHERE id = ${requestId}
    RETURNING ${REQUEST_COLUMNS}`);
}

/** `status` is 'declined', 'cancelled' or 'done'. The pickup and its spot are deleted with it. */
export function markEnded(db, requestId, status, now) {
  return db.queryRow(sql`
    WITH deleted_pickup AS (DELETE FROM pickups WHERE request_id = ${requestId})
    UPDATE requests request
    SET status = ${status}, completed_at = ${status === 'done' ? now : null}
    WHERE id = ${requestId}
    RETURNING ${REQUEST_COLUMNS}`);
}

/** Clears remind_at as it reads, so that each reminder is returned once across all processes. */
export function claimDueLoanReminders(db, now) {
  return db.queryRows(sql`
    UPDATE requests request SET remind_at = NULL
    WHERE id IN (
      SELECT id FROM requests WHERE status = 'accepted' AND remind_at <= ${now}
      FOR NO KEY UPDATE SKIP LOCKED)
    RETURNING ${REQUEST_COLUMNS}`);
}
