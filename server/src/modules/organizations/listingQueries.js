import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from './fragments.js';

export function selectOrgListings(db, viewer, orgId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectListingColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    JOIN organizations organization ON organization.id = listing.org_id
    WHERE listing.org_id = ${orgId} AND ${IS_ORGANIZATION_ACTIVE}
      AND listing.status <> 'closed' AND ${isListingVisibleTo(viewer.id)}
      AND ${isOlderThanCursor('listing.last_activity_at', 'listing.id', cursor)}
    ORDER BY listing.last_activity_at DESC, listing.id DESC
    LIMIT ${limit + 1}`);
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
