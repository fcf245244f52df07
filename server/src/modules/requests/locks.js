// Every write takes its row locks in one order, so that no two writes can deadlock:
// profiles, organizations, listings, chats, each by ascending id. A chat's lock guards its requests.
import { requireFound } from '../../errors.js';
import * as lockQueries from './lockQueries.js';
import * as queries from './queries.js';

export function getListingIds({ listingId, offeredListingId }) {
  return [listingId, offeredListingId].filter(Boolean);
}

/**
 * Locks the listings, then `chatIds` together with every chat that closing one of the listings
 * would write to. Resolves to a Map of the locked listings by id.
 */
export async function lockListingsAndChats({ db }, listingIds, chatIds = []) {
  const listings = await lockQueries.lockListings(db, listingIds);
  await lockQueries.lockChats(db, { chatIds, listingIds });
  return new Map(listings.map((listing) => [listing.id, listing]));
}

/**
 * Resolves to `{ exchangeRequest, listing, offeredListing }` as they are under the locks.
 * Throws 404 unless the viewer is a party.
 */
export async function lockExchangeRequest(transaction, viewer, requestId) {
  const { db } = transaction;
  // The first read only finds the ids to lock, which never change.
  const unlockedRequest = requireFound(await queries.selectRequest(db, viewer, requestId));
  const listingById = await lockListingsAndChats(transaction, getListingIds(unlockedRequest), [
    unlockedRequest.chatId,
  ]);
  const exchangeRequest = requireFound(await queries.selectRequest(db, viewer, requestId));
  return {
    exchangeRequest,
    listing: listingById.get(exchangeRequest.listingId),
    offeredListing: listingById.get(exchangeRequest.offeredListingId),
  };
}
