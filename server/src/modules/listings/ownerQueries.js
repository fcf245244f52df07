import sql from 'sql-template-tag';

export function lockListing(db, listingId, ownerId) {
  return db.execute(sql`
    SELECT FROM listings WHERE id = ${listingId} AND owner_id = ${ownerId} FOR NO KEY UPDATE`);
}

export function selectOpenRequest(db, listingId) {
  return db.queryRow(sql`
    SELECT id FROM requests
    WHERE (listing_id = ${listingId} OR offered_listing_id = ${listingId})
      AND status IN ('pending', 'accepted')
    LIMIT 1`);
}

export function updateListingFields(db, listing, lastActivityAt) {
  return db.execute(sql`
    UPDATE listings
    SET kind = ${listing.kind}, category = ${listing.category}, title = ${listing.title},
      description = ${listing.description}, photo_urls = ${listing.photoUrls},
      org_id = ${listing.orgId}, visibility = ${listing.visibility}, is_loan = ${listing.isLoan},
      last_activity_at = ${lastActivityAt}
    WHERE id = ${listing.id}`);
}

export function updateToAvailable(db, listingId, lastActivityAt) {
  return db.execute(sql`
    UPDATE listings SET status = 'available', last_activity_at = ${lastActivityAt}
    WHERE id = ${listingId}`);
}

export function selectLastBump(db, listingId) {
  return db.queryRow(sql`
    SELECT last_bumped_at AS "lastBumpedAt" FROM listings WHERE id = ${listingId}`);
}

export function updateToBumped(db, listingId, now) {
  return db.execute(sql`
    UPDATE listings SET last_activity_at = ${now}, last_bumped_at = ${now} WHERE id = ${listingId}`);
}
