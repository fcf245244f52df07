import { randomUUID } from 'node:crypto';
import {
  getListingStatus,
  listRequestMessageKinds,
  listViolatedInvariants,
} from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  applyRequestAction,
  createAcceptedRequest,
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

// Random ids and scheduling vary the interleaving, so each race runs several times.
const RACE_OPTIONS = { repeats: 4 };
const server = setUpTestServer();

async function getSortedStatuses(pendingResponses) {
  return (await Promise.all(pendingResponses)).map(({ status }) => status).sort();
}

const postAsOwner = (exchangeRequest, action) =>
  postRequestAction(exchangeRequest.owner, exchangeRequest, action);
const postClose = ({ id, owner }) => owner.api.post(`/listings/${id}/close`);

describe('a double tap', () => {
  it.each([
    ['the same id', randomUUID()],
    ['no id', undefined],
  ])('on Request with %s notifies the owner once', async (_, id) => {
    const listing = await createListing(server);
    const { api } = await createActiveProfile(server);
    const body = { id, listingId: listing.id };

    await Promise.all([api.post('/requests', body), api.post('/requests', body)]);

    expect(await listStoredNotifications(server, listing.owner)).toHaveLength(1);
  });

  it.each([
    ['accept', createExchangeRequest, 'request_accepted'],
    ['decline', createExchangeRequest, 'request_declined'],
    ['cancel', createAcceptedRequest, 'request_called_off'],
    ['complete', createAcceptedRequest, 'request_completed'],
  ])('on %s succeeds twice and posts one message', async (action, createRequest, expectedKind) => {
    const exchangeRequest = await createRequest(server);
    const applyAction = () => applyRequestAction(exchangeRequest.owner, exchangeRequest, action);

    await Promise.all([applyAction(), applyAction()]);

    const kinds = await listRequestMessageKinds(server, exchangeRequest);
    expect(kinds.filter((kind) => kind === expectedKind)).toHaveLength(1);
  });
});

describe('concurrent writes', RACE_OPTIONS, () => {
  it('accept only one of two requests for a listing', async () => {
    const first = await createExchangeRequest(server);
    const second = await createExchangeRequest(server, { listing: first.listing });

    const statuses = await getSortedStatuses([
      postAsOwner(first, 'accept'),
      postAsOwner(second, 'accept'),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it('accept only one of two swaps that name the same listings in opposite order', async () => {
    const swap = await createExchangeRequest(server, {
      offeredListing: await createListing(server),
    });
    const reversedSwap = await createExchangeRequest(server, {
      listing: swap.offeredListing,
      offeredListing: swap.listing,
    });

    const statuses = await getSortedStatuses([
      postAsOwner(swap, 'accept'),
      postAsOwner(reversedSwap, 'accept'),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it('apply only one of an accept and an edit of the terms', async () => {
    const pending = await createExchangeRequest(server, { terms: 'Two loaves' });

    const statuses = await getSortedStatuses([
      postAsOwner(pending, 'accept'),
      pending.requester.api.patch(`/requests/${pending.id}`, { terms: 'One loaf' }),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it('apply only one of an accept and a close', async () => {
    const pending = await createExchangeRequest(server);

    const statuses = await getSortedStatuses([
      postAsOwner(pending, 'accept'),
      postClose(pending.listing),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it('apply only one of a completion and a call-off', async () => {
    const exchange = await createAcceptedRequest(server);

    const statuses = await getSortedStatuses([
      postAsOwner(exchange, 'complete'),
      postRequestAction(exchange.requester, exchange, 'cancel'),
    ]);

    expect(statuses).toEqual([200, 409]);
  });

  it('leave the listing available after an accept and a cancel', async () => {
    const pending = await createExchangeRequest(server);

    await Promise.all([
      postAsOwner(pending, 'accept'),
      applyRequestAction(pending.requester, pending, 'cancel'),
    ]);

    expect(await getListingStatus(server, pending.listing)).toBe('available');
  });

  it('leave no pending request after a request and a close', async () => {
    const listing = await createListing(server);
    const { api } = await createActiveProfile(server);

    await Promise.all([
      api.post('/requests', { listingId: listing.id }),
      requireSuccess(postClose(listing)),
    ]);

    expect(await listViolatedInvariants(server)).toEqual([]);
  });

  it('leave no pending request after a request and a block', async () => {
    const { id: listingId, owner } = await createListing(server);
    const requester = await createActiveProfile(server);

    await Promise.all([
      requester.api.post('/requests', { listingId }),
      createBlock(owner, requester),
    ]);

    expect(
      await server.db.queryRows(sql`SELECT id FROM requests WHERE status = 'pending'`),
    ).toEqual([]);
  });

  it('release the listing after an accept and the deletion of the requester', async () => {
    const swap = await createExchangeRequest(server, {
      offeredListing: await createListing(server),
    });

    await Promise.all([
      postAsOwner(swap, 'accept'),
      requireSuccess(swap.requester.api.delete('/me')),
    ]);

    expect(await getListingStatus(server, swap.listing)).toBe('available');
  });

  it('close two listings whose requests are in the same chats in opposite order', async () => {
    const first = await createExchangeRequest(server);
    const second = await createExchangeRequest(server, { owner: first.owner });
    server.clock.advance(MINUTE_MS);
    await createExchangeRequest(server, { listing: first.listing, requester: second.requester });
    await createExchangeRequest(server, { listing: second.listing, requester: first.requester });

    const statuses = await getSortedStatuses([postClose(first.listing), postClose(second.listing)]);

    expect(statuses).toEqual([200, 200]);
  });
});
