import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { getPartyRole, REQUEST_TRANSITIONS } from '@stoopside/domain/exchangeRequests';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { ApiError, requireFound } from '../../errors.js';
import { selectListingAccess } from './listingQueries.js';

const MAX_SCHEDULING_DAYS = 365;
const REQUEST_LIMIT = { code: 'request_limit', max: 100, windowMs: DAY_MS };

/** Counts an action that the viewer can repeat alone, and that notifies the other party each time. */
export function consumeRequestLimit(transaction, viewer, { chatId }) {
  return consumeRateLimit(transaction, REQUEST_LIMIT, `${viewer.id}:${chatId}`);
}

/** Throws 403 if the viewer's role may not take `action`, and 409 if the status does not allow it. */
export function assertActionAllowed(exchangeRequest, viewer, action) {
  const { from, roles } = REQUEST_TRANSITIONS[action];
  if (!roles.includes(getPartyRole(exchangeRequest, viewer.id))) {
    throw new ApiError(403, 'forbidden');
  }
  assertRequestStatus(exchangeRequest, from);
}

export function assertRequestStatus({ status }, expectedStatus) {
  if (status !== expectedStatus) {
    throw new ApiError(409, `request_is_${status}`);
  }
}

/** True if the viewer may take `action` and it has already had its effect, as after a double tap. */
export function isRepeatedAction(exchangeRequest, viewer, action) {
  const { to, roles } = REQUEST_TRANSITIONS[action];
  return exchangeRequest.status === to && roles.includes(getPartyRole(exchangeRequest, viewer.id));
}

/** Returns `time` as a Date. Throws 400 unless it is within MAX_SCHEDULING_DAYS after `now`. */
export function parseUpcomingTime(time, now) {
  const date = new Date(time);
  if (date <= now || date > addDuration(now, MAX_SCHEDULING_DAYS * DAY_MS)) {
    throw new ApiError(400, 'time_out_of_range', { maxDays: MAX_SCHEDULING_DAYS });
  }
  return date;
}

/** Returns null unless the listing is a loan, which requires `returnDueAt`. */
export function parseReturnDueAt(listing, returnDueAt, now) {
  if (!listing.isLoan) {
    return null;
  }
  if (!returnDueAt) {
    throw new ApiError(400, 'return_date_required');
  }
  return parseUpcomingTime(returnDueAt, now);
}

/** Resolves to the listing's `{ ownerId }`. Throws 404 if `viewerId` may not see the listing. */
export async function requireVisibleListing({ db }, listingId, viewerId) {
  const access = await selectListingAccess(db, listingId, viewerId);
  requireFound(access?.isVisible);
  return access;
}

/** Takes a row of lockListings. */
export function isListingAvailable({ status, isHidden }) {
  return status === 'available' && !isHidden;
}
