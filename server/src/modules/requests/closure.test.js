import {
  getListingStatus,
  getRequestStatus,
  listRequestMessageKinds,
} from '@stoopside/dev/testing/exchangeState';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createAcceptedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';
import { runInTransaction } from '../../db/transaction.js';
import { cancelOpenRequests } from './closureService.js';

const server = setUpTestServer();

describe('POST /listings/:id/close', () => {
  it('declines the pending requests with a message', async () => {
    const pending = await createExchangeRequest(server);

    await pending.owner.api.post(`/listings/${pending.listingId}/close`);

    expect(await listRequestMessageKinds(server, pending)).toEqual([
      'request_created',
      'request_listing_closed',
    ]);
  });

  it('returns 409 while an exchange is accepted', async () => {
    const { owner, listingId } = await createAcceptedRequest(server);

    expect((await owner.api.post(`/listings/${listingId}/close`)).status).toBe(409);
  });

  it('returns 409 for the offered listing of an accepted swap', async () => {
    const offeredListing = await createListing(server);
    const { requester } = await createAcceptedRequest(server, { offeredListing });

    expect((await requester.api.post(`/listings/${offeredListing.id}/close`)).status).toBe(409);
  });
});

describe('cancelOpenRequests', () => {
  const cancelInScope = (scope) =>
    runInTransaction(server.context, (transaction) => cancelOpenRequests(transaction, scope));

  it("releases the other party's listing for a profileId", async () => {
    const { listing, requester } = await createAcceptedRequest(server);

    await cancelInScope({ profileId: requester.id });

    expect(await getListingStatus(server, listing)).toBe('available');
  });

  it('notifies the other party for a profileId', async () => {
    const { owner, requester } = await createExchangeRequest(server);

    await cancelInScope({ profileId: owner.id });

    expect(await listStoredNotifications(server, requester)).toMatchObject([
      { type: 'request_cancelled' },
    ]);
  });

  it('notifies nobody for an otherProfileId', async () => {
    const { owner, requester } = await createExchangeRequest(server);

    await cancelInScope({ profileId: owner.id, otherProfileId: requester.id });

    expect(await listStoredNotifications(server, requester)).toEqual([]);
  });

  it("keeps a third member's request for an otherProfileId", async () => {
    const { listing, owner, requester } = await createExchangeRequest(server);
    const thirdRequest = await createExchangeRequest(server, { listing });

    await cancelInScope({ profileId: owner.id, otherProfileId: requester.id });

    expect(await getRequestStatus(server, thirdRequest)).toBe('pending');
  });

  it('cancels a swap that offers the listingId', async () => {
    const swap = await createAcceptedRequest(server, {
      offeredListing: await createListing(server),
    });

    await cancelInScope({ listingId: swap.offeredListingId });

    expect(await getRequestStatus(server, swap)).toBe('cancelled');
  });
});
