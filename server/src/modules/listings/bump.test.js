import {
  createClosedListing,
  createListing,
  createOrderedListings,
} from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const postBump = ({ id, owner }) => owner.api.post(`/listings/${id}/bump`);

describe('POST /listings/:id/bump', () => {
  it('moves a new listing to the top of the feed', async () => {
    const [, older] = await createOrderedListings(server, ['Newer', 'Older']);
    server.clock.advance(MINUTE_MS);

    await postBump(older);

    expect(await listTitles(older.owner, '/listings')).toEqual(['Older', 'Newer']);
  });

  it('returns 409 with nextAllowedAt for a second bump within 24 hours', async () => {
    const listing = await createListing(server);
    await postBump(listing);
    const nextAllowedAt = addDuration(server.clock.now(), DAY_MS).toISOString();
    server.clock.advance(DAY_MS - 1);

    const response = await postBump(listing);

    expect(response).toMatchObject({ status: 409, body: { nextAllowedAt } });
  });

  it('accepts a second bump after 24 hours', async () => {
    const listing = await createListing(server);
    await postBump(listing);
    server.clock.advance(DAY_MS);

    expect((await postBump(listing)).status).toBe(200);
  });

  it('accepts one of two concurrent bumps', async () => {
    const listing = await createListing(server);

    const responses = await Promise.all([postBump(listing), postBump(listing)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a closed listing', async () => {
    const listing = await createClosedListing(server);

    expect((await postBump(listing)).body.code).toBe('bump_unavailable_listing');
  });

  it('refuses a listing that is in progress', async () => {
    const { listing } = await createAcceptedRequest(server);

    expect((await postBump(listing)).body.code).toBe('bump_unavailable_listing');
  });

  it('returns 403 to a member who is not the owner', async () => {
    const { id } = await createListing(server);
    const otherMember = await createActiveProfile(server);

    expect((await otherMember.api.post(`/listings/${id}/bump`)).status).toBe(403);
  });
});
