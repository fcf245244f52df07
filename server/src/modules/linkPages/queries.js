import sql from 'sql-template-tag';
import { IS_EVENT_VISIBLE } from '../events/fragments.js';
import { isFindLive } from '../finds/fragments.js';
import {
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  PUBLIC_LISTING_COLUMNS,
} from '../listings/fragments.js';
import { IS_ORGANIZATION_ACTIVE } from '../organizations/fragments.js';

export function selectPublicListing(db, listingId) {
  return db.queryRow(sql`
    SELECT ${PUBLIC_LISTING_COLUMNS} FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${listingId} AND listing.status <> 'closed' AND ${isListingVisibleTo(null)}`);
}

export function selectPublicFind(db, findId, now) {
  return db.queryRow(sql`
    SELECT title, photo_urls AS "photoUrls", spotted_at AS "spottedAt"
    FROM finds find WHERE id = ${findId} AND ${isFindLive(now)}`);
}

export function selectPublicEvent(db, eventId) {
  return db.queryRow(sql`
    SELECT title, flyer_url AS "flyerUrl", starts_at AS "startsAt", ends_at AS "endsAt",
      time_zone AS "timeZone", cancelled_at IS NOT NULL AS "isCancelled"
    FROM events event WHERE id = ${eventId} AND ${IS_EVENT_VISIBLE}`);
}

export function selectPublicOrganization(db, orgId) {
  return db.queryRow(sql`
    SELECT name, logo_url AS "logoUrl" FROM organizations organization
    WHERE id = ${orgId} AND ${IS_ORGANIZATION_ACTIVE}`);
}

export function selectPendingProfile(db, vouchToken) {
  return db.queryRow(sql`
    SELECT id FROM profiles
    WHERE vouch_token = ${vouchToken} AND status = 'pending' AND suspended_at IS NULL`);
}
