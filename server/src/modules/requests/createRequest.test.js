import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createMembersOnlyListing } from '@stoopside/dev/testing/factories/orgListings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import {
  applyRequestAction,
  createAcceptedRequest,
  createCompletedRequest,
  createExchangeRequest,
} from '@stoopside/dev/testing/factories/requests';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('POST /requests', () => {
  it('gives the owner the full note of 500 code points', async () => {
    const note = '🪑'.repeat(500);
    const { id, owner } = await createExchangeRequest(server, { note });

    const { body } = await owner.api.get(`/requests/${id}`);

    expect(body).toMatchObject({ note, status: 'pending', termsVersion: 1 });
  });

  it('stores a request without terms or an offered listing as a gift', async () => {
    expect((await createExchangeRequest(server)).isGift).toBe(true);
  });

  it("refuses a request for the member's own listing", async () => {
    const { id, owner } = await createListing(server);

    const { body } = await owner.api.post('/requests', { listingId: id });

    expect(body.code).toBe('request_own_listing');
  });

  it('returns 404 for a listing that the member may not see', async () => {
    const listing = await createMembersOnlyListing(server);
    const member = await createActiveProfile(server);

    const { status } = await member.api.post('/requests', { listingId: listing.id });

    expect(status).toBe(404);
  });

  it('refuses a closed listing', async () => {
    const { listingId, requester } = await createCompletedRequest(server);

    const { body } = await requester.api.post('/requests', { listingId });

    expect(body.code).toBe('request_listing_closed');
  });

  it('refuses a second open request and names the first', async () => {
    const { id, listingId, requester } = await createExchangeRequest(server);

    const { body } = await requester.api.post('/requests', { listingId });

    expect(body).toMatchObject({ code: 'request_exists', requestId: id });
  });

  it('allows a new request after the earlier one was declined', async () => {
    const declined = await createExchangeRequest(server);
    await applyRequestAction(declined.owner, declined, 'decline');

    const { status } = await declined.requester.api.post('/requests', {
      listingId: declined.listingId,
    });

    expect(status).toBe(201);
  });

  it('returns the stored request for a replayed id', async () => {
    const { id, listingId, requester } = await createCompletedRequest(server);

    const { body } = await requester.api.post('/requests', { id, listingId });

    expect(body).toMatchObject({ id, status: 'done' });
  });

  it("refuses the id of another member's request", async () => {
    const { id, listingId } = await createExchangeRequest(server);
    const member = await createActiveProfile(server);

    const { body } = await member.api.post('/requests', { id, listingId });

    expect(body.code).toBe('id_conflict');
  });

  it('clears closesAt of a read-only chat', async () => {
    const { chatId, owner, requester } = await createCompletedRequest(server);
    server.clock.advance(15 * DAY_MS);

    await createExchangeRequest(server, { owner, requester });

    const { body } = await owner.api.get(`/chats/${chatId}`);
    expect(body).toMatchObject({ closesAt: null, isReadOnly: false });
  });
});

describe('POST /requests with offeredListingId', () => {
  async function postOffer(offeredListing, requester = offeredListing.owner) {
    const listing = await createListing(server);
    return requester.api.post('/requests', {
      listingId: listing.id,
      offeredListingId: offeredListing.id,
    });
  }

  it("stores a trade for one of the requester's Gives", async () => {
    const { body } = await postOffer(await createListing(server, { title: 'Sourdough loaf' }));

    expect(body).toMatchObject({ offeredListingTitle: 'Sourdough loaf', isGift: false });
  });

  it('refuses an Ask', async () => {
    const { body } = await postOffer(await createListing(server, { kind: 'ask' }));

    expect(body.code).toBe('invalid_offered_listing');
  });

  it("refuses another member's Give", async () => {
    const { body } = await postOffer(
      await createListing(server),
      await createActiveProfile(server),
    );

    expect(body.code).toBe('invalid_offered_listing');
  });

  it('refuses a Give that the owner may not see', async () => {
    const { id: orgId, steward } = await createOrganization(server);
    const offeredListing = await createListing(server, {
      owner: steward,
      orgId,
      visibility: 'members_only',
    });

    const { body } = await postOffer(offeredListing);

    expect(body.code).toBe('invalid_offered_listing');
  });

  it('refuses a Give that is in progress', async () => {
    const { listing: offeredListing } = await createAcceptedRequest(server);

    const { body } = await postOffer(offeredListing);

    expect(body.code).toBe('offered_listing_unavailable');
  });
});
