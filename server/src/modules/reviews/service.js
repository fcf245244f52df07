import { getOtherPartyId, isGiftReceiver } from '@stoopside/domain/exchangeRequests';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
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

async function assertMatchesStoredReview({ db }, review) {
  const { wouldAgain, thankYou } = await queries.selectReview(db, review);
  if (wouldAgain !== review.wouldAgain || thankYou !== review.thankYou) {
    throw new ApiError(409, 'review_exists');
  }
}

/** A replay of the same review has no effect. Only a thank-you reaches the other party. */
export function createReview(context, viewer, input) {
  const review = { ...input, reviewerId: viewer.id, thankYou: input.thankYou || null };

  return runInTransaction(context, async (transaction) => {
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
    requireFound(await queries.lockVisibleProfile(transaction.db, viewer, reviewedId));

    const insertedCount = await queries.insertReview(transaction.db, review, context.clock.now());
    if (insertedCount === 0) {
      await assertMatchesStoredReview(transaction, review);
      return review;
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
    return review;
  });
}
