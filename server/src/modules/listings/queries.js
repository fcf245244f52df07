import sql, { empty } from 'sql-template-tag';
import { listGridCells, selectDistanceM } from '../../db/geo.js';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isListingBrowsableBy,
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  PUBLIC_LISTING_COLUMNS,
  selectListingColumns,
} from './fragments.js';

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

export function updateOwnerCoordinates(db, ownerId, { lat, lng }) {
  return db.execute(
    sql`UPDATE listings SET lat = ${lat}, lng = ${lng} WHERE owner_id = ${ownerId}`,
  );
}

export function selectListing(db, viewer, listingId) {
  return db.queryRow(sql`
    SELECT ${selectListingColumns(viewer)}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${listingId} AND ${isListingVisibleTo(viewer.id)}`);
}

export function selectPreviewListings(db, limit) {
  return db.queryRows(sql`
    SELECT ${PUBLIC_LISTING_COLUMNS}
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE ${isListingBrowsableBy(null)}
    ORDER BY listing.last_activity_at DESC
    LIMIT ${limit}`);
}

/** Reads one page from each grid cell in listings_feed_index order, then merges the pages. */
export function selectFeedListings(db, viewer, area, { kind, category, cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectListingColumns(viewer)}
    FROM (
      SELECT cell_listing.*
      FROM unnest(${listGridCells(area)}::integer[]) AS cell,
      LATERAL (
        SELECT listing.*
        FROM ${LISTINGS_WITH_OWNERS}
        WHERE listing.grid_cell = cell
          AND ${selectDistanceM('listing', area)} <= ${area.radiusM}
          AND ${isListingBrowsableBy(viewer.id)}
          AND ${isOlderThanCursor('listing.last_activity_at', 'listing.id', cursor)}
          ${kind ? sql`AND listing.kind = ${kind}` : empty}
          ${category ? sql`AND listing.category = ${category}` : empty}
        ORDER BY listing.last_activity_at DESC, listing.id DESC
        LIMIT ${limit + 1}
      ) cell_listing
      ORDER BY last_activity_at DESC, id DESC
      LIMIT ${limit + 1}
    ) listing
    JOIN profiles owner ON owner.id = listing.owner_id
    ORDER BY listing.last_activity_at DESC, listing.id DESC`);
}
