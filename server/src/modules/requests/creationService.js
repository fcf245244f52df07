import { randomUUID } from 'node:crypto';
import { isGiftExchange } from '@stoopside/domain/exchangeRequests';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { lockChatWith, setChatClosesAt } from '../chats/service.js';
import { lockProfilesShared } from '../profiles/locks.js';
import { redactProfile } from '../profiles/redactProfile.js';
import { selectSentRequestDetail } from './detailQueries.js';
import { publishRequestEvent } from './events.js';
import {
  consumeRequestLimit,
  isListingAvailable,
  parseReturnDueAt,
  requireVisibleListing,
} from './guards.js';
import { selectListingAccess } from './listingQueries.js';
import { lockListings } from './lockQueries.js';
import { getListingIds } from './locks.js';
import * as queries from './queries.js';
import { getExchangeRequest } from './service.js';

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

function redactHiddenOwner(exchangeRequest) {
  if (exchangeRequest.isVisible) {
    return exchangeRequest;
  }
  return { ...exchangeRequest, owner: redactProfile(exchangeRequest.owner), thankYou: null };
}

/** Resolves to `{ listing, offeredListing }`, each undefined if it does not exist. */
async function lockPartiesAndListings(transaction, viewer, input) {
  const access = await selectListingAccess(transaction.db, input.listingId, viewer.id);
  // Orders this request against cancelOpenRequests for either party.
  await lockProfilesShared(transaction, [viewer.id, access?.ownerId]);
  const listings = await lockListings(transaction.db, getListingIds(input));
  return {
    listing: listings.find(({ id }) => id === input.listingId),
    offeredListing: listings.find(({ id }) => id === input.offeredListingId),
  };
}

/** A replay of the same `input.id` returns the stored request and has no other effect. */
export function createExchangeRequest(context, viewer, { id = randomUUID(), ...input }) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { listing, offeredListing } = await lockPartiesAndListings(transaction, viewer, input);
    const storedRequest = await selectSentRequestDetail(db, viewer, id);
    if (storedRequest) {
      return redactHiddenOwner(storedRequest);
    }

    await assertRequestable(transaction, viewer, requireFound(listing));
    if (input.offeredListingId) {
      await assertOfferable(transaction, viewer, offeredListing, listing.ownerId);
    }
    const returnDueAt = parseReturnDueAt(listing, input.returnDueAt, clock.now());

    const chat = await lockChatWith(transaction, viewer, listing.ownerId);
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
    await consumeRequestLimit(transaction, viewer, exchangeRequest);
    await setChatClosesAt(transaction, chat.id, null);
    await publishRequestEvent(transaction, exchangeRequest, {
      kind: 'request_created',
      actorId: viewer.id,
      text: input.note,
    });
    return getExchangeRequest(transaction, viewer, id);
  });
}
