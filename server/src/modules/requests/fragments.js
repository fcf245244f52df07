// These fragments expect the requests row to be aliased as `request`.
import sql from 'sql-template-tag';
import { selectBlockedProfileIds } from '../profiles/fragments.js';

export const IS_REQUEST_OPEN = sql`request.status IN ('pending', 'accepted')`;

export const REQUEST_COLUMNS = sql`
  request.id, request.chat_id AS "chatId", request.status,
  request.listing_id AS "listingId", request.offered_listing_id AS "offeredListingId",
  request.requester_id AS "requesterId", request.owner_id AS "ownerId",
  request.listing_kind AS "listingKind", request.listing_title AS "listingTitle",
  request.offered_listing_title AS "offeredListingTitle", request.is_gift AS "isGift",
  request.note, request.terms, request.terms_version AS "termsVersion",
  request.return_due_at AS "returnDueAt", request.accepted_at AS "acceptedAt",
  request.completed_at AS "completedAt", request.created_at AS "createdAt"`;

/** Only the two parties see a request. A block or a suspension hides it; a deletion does not. */
export function isRequestVisibleTo(viewerId) {
  return sql`(${viewerId} IN (request.owner_id, request.requester_id) AND NOT EXISTS (
    SELECT FROM profiles party
    WHERE party.id IN (request.owner_id, request.requester_id)
      AND ((party.suspended_at IS NOT NULL AND party.deleted_at IS NULL)
        OR party.id IN (${selectBlockedProfileIds(viewerId)}))))`;
}
