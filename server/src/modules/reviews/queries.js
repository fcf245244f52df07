import sql from 'sql-template-tag';
import { isProfileVisibleTo } from '../profiles/fragments.js';

/** Resolves to undefined if the viewer may not see the profile. */
export function lockVisibleProfile(db, viewer, profileId) {
  return db.queryRow(sql`
    SELECT id FROM profiles profile
    WHERE id = ${profileId} AND ${isProfileVisibleTo('profile', viewer.id)}
    FOR NO KEY UPDATE`);
}

/** Resolves to 0 if the reviewer has already reviewed the request. */
export function insertReview(db, { requestId, reviewerId, wouldAgain, thankYou }, now) {
  return db.execute(sql`
    INSERT INTO reviews (request_id, reviewer_id, would_again, thank_you, created_at)
    VALUES (${requestId}, ${reviewerId}, ${wouldAgain}, ${thankYou}, ${now})
    ON CONFLICT DO NOTHING`);
}

export function selectReview(db, { requestId, reviewerId }) {
  return db.queryRow(sql`
    SELECT would_again AS "wouldAgain", thank_you AS "thankYou"
    FROM reviews WHERE request_id = ${requestId} AND reviewer_id = ${reviewerId}`);
}

/** Totals over the reviews of `profileId`. `ownReviewCount` counts those by `reviewerId`. */
export function selectReviewTotals(db, profileId, reviewerId) {
  return db.queryRow(sql`
    SELECT count(DISTINCT reviewer_id)::integer AS "reviewerCount",
      count(DISTINCT reviewer_id) FILTER (WHERE would_again)::integer AS "wouldAgainCount",
      count(*) FILTER (WHERE reviewer_id = ${reviewerId})::integer AS "ownReviewCount"
    FROM requests request JOIN reviews review ON review.request_id = request.id
    WHERE (request.owner_id = ${profileId} OR request.requester_id = ${profileId})
      AND request.status = 'done' AND review.reviewer_id <> ${profileId}`);
}

export function updateWouldAgainCount(db, profileId, wouldAgainCount) {
  return db.execute(sql`
    UPDATE profiles SET would_again_count = ${wouldAgainCount} WHERE id = ${profileId}`);
}
