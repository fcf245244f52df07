import {
  getListingStatus,
  getRequestStatus,
  listRequestMessageKinds,
} from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import {
  applyRequestAction,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('request actions by role and status', () => {
  const FACTORY_BY_STATUS = {
    pending: createExchangeRequest,
    accepted: createAcceptedRequest,
    done: createCompletedRequest,
  };

  it.each([
    [403, 'requester', 'accept', 'pending'],
    [403, 'requester', 'decline', 'pending'],
    [403, 'owner', 'cancel', 'pending'],
    [409, 'owner', 'complete', 'pending'],
    [409, 'owner', 'decline', 'accepted'],
    [200, 'requester', 'complete', 'accepted'],
    [409, 'requester', 'cancel', 'done'],
    [409, 'owner', 'accept', 'done'],
  ])('returns %i when the %s sends %s for a %s request', async (expected, role, action, status) => {
    const exchangeRequest = await FACTORY_BY_STATUS[status](server);

    const response = await postRequestAction(exchangeRequest[role], exchangeRequest, action);

    expect(response.status).toBe(expected);
  });
});

describe('ending a pending request', () => {
  it.each([
    ['decline', 'owner'],
    ['cancel', 'requester'],
  ])('keeps a listing that is in another exchange in progress on %s', async (action, role) => {
    const { listing } = await createAcceptedRequest(server);
    const pending = await createExchangeRequest(server, { listing });

    await applyRequestAction(pending[role], pending, action);

    expect(await getListingStatus(server, listing)).toBe('in_progress');
  });
});

describe('calling off an accepted exchange', () => {
  it.each(['owner', 'requester'])('releases both listings when the %s does it', async (role) => {
    const swap = await createAcceptedRequest(server, {
      offeredListing: await createListing(server),
    });

    const { body } = await postRequestAction(swap[role], swap, 'cancel');

    expect(body).toMatchObject({
      status: 'cancelled',
      listing: { status: 'available' },
      offeredListing: { status: 'available' },
    });
  });

  it('gives the owner the oldest pending request as nextRequest', async () => {
    const exchange = await createAcceptedRequest(server);
    const oldest = await createExchangeRequest(server, { listing: exchange.listing });
    server.clock.advance(MINUTE_MS);
    await createExchangeRequest(server, { listing: exchange.listing });

    const { body } = await postRequestAction(exchange.owner, exchange, 'cancel');

    expect(body.nextRequest).toMatchObject({ id: oldest.id, chatId: oldest.chatId });
  });

  it('does not give nextRequest to the requester', async () => {
    const exchange = await createAcceptedRequest(server);
    await createExchangeRequest(server, { listing: exchange.listing });

    const { body } = await postRequestAction(exchange.requester, exchange, 'cancel');

    expect(body.nextRequest).toBeNull();
  });
});

describe('completing an exchange', () => {
  it.each([
    ['give', 'skill', 'available'],
    ['give', 'service', 'available'],
    ['give', 'good', 'closed'],
    ['give', 'gift', 'closed'],
    ['ask', 'skill', 'closed'],
  ])('leaves a listing of kind %s and category %s %s', async (kind, category, expectedStatus) => {
    const listing = await createListing(server, { kind, category });

    await createCompletedRequest(server, { listing });

    expect(await getListingStatus(server, listing)).toBe(expectedStatus);
  });

  it('declines the pending requests of a listing that closes, with a message', async () => {
    const pending = await createExchangeRequest(server);

    await createCompletedRequest(server, { listing: pending.listing });

    expect(await listRequestMessageKinds(server, pending)).toEqual([
      'request_created',
      'request_listing_closed',
    ]);
  });

  it('declines the pending requests of an offered listing that closes', async () => {
    const pending = await createExchangeRequest(server);

    await createCompletedRequest(server, { offeredListing: pending.listing });

    expect(await getRequestStatus(server, pending)).toBe('declined');
  });

  it('keeps the pending requests of a skill', async () => {
    const listing = await createListing(server, { category: 'skill' });
    const pending = await createExchangeRequest(server, { listing });

    await createCompletedRequest(server, { listing });

    expect(await getRequestStatus(server, pending)).toBe('pending');
  });

  it('sets closesAt of the chat to 14 days after completedAt', async () => {
    const { chatId, owner, completedAt } = await createCompletedRequest(server);

    const { body } = await owner.api.get(`/chats/${chatId}`);

    expect(body.closesAt).toBe(addDuration(completedAt, 14 * DAY_MS).toISOString());
  });

  it('succeeds after a steward has hidden the listing', async () => {
    const { id: orgId, steward } = await createOrganization(server);
    const listing = await createListing(server, { owner: steward, orgId });
    const exchange = await createAcceptedRequest(server, { listing });
    await requireSuccess(steward.api.post(`/listings/${listing.id}/hide`));

    const { body } = await postRequestAction(exchange.requester, exchange, 'complete');

    expect(body).toMatchObject({ status: 'done', listing: null, listingTitle: listing.title });
  });
});
