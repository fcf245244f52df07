import { getOtherPartyId, isGiftReceiver } from '@stoopside/domain/exchangeRequests';
import { ApiError, requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { publishRequestEvent } from '../requests/events.js';
import { getExchangeRequest } from '../requests/service.js';
import * as queries from './queries.js';

const REVIEWER_BATCH_SIZE = 3;

/** Publishes the count once per REVIEWER_BATCH_SIZE new reviewers, which hides any single answer. */
async function refreshWouldAgainCount({ db }, profileId, reviewerId) {
  const totals = await queries.selectReviewTotals(db, profileId, reviewerId);
  const isNewReviewer = totals.ownReviewCount === 1;
  if (isNewReviewer && totals.reviewerCount % REVIEWER_BATCH_SIZE === 0) {
    await queries.updateWouldAgainCount(db, profileId, totals.wouldAgainCount);
  }
}

async function storeReview(transaction, viewer, review) {
  const { db, clock } = transaction;
  // 'done' is final, so the request needs no lock.
  const exchangeRequest = await getExchangeRequest(transaction, viewer, review.requestId);
  if (exchangeRequest.status !== 'done') {
    throw new ApiError(409, 'exchange_not_done');
  }
  if (review.thankYou && !isGiftReceiver(exchangeRequest, viewer.id)) {
    throw new ApiError(403, 'not_gift_receiver');
  }
  // Lock the reviewed profile so that concurrent reviewers are counted one at a time.
  const reviewedId = getOtherPartyId(exchangeRequest, viewer.id);
  requireFound(await queries.lockVisibleProfile(db, viewer, reviewedId));

  const insertedCount = await queries.insertReview(db, review, clock.now());
  if (insertedCount === 0) {
    return;
  }
  await refreshWouldAgainCount(transaction, reviewedId, viewer.id);
  if (review.thankYou) {
    await publishRequestEvent(transaction, exchangeRequest, {
      kind: 'request_thanked',
      notificationType: 'thank_you',
      actorId: viewer.id,
      text: review.thankYou,
    });
  }
}

/** A replay of the same review has no effect. Only a thank-you reaches the other party. */
export async function createReview(context, viewer, input) {
  const review = { ...input, reviewerId: viewer.id, thankYou: input.thankYou || null };

  const { wouldAgain, thankYou } = await runIdempotentCreate(context, {
    selectOwnRow: ({ db }) => queries.selectReview(db, review),
    insertRow: (transaction) => storeReview(transaction, viewer, review),
  });
  if (wouldAgain !== review.wouldAgain || thankYou !== review.thankYou) {
    throw new ApiError(409, 'review_exists');
  }
  return review;
}
