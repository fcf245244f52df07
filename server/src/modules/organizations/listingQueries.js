import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';
import { isProfileVisibleTo } from '../profiles/fragments.js';
import { IS_ORGANIZATION_ACTIVE, selectOrgRole } from './fragments.js';

// Ignores blocks. Otherwise an author could prevent hiding by blocking the stewards.
function isListingManagedBy(stewardId) {
  return sql`(${selectOrgRole('listing.org_id', stewardId)} = 'steward'
    AND listing.removed_at IS NULL AND ${isProfileVisibleTo('owner', null)})`;
}

function selectListingsOfActiveOrganizations(viewer) {
  return sql`
    SELECT ${selectListingColumns(viewer)},
      ${isProfileVisibleTo('owner', viewer.id)} AS "isOwnerVisible"
    FROM ${LISTINGS_WITH_OWNERS}
    JOIN organizations organization ON organization.id = listing.org_id AND ${IS_ORGANIZATION_ACTIVE}`;
}

export function selectOrgListings(db, viewer, orgId, { cursor, limit }) {
  return db.queryRows(sql`
    ${selectListingsOfActiveOrganizations(viewer)}
    WHERE listing.org_id = ${orgId} AND listing.status <> 'closed'
      AND (${isListingVisibleTo(viewer.id)} OR ${isListingManagedBy(viewer.id)})
      AND ${isOlderThanCursor('listing.last_activity_at', 'listing.id', cursor)}
    ORDER BY listing.last_activity_at DESC, listing.id DESC
    LIMIT ${limit + 1}`);
}

/** Resolves to undefined unless the viewer is a steward of the listing's organization. */
export function selectManagedListing(db, viewer, listingId) {
  return db.queryRow(sql`
    ${selectListingsOfActiveOrganizations(viewer)}
    WHERE listing.id = ${listingId} AND ${isListingManagedBy(viewer.id)}`);
}

/** Resolves to 0 if the listing is already hidden, or has left the organization. */
export function hideListing(db, { id, orgId }, now) {
  return db.execute(sql`
    UPDATE listings SET hidden_at = ${now}
    WHERE id = ${id} AND org_id = ${orgId} AND hidden_at IS NULL`);
}

export function unhideListing(db, listingId) {
  return db.execute(sql`UPDATE listings SET hidden_at = NULL WHERE id = ${listingId}`);
}

/** Members-only and hidden listings keep their organization, which limits who sees them. */
export function detachCommunityListings(db, orgId, ownerId) {
  return db.execute(sql`
    UPDATE listings SET org_id = NULL
    WHERE org_id = ${orgId} AND owner_id = ${ownerId}
      AND visibility = 'community' AND hidden_at IS NULL`);
}
