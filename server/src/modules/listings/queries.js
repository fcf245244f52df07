import sql, { empty, raw } from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { isProfileVisibleTo } from '../profiles/fragments.js';
import { selectNewestInArea } from './areaScan.js';
import {
  isListingBrowsableBy,
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  PUBLIC_LISTING_COLUMNS,
  selectListingColumns,
} from './fragments.js';

const BY_RECENT_ACTIVITY = sql`listing.last_activity_at DESC, listing.id DESC`;

const isAfterCursor = (cursor) =>
  isOlderThanCursor('listing.last_activity_at', 'listing.id', cursor);

function selectDetailColumns(viewer) {
  return sql`${selectListingColumns(viewer)},
    EXISTS (SELECT FROM likes WHERE liker_id = ${viewer.id} AND listing_id = listing.id) AS "isLiked",
    CASE WHEN listing.owner_id = ${viewer.id} THEN listing.last_checkin_at END AS "lastCheckinAt",
    CASE WHEN listing.owner_id = ${viewer.id} THEN (
      SELECT count(*)::integer FROM saves JOIN profiles saver ON saver.id = saves.profile_id
      WHERE saves.listing_id = listing.id AND ${isProfileVisibleTo('saver', viewer.id)}
    ) END AS "saveCount"`;
}

function selectCardColumns(viewer) {
  return sql`${selectListingColumns(viewer)},
    ARRAY(
      SELECT interest FROM unnest(owner.interests) AS interest WHERE interest = ANY(${viewer.interests})
    ) AS "sharedInterests"`;
}

function isInDeckOf(viewerId) {
  return sql`listing.owner_id <> ${viewerId}
    AND listing.id NOT IN (
      SELECT listing_id FROM likes WHERE liker_id = ${viewerId}
      UNION ALL
      SELECT listing_id FROM passes WHERE profile_id = ${viewerId})`;
}

/** Resolves to 0 if the id exists. The lock orders the insert against a concurrent change of home. */
export function insertListing(db, listing, now) {
  return db.execute(sql`
    INSERT INTO listings (id, owner_id, org_id, kind, category, title, description, photo_urls,
      visibility, is_loan, lat, lng, last_activity_at, created_at)
    SELECT ${listing.id}, id, ${listing.orgId}, ${listing.kind}, ${listing.category},
      ${listing.title}, ${listing.description}, ${listing.photoUrls}, ${listing.visibility},
      ${listing.isLoan}, public_lat, public_lng, ${now}, ${now}
    FROM profiles WHERE id = ${listing.ownerId} FOR SHARE
    ON CONFLICT (id) DO NOTHING`);
}

/** Locks the rows in id order, as request transitions do, so that the two cannot deadlock. */
export function updateOwnerCoordinates(db, ownerId, { lat, lng }) {
  return db.execute(sql`
    UPDATE listings SET lat = ${lat}, lng = ${lng}
    WHERE id IN (SELECT id FROM listings WHERE owner_id = ${ownerId} ORDER BY id FOR NO KEY UPDATE)`);
}

export function selectListing(db, viewer, listingId) {
  return db.queryRow(sql`
    SELECT ${selectDetailColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${listingId} AND ${isListingVisibleTo(viewer.id)}`);
}

/** Includes a hidden or removed listing, so that a late replay of its create still succeeds. */
export function selectOwnListing(db, viewer, listingId) {
  return db.queryRow(sql`
    SELECT ${selectDetailColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${listingId} AND listing.owner_id = ${viewer.id}`);
}

/** The limit is a literal: as a parameter, the planner would assume that a tenth of all rows is read. */
export function selectPreviewListings(db, limit) {
  return db.queryPageRows(sql`
    SELECT ${PUBLIC_LISTING_COLUMNS}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE ${isListingBrowsableBy(null)}
    ORDER BY listing.last_activity_at DESC
    LIMIT ${raw(String(limit))}`);
}

export function selectOwnListings(db, viewer, { kind, status, cursor, limit }) {
  return db.queryPageRows(sql`
    SELECT ${selectDetailColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.owner_id = ${viewer.id} AND ${isListingVisibleTo(viewer.id)}
      AND ${isAfterCursor(cursor)}
      ${kind ? sql`AND listing.kind = ${kind}` : empty}
      ${status ? sql`AND listing.status = ${status} AND listing.hidden_at IS NULL` : empty}
    ORDER BY ${BY_RECENT_ACTIVITY}
    LIMIT ${limit + 1}`);
}

export function selectProfileListings(db, viewer, profileId, { cursor, limit }) {
  return db.queryPageRows(sql`
    SELECT ${selectListingColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.owner_id = ${profileId} AND ${isListingBrowsableBy(viewer.id)}
      AND ${isAfterCursor(cursor)}
    ORDER BY ${BY_RECENT_ACTIVITY}
    LIMIT ${limit + 1}`);
}

/** Selects the feed, or with `isDeck` the deck. */
export function selectNearbyListings(db, viewer, area, { isDeck, kind, category, cursor, limit }) {
  const columns = isDeck ? selectCardColumns(viewer) : selectListingColumns(viewer);
  const condition = sql`${isAfterCursor(cursor)}
    ${isDeck ? sql`AND ${isInDeckOf(viewer.id)}` : empty}
    ${kind ? sql`AND listing.kind = ${kind}` : empty}
    ${category ? sql`AND listing.category = ${category}` : empty}`;
  return db.queryPageRows(
    selectNewestInArea(viewer, area, { columns, condition, rowCount: limit + 1 }),
  );
}
