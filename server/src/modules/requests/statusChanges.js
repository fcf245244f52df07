// Callers hold the locks of lockListingsAndChats for every listing that these functions change.
import { emitRequestUpdate, publishRequestEvent } from './events.js';
import { updateListingStatus } from './listingQueries.js';
import { getListingIds } from './locks.js';
import * as queries from './queries.js';

export function endRequest({ db, clock }, exchangeRequest, status) {
  return queries.markEnded(db, exchangeRequest.id, status, clock.now());
}

/**
 * Closing a listing declines the requests for it. Any other pending request that names the listing
 * only receives `request:update`, because its card shows whether the listing is available.
 */
export async function changeListingStatus(transaction, listingId, status) {
  const { db, clock } = transaction;
  await updateListingStatus(db, listingId, status, clock.now());

  for (const openRequest of await queries.selectOpenRequestsByListing(db, listingId)) {
    if (status === 'closed' && openRequest.listingId === listingId) {
      const declinedRequest = await endRequest(transaction, openRequest, 'declined');
      await publishRequestEvent(transaction, declinedRequest, {
        kind: 'request_listing_closed',
        notificationType: 'request_declined',
        actorId: openRequest.ownerId,
      });
    } else if (openRequest.status === 'pending') {
      emitRequestUpdate(transaction, openRequest);
    }
  }
}

/** Cancels a pending or accepted request. Only an accepted one has listings to release. */
export async function cancelAndReleaseListings(transaction, openRequest) {
  const cancelledRequest = await endRequest(transaction, openRequest, 'cancelled');
  if (openRequest.status === 'accepted') {
    for (const listingId of getListingIds(openRequest)) {
      await changeListingStatus(transaction, listingId, 'available');
    }
  }
  return cancelledRequest;
}
