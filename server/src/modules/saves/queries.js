import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import {
  isListingVisibleTo,
  LISTINGS_WITH_OWNERS,
  selectListingColumns,
} from '../listings/fragments.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';

export function insertSave(db, { profileId, listingId, now }) {
  return db.execute(sql`
    INSERT INTO saves (profile_id, listing_id, created_at)
    SELECT ${profileId}, id, ${now} FROM listings WHERE id = ${listingId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export function deleteSave(db, profileId, listingId) {
  return db.execute(sql`
    DELETE FROM saves WHERE profile_id = ${profileId} AND listing_id = ${listingId}`);
}

export function selectSavedListings(db, viewer, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectListingColumns(viewer)}, save.created_at AS "savedAt"
    FROM ${LISTINGS_WITH_OWNERS}
    JOIN saves save ON save.listing_id = listing.id
    WHERE save.profile_id = ${viewer.id} AND ${isListingVisibleTo(viewer.id)}
      AND ${isOlderThanCursor('save.created_at', 'save.listing_id', cursor)}
    ORDER BY save.created_at DESC, save.listing_id DESC
    LIMIT ${limit + 1}`);
}

export function selectListingSaves(db, viewer, listingId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${selectProfileSummary('saver')} AS profile, save.created_at AS "createdAt"
    FROM saves save JOIN profiles saver ON saver.id = save.profile_id
    WHERE save.listing_id = ${listingId} AND ${isProfileVisibleTo('saver', viewer.id)}
      AND ${isOlderThanCursor('save.created_at', 'save.profile_id', cursor)}
    ORDER BY save.created_at DESC, save.profile_id DESC
    LIMIT ${limit + 1}`);
}
