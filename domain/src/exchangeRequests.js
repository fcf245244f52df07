import { addDuration, DAY_MS, HOUR_MS } from './durations.js';

export const REQUEST_STATUSES = ['pending', 'accepted', 'declined', 'done', 'cancelled'];

export const CHAT_CLOSE_DELAY_MS = 14 * DAY_MS;
export const PICKUP_REMINDER_LEAD_MS = 2 * HOUR_MS;
export const LOAN_REMINDER_LEAD_MS = DAY_MS;

/** The whole state machine. The server enforces it, and the app draws its buttons from it. */
export const REQUEST_TRANSITIONS = {
  editTerms: { from: 'pending', to: 'pending', roles: ['requester'] },
  accept: { from: 'pending', to: 'accepted', roles: ['owner'] },
  decline: { from: 'pending', to: 'declined', roles: ['owner'] },
  cancel: { from: 'pending', to: 'cancelled', roles: ['requester'] },
  callOff: { from: 'accepted', to: 'cancelled', roles: ['owner', 'requester'] },
  complete: { from: 'accepted', to: 'done', roles: ['owner', 'requester'] },
};

/** `profileId` must be one of the two parties, here and in the functions below. */
export function getPartyRole({ ownerId }, profileId) {
  return profileId === ownerId ? 'owner' : 'requester';
}

export function getOtherPartyId({ ownerId, requesterId }, profileId) {
  return profileId === ownerId ? requesterId : ownerId;
}

export function isActionAllowed(exchangeRequest, profileId, action) {
  const { from, roles } = REQUEST_TRANSITIONS[action];
  return (
    exchangeRequest.status === from && roles.includes(getPartyRole(exchangeRequest, profileId))
  );
}

export function isGiftExchange(listing, { terms, offeredListingId }) {
  return listing.category === 'gift' || (!terms && !offeredListingId);
}

/** On a Give the owner gives; on an Ask the requester gives. */
export function isGiftReceiver({ isGift, listingKind, ownerId, requesterId }, profileId) {
  return isGift && profileId === (listingKind === 'give' ? requesterId : ownerId);
}

/** A skill, a service or a returned loan can be given again. */
export function getListingStatusAfterCompletion({ kind, category, isLoan }) {
  const isReusable = isLoan || category === 'skill' || category === 'service';
  return kind === 'give' && isReusable ? 'available' : 'closed';
}

/** True if the date has passed, or is missing because the listing became a loan after the request. */
export function isReturnDateOutdated(listing, returnDueAt, now) {
  return returnDueAt ? new Date(returnDueAt) <= now : listing.isLoan;
}

/** Returns the time `leadMs` before `dueAt`, or null if that time is not after `now`. */
export function getReminderTime(dueAt, leadMs, now) {
  const reminderTime = addDuration(dueAt, -leadMs);
  return reminderTime > now ? reminderTime : null;
}
