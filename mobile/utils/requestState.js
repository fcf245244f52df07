import { isReturnDateOutdated } from '@stoopside/domain/exchangeRequests';

/** Returns the display state: a status, 'inLine', 'onLoan', 'returned' or 'calledOff'. */
export function getRequestState({ status, listing, returnDueAt, acceptedAt }) {
  switch (status) {
    case 'pending':
      return listing?.status === 'in_progress' ? 'inLine' : status;
    case 'accepted':
      return returnDueAt ? 'onLoan' : status;
    case 'done':
      return returnDueAt ? 'returned' : status;
    case 'cancelled':
      return acceptedAt ? 'calledOff' : status;
    default:
      return status;
  }
}

/** Returns why a pending request cannot be accepted at `now`, or null if it can. */
export function getAcceptanceBlocker(exchangeRequest, now) {
  const { listing, offeredListingId, offeredListing, returnDueAt } = exchangeRequest;
  if (listing?.status === 'in_progress') {
    return 'listingPromised';
  }
  if (listing?.status !== 'available') {
    return 'listingUnavailable';
  }
  if (offeredListingId && offeredListing?.status !== 'available') {
    return 'offerUnavailable';
  }
  return isReturnDateOutdated(listing, returnDueAt, now) ? 'returnDateOutdated' : null;
}

/** Titles follow the listings while the request is pending, and are frozen after that. */
export function getRequestTitles(exchangeRequest) {
  const { status, listing, listingTitle, offeredListing, offeredListingTitle } = exchangeRequest;
  return status === 'pending'
    ? {
        title: listing?.title ?? listingTitle,
        offeredTitle: offeredListing?.title ?? offeredListingTitle,
      }
    : { title: listingTitle, offeredTitle: offeredListingTitle };
}
