import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  applyRequestAction,
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';
import { consumeRequestLimit } from './guards.js';

const LIMIT_RESPONSE = { status: 429, body: { code: 'request_limit', max: 100 } };
const server = setUpTestServer();

/** Resolves to a pending request whose requester has used all of the limit toward its owner. */
async function createRequestAtLimit() {
  const exchangeRequest = await createExchangeRequest(server);
  for (let useCount = 1; useCount < 100; useCount += 1) {
    await consumeRequestLimit(server.context, exchangeRequest.requester, exchangeRequest);
  }
  return exchangeRequest;
}

describe('at the daily request limit toward one neighbor', () => {
  it('refuses another request to that neighbor', async () => {
    const { owner, requester } = await createRequestAtLimit();
    const listing = await createListing(server, { owner });

    const response = await requester.api.post('/requests', { listingId: listing.id });

    expect(response).toMatchObject(LIMIT_RESPONSE);
  });

  it('refuses an edit of the terms', async () => {
    const { id, requester } = await createRequestAtLimit();

    const response = await requester.api.patch(`/requests/${id}`, { terms: 'A pie' });

    expect(response).toMatchObject(LIMIT_RESPONSE);
  });

  it('refuses a pickup proposal', async () => {
    const pending = await createRequestAtLimit();
    await applyRequestAction(pending.owner, pending, 'accept');
    const proposal = { times: [addDuration(server.clock.now(), DAY_MS)], spot: 'My stoop' };

    const response = await pending.requester.api.put(`/requests/${pending.id}/pickup`, proposal);

    expect(response).toMatchObject(LIMIT_RESPONSE);
  });

  it('allows a cancellation', async () => {
    const pending = await createRequestAtLimit();

    expect((await postRequestAction(pending.requester, pending, 'cancel')).status).toBe(200);
  });

  it('allows a request to another neighbor', async () => {
    const { requester } = await createRequestAtLimit();
    const listing = await createListing(server);

    expect((await requester.api.post('/requests', { listingId: listing.id })).status).toBe(201);
  });
});
