import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';
import { selectCompletedExchanges } from './fragments.js';

/** The other member and the thank-you are null once that member is blocked, suspended or deleted. */
export function selectTimelineExchanges(db, viewerId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT exchange.id, exchange.completed_at AS "completedAt", exchange.is_giver AS "isGiver",
      exchange.is_trade AS "isTrade", exchange.return_due_at IS NOT NULL AS "isLoan",
      exchange.listing_kind AS "listingKind", exchange.listing_title AS "listingTitle",
      exchange.offered_listing_title AS "offeredListingTitle", exchange.terms,
      CASE WHEN other_profile.id IS NOT NULL THEN ${selectProfileSummary('other_profile')} END
        AS "otherProfile",
      (SELECT max(thank_you) FROM reviews
        WHERE request_id = exchange.id AND other_profile.id IS NOT NULL) AS "thankYou"
    FROM (${selectCompletedExchanges(viewerId)}) exchange
    LEFT JOIN profiles other_profile ON other_profile.id = exchange.other_profile_id
      AND ${isProfileVisibleTo('other_profile', viewerId)}
    WHERE ${isOlderThanCursor('exchange.completed_at', 'exchange.id', cursor)}
    ORDER BY exchange.completed_at DESC, exchange.id DESC
    LIMIT ${limit + 1}`);
}
