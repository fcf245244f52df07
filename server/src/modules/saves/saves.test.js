import {
  closeListing,
  createListing,
  createOrderedListings,
  createSave,
} from '@stoopside/dev/testing/factories/listings';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function createSavedListing() {
  const listing = await createListing(server);
  const saver = await createActiveProfile(server, { displayName: 'Ana R.' });
  await createSave(saver, listing);
  return { listing, saver };
}

describe('GET /saves', () => {
  it('pages from the latest save to the earliest', async () => {
    const [first, second] = await createOrderedListings(server, ['Saved first', 'Saved second']);
    const saver = await createPendingProfile(server);
    await createSave(saver, first);
    server.clock.advance(MINUTE_MS);
    await createSave(saver, second);

    const { nextCursor } = (await saver.api.get('/saves?limit=1')).body;

    expect(await listTitles(saver, `/saves?cursor=${nextCursor}`)).toEqual(['Saved first']);
  });

  it('keeps a listing that has closed', async () => {
    const { listing, saver } = await createSavedListing();

    await closeListing(listing);

    expect((await saver.api.get('/saves')).body.items).toMatchObject([{ status: 'closed' }]);
  });

  it('omits a listing whose owner blocked the member', async () => {
    const { listing, saver } = await createSavedListing();

    await createBlock(listing.owner, saver);

    expect(await listTitles(saver, '/saves')).toEqual([]);
  });
});

describe('POST /saves', () => {
  it('stores a repeated save once', async () => {
    const { listing, saver } = await createSavedListing();

    await createSave(saver, listing);

    expect(await listTitles(saver, '/saves')).toEqual([listing.title]);
  });

  it('sets isSaved in the feed', async () => {
    const { saver } = await createSavedListing();

    expect((await saver.api.get('/listings')).body.items).toMatchObject([{ isSaved: true }]);
  });

  it("refuses the member's own listing", async () => {
    const { id, owner } = await createListing(server);

    expect((await owner.api.post('/saves', { listingId: id })).body.code).toBe('save_own_listing');
  });
});

describe('DELETE /saves/:listingId', () => {
  it('removes the listing from Saved', async () => {
    const { listing, saver } = await createSavedListing();

    await saver.api.delete(`/saves/${listing.id}`);

    expect(await listTitles(saver, '/saves')).toEqual([]);
  });
});

describe('who saved a listing', () => {
  it('is counted for the owner', async () => {
    const { listing } = await createSavedListing();

    expect((await listing.owner.api.get(`/listings/${listing.id}`)).body.saveCount).toBe(1);
  });

  it('is not counted for another member', async () => {
    const { listing, saver } = await createSavedListing();

    expect((await saver.api.get(`/listings/${listing.id}`)).body.saveCount).toBeNull();
  });

  it('is named for the owner', async () => {
    const { listing } = await createSavedListing();

    const { body } = await listing.owner.api.get(`/listings/${listing.id}/saves`);

    expect(body.items).toMatchObject([{ profile: { displayName: 'Ana R.' } }]);
  });

  it('is not named for another member', async () => {
    const { listing, saver } = await createSavedListing();

    expect((await saver.api.get(`/listings/${listing.id}/saves`)).status).toBe(403);
  });

  it('leaves out a member who blocked the owner', async () => {
    const { listing, saver } = await createSavedListing();

    await createBlock(saver, listing.owner);

    expect((await listing.owner.api.get(`/listings/${listing.id}/saves`)).body.items).toEqual([]);
  });
});
