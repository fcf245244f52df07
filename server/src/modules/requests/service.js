import { randomUUID } from 'node:crypto';
import { isGiftExchange } from '@stoopside/domain/exchangeRequests';
import { createPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { lockChatWith, setChatClosesAt } from '../chats/service.js';
import { selectListingRequests, selectRequestDetail } from './detailQueries.js';
import { publishRequestEvent } from './events.js';
import {
  assertActionAllowed,
  isListingAvailable,
  parseUpcomingTime,
  requireVisibleListing,
} from './guards.js';
import { selectListingAccess } from './listingQueries.js';
import { lockListings, lockProfilesShared } from './lockQueries.js';
import { getListingIds, lockExchangeRequest } from './locks.js';
import * as queries from './queries.js';

export async function getExchangeRequest({ db }, viewer, requestId) {
  return requireFound(await selectRequestDetail(db, viewer, requestId));
}

/** The owner receives every request on the listing, and another member only their own. */
export async function listListingRequests(context, viewer, listingId, query) {
  await requireVisibleListing(context, listingId, viewer.id);
  const rows = await selectListingRequests(context.db, viewer, listingId, query);
  return createPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

/** Returns null unless the listing is a loan, which requires `returnDueAt`. */
function parseReturnDueAt(listing, returnDueAt, now) {
  if (!listing.isLoan) {
    return null;
  }
  if (!returnDueAt) {
    throw new ApiError(400, 'return_date_required');
  }
  return parseUpcomingTime(returnDueAt, now);
}

async function assertRequestable(transaction, viewer, listing) {
  await requireVisibleListing(transaction, listing.id, viewer.id);
  if (listing.ownerId === viewer.id) {
    throw new ApiError(400, 'request_own_listing');
  }
  if (listing.status === 'closed' || listing.isHidden) {
    throw new ApiError(409, 'request_listing_closed');
  }
  const openRequests = await queries.selectOpenRequestsByListing(transaction.db, listing.id);
  const ownRequest = openRequests.find(({ requesterId }) => requesterId === viewer.id);
  if (ownRequest) {
    throw new ApiError(409, 'request_exists', {
      requestId: ownRequest.id,
      chatId: ownRequest.chatId,
    });
  }
}

async function assertOfferable({ db }, viewer, offeredListing, recipientId) {
  const isOwnGive = offeredListing?.ownerId === viewer.id && offeredListing.kind === 'give';
  if (!isOwnGive || !(await selectListingAccess(db, offeredListing.id, recipientId)).isVisible) {
    throw new ApiError(400, 'invalid_offered_listing');
  }
  if (!isListingAvailable(offeredListing)) {
    throw new ApiError(409, 'offered_listing_unavailable');
  }
}

/** A replay of the same `input.id` returns the stored request and has no other effect. */
export function createExchangeRequest(context, viewer, { id = randomUUID(), ...input }) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { ownerId } = requireFound(await selectListingAccess(db, input.listingId, viewer.id));
    // Orders this request against cancelOpenRequests for either party.
    await lockProfilesShared(db, [viewer.id, ownerId]);
    const listings = await lockListings(db, getListingIds(input));
    const listing = listings.find((row) => row.id === input.listingId);
    const offeredListing = listings.find((row) => row.id === input.offeredListingId);

    const storedRequest = await selectRequestDetail(db, viewer, id);
    if (storedRequest?.requesterId === viewer.id) {
      return storedRequest;
    }
    await assertRequestable(transaction, viewer, requireFound(listing));
    if (input.offeredListingId) {
      await assertOfferable(transaction, viewer, offeredListing, ownerId);
    }
    const returnDueAt = parseReturnDueAt(listing, input.returnDueAt, clock.now());

    const chat = await lockChatWith(transaction, viewer, ownerId);
    const newRequest = {
      ...input,
      id,
      chatId: chat.id,
      requesterId: viewer.id,
      listing,
      offeredListing,
      returnDueAt,
      isGift: isGiftExchange(listing, input),
    };
    const exchangeRequest = await queries.insertRequest(db, newRequest, clock.now());
    if (!exchangeRequest) {
      throw new ApiError(409, 'id_conflict');
    }
    await setChatClosesAt(transaction, chat.id, null);
    await publishRequestEvent(transaction, exchangeRequest, {
      kind: 'request_created',
      actorId: viewer.id,
      text: input.note,
    });
    return getExchangeRequest(transaction, viewer, id);
  });
}

/** An omitted `input.returnDueAt` keeps the stored one. Unchanged terms have no effect. */
export function updateRequestTerms(context, viewer, requestId, input) {
  return runInTransaction(context, async (transaction) => {
    const { exchangeRequest, listing } = await lockExchangeRequest(transaction, viewer, requestId);
    assertActionAllowed(exchangeRequest, viewer, 'editTerms');

    const returnDueAt = input.returnDueAt ?? exchangeRequest.returnDueAt;
    const updatedRequest = await queries.updateTerms(transaction.db, requestId, {
      terms: input.terms,
      returnDueAt: parseReturnDueAt(listing, returnDueAt, context.clock.now()),
      isGift: isGiftExchange(listing, { ...exchangeRequest, terms: input.terms }),
    });
    if (updatedRequest) {
      await publishRequestEvent(transaction, updatedRequest, {
        kind: 'request_terms_changed',
        actorId: viewer.id,
        text: input.terms,
      });
    }
    return getExchangeRequest(transaction, viewer, requestId);
  });
}
