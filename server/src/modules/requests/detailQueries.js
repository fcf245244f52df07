import sql, { empty, raw } from 'sql-template-tag';
import { decodeCursor } from '../../db/pagination.js';
import { isListingVisibleTo, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';
import { selectProfileSummary } from '../profiles/fragments.js';
import { IS_REQUEST_OPEN, isRequestVisibleTo, REQUEST_COLUMNS } from './fragments.js';

function selectCurrentListing(idColumn, viewerId) {
  return sql`(
    SELECT json_build_object('id', listing.id, 'kind', listing.kind, 'category', listing.category,
      'title', listing.title, 'photoUrls', listing.photo_urls, 'isLoan', listing.is_loan,
      'status', CASE WHEN listing.hidden_at IS NULL THEN listing.status ELSE 'hidden' END)
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${raw(idColumn)} AND ${isListingVisibleTo(viewerId)})`;
}

function selectParty(idColumn) {
  return sql`(SELECT ${selectProfileSummary('party')} FROM profiles party
    WHERE party.id = ${raw(idColumn)})`;
}

const PICKUP = sql`(
  SELECT json_build_object('version', version, 'proposerId', proposer_id, 'spot', spot,
    'times', ARRAY(SELECT to_iso_string(time) FROM unnest(times) AS time ORDER BY time),
    'confirmedTime', to_iso_string(confirmed_time))
  FROM pickups WHERE request_id = request.id)`;

const OLDEST_PENDING_REQUEST = sql`(
  SELECT json_build_object('id', pending.id, 'chatId', pending.chat_id,
    'requester', ${selectParty('pending.requester_id')})
  FROM requests pending JOIN listings listing ON listing.id = pending.listing_id
  WHERE pending.listing_id = request.listing_id AND pending.status = 'pending'
    AND listing.status = 'available'
  ORDER BY pending.created_at, pending.id LIMIT 1)`;

/** The columns of exchangeRequestSchema. No column gives out a review's would_again. */
function selectDetailColumns(viewerId) {
  return sql`${REQUEST_COLUMNS},
    ${selectParty('request.requester_id')} AS requester,
    ${selectParty('request.owner_id')} AS owner,
    ${selectCurrentListing('request.listing_id', viewerId)} AS listing,
    ${selectCurrentListing('request.offered_listing_id', viewerId)} AS "offeredListing",
    ${PICKUP} AS pickup,
    EXISTS (SELECT FROM reviews WHERE request_id = request.id AND reviewer_id = ${viewerId})
      AS "hasReviewed",
    (SELECT max(thank_you) FROM reviews WHERE request_id = request.id) AS "thankYou",
    CASE WHEN request.owner_id = ${viewerId} AND request.status = 'cancelled'
      AND request.accepted_at IS NOT NULL THEN ${OLDEST_PENDING_REQUEST} END AS "nextRequest"`;
}

export function selectRequestDetail(db, viewer, requestId) {
  return db.queryRow(sql`
    SELECT ${selectDetailColumns(viewer.id)} FROM requests request
    WHERE request.id = ${requestId} AND ${isRequestVisibleTo(viewer.id)}`);
}

/** Includes a request that a block or a suspension hides, for which `isVisible` is false. */
export function selectSentRequestDetail(db, viewer, requestId) {
  return db.queryRow(sql`
    SELECT ${selectDetailColumns(viewer.id)}, ${isRequestVisibleTo(viewer.id)} AS "isVisible"
    FROM requests request
    WHERE request.id = ${requestId} AND request.requester_id = ${viewer.id}`);
}

function isNewerThanCursor(cursor) {
  const [createdAt, id] = decodeCursor(cursor);
  return sql`(request.created_at, request.id) > (${createdAt}, ${id})`;
}

export function selectListingRequests(db, viewer, listingId, { state, cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectDetailColumns(viewer.id)} FROM requests request
    WHERE request.listing_id = ${listingId} AND ${isRequestVisibleTo(viewer.id)}
      ${state ? sql`AND (${IS_REQUEST_OPEN}) = ${state === 'open'}` : empty}
      ${cursor ? sql`AND ${isNewerThanCursor(cursor)}` : empty}
    ORDER BY request.created_at, request.id
    LIMIT ${limit + 1}`);
}
