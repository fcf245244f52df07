import { createClosedListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const postRelist = ({ id, owner }) => owner.api.post(`/listings/${id}/relist`);

describe('POST /listings/:id/relist', () => {
  it('returns a closed listing to the feed', async () => {
    const listing = await createClosedListing(server);

    await postRelist(listing);

    expect(await listTitles(listing.owner, '/listings')).toEqual([listing.title]);
  });

  it('keeps a lastActivityAt that is under 24 hours old', async () => {
    const listing = await createClosedListing(server);
    server.clock.advance(HOUR_MS);

    expect((await postRelist(listing)).body.lastActivityAt).toBe(listing.lastActivityAt);
  });

  it('sets a lastActivityAt that is over 24 hours old', async () => {
    const listing = await createClosedListing(server);
    server.clock.advance(DAY_MS + 1);

    expect((await postRelist(listing)).body.lastActivityAt).toBe(server.clock.now().toISOString());
  });

  it('succeeds for both of two concurrent requests', async () => {
    const listing = await createClosedListing(server);

    const responses = await Promise.all([postRelist(listing), postRelist(listing)]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });

  it('refuses a listing that is in progress', async () => {
    const { listing } = await createAcceptedRequest(server);

    expect((await postRelist(listing)).body.code).toBe('relist_open_listing');
  });

  it('returns 403 to a member who is not the owner', async () => {
    const { id } = await createClosedListing(server);
    const otherMember = await createActiveProfile(server);

    expect((await otherMember.api.post(`/listings/${id}/relist`)).status).toBe(403);
  });
});
