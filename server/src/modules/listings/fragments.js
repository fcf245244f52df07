// These fragments expect the listing to be aliased as `listing` and its owner's profile as `owner`.
import sql from 'sql-template-tag';
import { selectDistanceM } from '../../db/geo.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';

export const LISTINGS_WITH_OWNERS = sql`
  listings listing JOIN profiles owner ON owner.id = listing.owner_id`;

/**
 * The one visibility rule, which every read of a listing applies.
 * `viewerId` is an id, null for a visitor, or an `sql` fragment that names a column.
 */
export function isListingVisibleTo(viewerId) {
  return sql`(listing.removed_at IS NULL AND ${isProfileVisibleTo('owner', viewerId)} AND CASE
    WHEN listing.hidden_at IS NOT NULL THEN listing.org_id IN (
      SELECT org_id FROM org_memberships WHERE profile_id = ${viewerId} AND role = 'steward')
    WHEN listing.visibility = 'members_only' THEN listing.owner_id = ${viewerId}
      OR listing.org_id IN (SELECT org_id FROM org_memberships WHERE profile_id = ${viewerId})
    ELSE true
  END)`;
}

/** Visible and on offer: the listings that the preview, feed, deck, search and matches show. */
export function isListingBrowsableBy(viewerId) {
  return sql`(listing.status = 'available' AND listing.hidden_at IS NULL
    AND ${isListingVisibleTo(viewerId)})`;
}

/** The columns of publicListingSchema. */
export const PUBLIC_LISTING_COLUMNS = sql`
  listing.id, listing.kind, listing.category, listing.title, listing.photo_urls AS "photoUrls",
  listing.last_activity_at AS "lastActivityAt", listing.created_at AS "createdAt"`;

/** The columns of listingSchema. */
export function selectListingColumns(viewer) {
  return sql`${PUBLIC_LISTING_COLUMNS},
    listing.description, listing.visibility, listing.is_loan AS "isLoan",
    CASE WHEN listing.hidden_at IS NULL THEN listing.status ELSE 'hidden' END AS status,
    listing.owner_id AS "ownerId", ${selectProfileSummary('owner')} AS owner,
    listing.org_id AS "orgId",
    (SELECT name FROM organizations WHERE id = listing.org_id AND removed_at IS NULL) AS "orgName",
    ${selectDistanceM('listing', { lat: viewer.homeLat, lng: viewer.homeLng })} AS "distanceM",
    listing.id IN (SELECT listing_id FROM saves WHERE profile_id = ${viewer.id}) AS "isSaved"`;
}
