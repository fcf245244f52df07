import { getRequestStatus } from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  applyRequestAction,
  createAcceptedRequest,
  createExchangeRequest,
  postRequestAction,
} from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('PATCH /requests/:id', () => {
  it('stores the terms under the next termsVersion', async () => {
    const { id, requester } = await createExchangeRequest(server);

    const { body } = await requester.api.patch(`/requests/${id}`, { terms: 'Two loaves' });

    expect(body).toMatchObject({ terms: 'Two loaves', termsVersion: 2 });
  });

  it('turns a gift into a trade', async () => {
    const { id, requester } = await createExchangeRequest(server);

    const { body } = await requester.api.patch(`/requests/${id}`, { terms: 'Two loaves' });

    expect(body.isGift).toBe(false);
  });

  it('keeps termsVersion for unchanged terms', async () => {
    const { id, requester } = await createExchangeRequest(server, { terms: 'A loaf' });

    const { body } = await requester.api.patch(`/requests/${id}`, { terms: 'A loaf' });

    expect(body.termsVersion).toBe(1);
  });

  it('returns 403 to the owner', async () => {
    const { id, owner } = await createExchangeRequest(server);

    expect((await owner.api.patch(`/requests/${id}`, { terms: 'Ten loaves' })).status).toBe(403);
  });

  it('returns 409 after acceptance', async () => {
    const { id, requester } = await createAcceptedRequest(server, { terms: 'A loaf' });

    expect((await requester.api.patch(`/requests/${id}`, { terms: '' })).status).toBe(409);
  });
});

describe('POST /requests/:id/accept', () => {
  it('moves both listings of a swap to in_progress', async () => {
    const swap = await createExchangeRequest(server, {
      offeredListing: await createListing(server),
    });

    const { body } = await postRequestAction(swap.owner, swap, 'accept');

    expect(body).toMatchObject({
      status: 'accepted',
      listing: { status: 'in_progress' },
      offeredListing: { status: 'in_progress' },
    });
  });

  it('returns 409 for a stale termsVersion', async () => {
    const pending = await createExchangeRequest(server, { terms: 'Two loaves' });
    await pending.requester.api.patch(`/requests/${pending.id}`, { terms: 'One loaf' });

    const response = await postRequestAction(pending.owner, pending, 'accept');

    expect(response).toMatchObject({ status: 409, body: { code: 'stale_terms' } });
  });

  it('returns 409 while another request for the listing is accepted', async () => {
    const { listing, owner } = await createAcceptedRequest(server);
    const pending = await createExchangeRequest(server, { listing });

    expect((await postRequestAction(owner, pending, 'accept')).status).toBe(409);
  });

  it('returns 409 when the offered listing is in another exchange', async () => {
    const offeredListing = await createListing(server);
    const swap = await createExchangeRequest(server, { offeredListing });
    await createAcceptedRequest(server, { listing: offeredListing });

    const response = await postRequestAction(swap.owner, swap, 'accept');

    expect(response).toMatchObject({ status: 409, body: { code: 'offered_listing_unavailable' } });
  });

  it('leaves the other requests pending', async () => {
    const pending = await createExchangeRequest(server);

    await createAcceptedRequest(server, { listing: pending.listing });

    expect(await getRequestStatus(server, pending)).toBe('pending');
  });

  it('freezes the title that the listing has at acceptance', async () => {
    const pending = await createExchangeRequest(server);
    const { id, listingId, owner } = pending;
    await requireSuccess(owner.api.patch(`/listings/${listingId}`, { title: 'Accepted title' }));
    await applyRequestAction(owner, pending, 'accept');

    await requireSuccess(owner.api.patch(`/listings/${listingId}`, { title: 'Later title' }));

    expect((await owner.api.get(`/requests/${id}`)).body.listingTitle).toBe('Accepted title');
  });
});
