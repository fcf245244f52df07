import { addDuration } from '@stoopside/domain/durations';
import {
  CHAT_CLOSE_DELAY_MS,
  getListingStatusAfterCompletion,
  getReminderTime,
  isGiftExchange,
  isReturnDateOutdated,
  LOAN_REMINDER_LEAD_MS,
} from '@stoopside/domain/exchangeRequests';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { setChatClosesAt } from '../chats/service.js';
import { publishCancellation, publishRequestEvent } from './events.js';
import { assertActionAllowed, isListingAvailable, isRepeatedAction } from './guards.js';
import { getListingIds, lockExchangeRequest } from './locks.js';
import * as queries from './queries.js';
import { getExchangeRequest } from './service.js';
import { cancelAndReleaseListings, changeListingStatus, endRequest } from './statusChanges.js';

/**
 * Locks the request, checks `action` and calls `applyAction(transaction, lockedRows)`.
 * A repeated action skips `applyAction`, so a double tap succeeds with one effect.
 */
function runTransition(context, { viewer, requestId, action }, applyAction) {
  return runInTransaction(context, async (transaction) => {
    const lockedRows = await lockExchangeRequest(transaction, viewer, requestId);
    const { exchangeRequest } = lockedRows;
    // Cancel and Call off share one route.
    const resolvedAction = action === 'cancel' && exchangeRequest.acceptedAt ? 'callOff' : action;
    if (!isRepeatedAction(exchangeRequest, viewer, resolvedAction)) {
      assertActionAllowed(exchangeRequest, viewer, resolvedAction);
      await applyAction(transaction, lockedRows);
    }
    return getExchangeRequest(transaction, viewer, requestId);
  });
}

function assertAcceptable({ exchangeRequest, listing, offeredListing }, termsVersion, now) {
  if (termsVersion !== exchangeRequest.termsVersion) {
    throw new ApiError(409, 'stale_terms', { termsVersion: exchangeRequest.termsVersion });
  }
  if (!isListingAvailable(listing)) {
    throw new ApiError(409, 'requested_listing_unavailable');
  }
  if (offeredListing && !isListingAvailable(offeredListing)) {
    throw new ApiError(409, 'offered_listing_unavailable');
  }
  if (isReturnDateOutdated(listing, exchangeRequest.returnDueAt, now)) {
    throw new ApiError(409, 'return_date_outdated');
  }
}

export function acceptExchangeRequest(context, viewer, requestId, { termsVersion }) {
  const transition = { viewer, requestId, action: 'accept' };
  return runTransition(context, transition, async (transaction, lockedRows) => {
    const { exchangeRequest, listing, offeredListing } = lockedRows;
    const { returnDueAt } = exchangeRequest;
    const now = context.clock.now();
    assertAcceptable(lockedRows, termsVersion, now);

    const acceptedRequest = await queries.markAccepted(transaction.db, requestId, {
      listing,
      offeredListing,
      isGift: isGiftExchange(listing, exchangeRequest),
      remindAt: returnDueAt && getReminderTime(returnDueAt, LOAN_REMINDER_LEAD_MS, now),
      now,
    });
    for (const listingId of getListingIds(exchangeRequest)) {
      await changeListingStatus(transaction, listingId, 'in_progress');
    }
    await publishRequestEvent(transaction, acceptedRequest, {
      kind: 'request_accepted',
      actorId: viewer.id,
    });
  });
}

export function declineExchangeRequest(context, viewer, requestId) {
  const transition = { viewer, requestId, action: 'decline' };
  return runTransition(context, transition, async (transaction, { exchangeRequest }) => {
    const declinedRequest = await endRequest(transaction, exchangeRequest, 'declined');
    await publishRequestEvent(transaction, declinedRequest, {
      kind: 'request_declined',
      actorId: viewer.id,
    });
  });
}

export function cancelExchangeRequest(context, viewer, requestId) {
  const transition = { viewer, requestId, action: 'cancel' };
  return runTransition(context, transition, async (transaction, { exchangeRequest }) => {
    const cancelledRequest = await cancelAndReleaseListings(transaction, exchangeRequest);
    await publishCancellation(transaction, cancelledRequest, viewer.id);
  });
}

export function completeExchangeRequest(context, viewer, requestId) {
  const transition = { viewer, requestId, action: 'complete' };
  return runTransition(context, transition, async (transaction, lockedRows) => {
    const { exchangeRequest, listing, offeredListing } = lockedRows;
    const doneRequest = await endRequest(transaction, exchangeRequest, 'done');
    const closesAt = addDuration(doneRequest.completedAt, CHAT_CLOSE_DELAY_MS);
    await setChatClosesAt(transaction, doneRequest.chatId, closesAt);

    // The frozen return date decides, even if the listing was edited during the loan.
    const listingStatus = doneRequest.returnDueAt
      ? 'available'
      : getListingStatusAfterCompletion(listing);
    await changeListingStatus(transaction, listing.id, listingStatus);
    if (offeredListing) {
      const offeredStatus = getListingStatusAfterCompletion(offeredListing);
      await changeListingStatus(transaction, offeredListing.id, offeredStatus);
    }
    await publishRequestEvent(transaction, doneRequest, {
      kind: 'request_completed',
      actorId: viewer.id,
    });
  });
}
