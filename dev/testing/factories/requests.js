import { createListing } from './listings.js';
import { createActiveProfile } from './profiles.js';
import { requireSuccess } from './responses.js';

/**
 * Resolves to the pending request, whose `listing`, `offeredListing`, `owner` and `requester` are
 * the factories' objects. `fields` are those of POST /requests.
 */
export async function createExchangeRequest(
  server,
  { listing, offeredListing, owner, requester, ...fields } = {},
) {
  listing ??= await createListing(server, { owner });
  requester ??= offeredListing?.owner ?? (await createActiveProfile(server));
  const exchangeRequest = await requireSuccess(
    requester.api.post('/requests', {
      listingId: listing.id,
      offeredListingId: offeredListing?.id,
      ...fields,
    }),
  );
  return { ...exchangeRequest, listing, offeredListing, owner: listing.owner, requester };
}

/** Sends 'accept', 'decline', 'cancel' or 'complete' as `actor`, and resolves to the response. */
export function postRequestAction(actor, { id, termsVersion }, action) {
  return actor.api.post(`/requests/${id}/${action}`, { termsVersion });
}

/** Like postRequestAction, for a setup step. Resolves to the request in its new status. */
export async function applyRequestAction(actor, exchangeRequest, action) {
  const { status, acceptedAt, completedAt } = await requireSuccess(
    postRequestAction(actor, exchangeRequest, action),
  );
  return { ...exchangeRequest, status, acceptedAt, completedAt };
}

export async function createAcceptedRequest(server, options) {
  const exchangeRequest = await createExchangeRequest(server, options);
  return applyRequestAction(exchangeRequest.owner, exchangeRequest, 'accept');
}

export async function createCompletedRequest(server, options) {
  const exchangeRequest = await createAcceptedRequest(server, options);
  return applyRequestAction(exchangeRequest.owner, exchangeRequest, 'complete');
}

export function createReview(reviewer, exchangeRequest, fields) {
  return requireSuccess(
    reviewer.api.post('/reviews', { requestId: exchangeRequest.id, wouldAgain: true, ...fields }),
  );
}

/** Resolves to the pickup. `times` are ISO strings. */
export async function proposePickup(proposer, { id }, { times, spot = 'My stoop, 412 Dean St' }) {
  const { pickup } = await requireSuccess(
    proposer.api.put(`/requests/${id}/pickup`, { times, spot }),
  );
  return pickup;
}

/** The owner proposes `time`, an ISO string, and the requester picks it. */
export async function createConfirmedPickup(exchangeRequest, { time, spot }) {
  const { id, owner, requester } = exchangeRequest;
  const { version } = await proposePickup(owner, exchangeRequest, { times: [time], spot });
  await requireSuccess(requester.api.post(`/requests/${id}/pickup/confirm`, { version, time }));
}
