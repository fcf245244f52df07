import sql from 'sql-template-tag';
import { isListingBrowsableBy, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';

/** Held until the transaction ends. It is advisory because the pair may have no chat row to lock. */
export function lockProfilePair(db, profileIds) {
  const key = `likes:${profileIds.toSorted().join(':')}`;
  return db.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Resolves to 0 if the like exists. */
export function insertLike(db, { likerId, listingId, now }) {
  return db.execute(sql`
    INSERT INTO likes (liker_id, listing_id, created_at)
    SELECT ${likerId}, id, ${now} FROM listings WHERE id = ${listingId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

/** The available listing of `ownerId` that `likerId` liked most recently. */
export function selectLatestLikedListing(db, { likerId, ownerId }) {
  return db.queryRow(sql`
    SELECT listing.id
    FROM ${LISTINGS_WITH_OWNERS}
    JOIN likes ON likes.listing_id = listing.id AND likes.liker_id = ${likerId}
    WHERE listing.owner_id = ${ownerId} AND ${isListingBrowsableBy(likerId)}
    ORDER BY likes.created_at DESC
    LIMIT 1`);
}

export function selectLatestMutualLikeOrCompletion(db, chatId) {
  return db.queryRow(sql`
    SELECT kind FROM messages
    WHERE chat_id = ${chatId} AND kind IN ('mutual_like', 'request_completed')
    ORDER BY created_at DESC
    LIMIT 1`);
}

export function insertPass(db, { profileId, listingId, now }) {
  return db.execute(sql`
    INSERT INTO passes (profile_id, listing_id, created_at)
    SELECT ${profileId}, id, ${now} FROM listings WHERE id = ${listingId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export function deletePass(db, profileId, listingId) {
  return db.execute(sql`
    DELETE FROM passes WHERE profile_id = ${profileId} AND listing_id = ${listingId}`);
}

export function deleteProfilePasses(db, profileId) {
  return db.execute(sql`DELETE FROM passes WHERE profile_id = ${profileId}`);
}
