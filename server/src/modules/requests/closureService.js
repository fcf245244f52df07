import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { lockProfile } from '../profiles/locks.js';
import { publishCancellation } from './events.js';
import { requireVisibleListing } from './guards.js';
import { selectListingAccess } from './listingQueries.js';
import { getListingIds, lockListingsAndChats } from './locks.js';
import * as queries from './queries.js';
import { cancelAndReleaseListings, changeListingStatus } from './statusChanges.js';

/** Closes the viewer's listing and declines its pending requests. Closing twice has one effect. */
export function closeListing(context, viewer, listingId) {
  return runInTransaction(context, async (transaction) => {
    const { ownerId } = await requireVisibleListing(transaction, listingId, viewer.id);
    if (ownerId !== viewer.id) {
      throw new ApiError(403, 'forbidden');
    }
    const listingById = await lockListingsAndChats(transaction, [listingId]);
    if (requireFound(listingById.get(listingId)).status === 'in_progress') {
      throw new ApiError(409, 'exchange_in_progress');
    }
    await changeListingStatus(transaction, listingId, 'closed');
  });
}

function selectOpenRequests(db, { profileId, otherProfileId, listingId }) {
  return listingId
    ? queries.selectOpenRequestsByListing(db, listingId)
    : queries.selectOpenRequestsByParty(db, profileId, otherProfileId);
}

/**
 * Cancels every open request in `scope` and releases its listings. `scope` is one of:
 * - `{ profileId }`, for a suspension or a deletion
 * - `{ profileId, otherProfileId }`, for a block, which tells neither party
 * - `{ listingId }`, for a removal, which counts as the action of the listing's owner
 *
 * To keep the lock order, call it before locking or changing any listing or chat, and before
 * changing the profile's email or username.
 */
export async function cancelOpenRequests(transaction, scope) {
  const { db } = transaction;
  const actorId =
    scope.profileId ?? (await selectListingAccess(db, scope.listingId, null))?.ownerId;
  // createExchangeRequest waits for this lock, so no request can enter the scope from here on.
  await lockProfile(transaction, actorId);
  const unlockedRequests = await selectOpenRequests(db, scope);
  await lockListingsAndChats(
    transaction,
    unlockedRequests.flatMap(getListingIds),
    unlockedRequests.map(({ chatId }) => chatId),
  );

  for (const openRequest of await selectOpenRequests(db, scope)) {
    const cancelledRequest = await cancelAndReleaseListings(transaction, openRequest);
    if (!scope.otherProfileId) {
      await publishCancellation(transaction, cancelledRequest, actorId);
    }
  }
}
