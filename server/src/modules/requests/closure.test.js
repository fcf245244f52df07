import { getRequestStatus, listRequestMessageKinds } from '@stoopside/dev/testing/exchangeState';
import { closeListing, createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createAcceptedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import {
  createBlock,
  moderateTarget,
  suspendProfile,
} from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('POST /listings/:id/close', () => {
  it('returns the closed listing', async () => {
    const listing = await createListing(server);

    expect(await closeListing(listing)).toMatchObject({ id: listing.id, status: 'closed' });
  });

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

describe('cancelling open requests', () => {
  it('notifies the other party of a suspension', async () => {
    const { owner, requester } = await createExchangeRequest(server);

    await suspendProfile(server, owner);

    expect(await listStoredNotifications(server, requester)).toMatchObject([
      { type: 'request_cancelled' },
    ]);
  });

  it("keeps a third member's request for the listing after a block", async () => {
    const { listing, owner, requester } = await createExchangeRequest(server);
    const thirdRequest = await createExchangeRequest(server, { listing });

    await createBlock(owner, requester);

    expect(await getRequestStatus(server, thirdRequest)).toBe('pending');
  });

  it('cancels a swap that offers a removed listing', async () => {
    const swap = await createAcceptedRequest(server, {
      offeredListing: await createListing(server),
    });

    await moderateTarget(server, 'remove', 'listing', swap.offeredListing);

    expect(await getRequestStatus(server, swap)).toBe('cancelled');
  });
});
