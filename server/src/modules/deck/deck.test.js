import { randomUUID } from 'node:crypto';
import {
  createLike,
  createListing,
  createOrderedListings,
  createPass,
} from '@stoopside/dev/testing/factories/listings';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('GET /deck', () => {
  it("omits the member's own listings", async () => {
    const { owner } = await createListing(server);

    expect(await listTitles(owner, '/deck')).toEqual([]);
  });

  it('gives only the interests that the owner and the viewer share', async () => {
    const owner = await createActiveProfile(server, { interests: ['music', 'bikes'] });
    await createListing(server, { owner });
    const viewer = await createActiveProfile(server, { interests: ['books', 'music'] });

    const { body } = await viewer.api.get('/deck');

    expect(body.items[0].sharedInterests).toEqual(['music']);
  });
});

async function createViewerWithSwipes() {
  const [liked, passed] = await createOrderedListings(server, ['Liked', 'Passed', 'Unseen']);
  const viewer = await createActiveProfile(server);
  await createLike(viewer, liked);
  await createPass(viewer, passed);
  return viewer;
}

describe('a liked and a passed listing', () => {
  it('leave the deck', async () => {
    const viewer = await createViewerWithSwipes();

    expect(await listTitles(viewer, '/deck')).toEqual(['Unseen']);
  });

  it('stay in the feed', async () => {
    const viewer = await createViewerWithSwipes();

    expect(await listTitles(viewer, '/listings')).toEqual(['Liked', 'Passed', 'Unseen']);
  });

  it("stay in another member's deck", async () => {
    await createViewerWithSwipes();
    const otherViewer = await createActiveProfile(server);

    expect(await listTitles(otherViewer, '/deck')).toEqual(['Liked', 'Passed', 'Unseen']);
  });
});

describe('DELETE /passes', () => {
  it('returns the passed cards to the deck, and not the liked ones', async () => {
    const viewer = await createViewerWithSwipes();

    await viewer.api.delete('/passes');

    expect(await listTitles(viewer, '/deck')).toEqual(['Passed', 'Unseen']);
  });
});

describe('POST /passes', () => {
  it('accepts a repeated pass from a pending member', async () => {
    const listing = await createListing(server);
    const viewer = await createPendingProfile(server);
    await createPass(viewer, listing);

    const { status } = await viewer.api.post('/passes', { listingId: listing.id });

    expect(status).toBe(201);
  });

  it('returns 404 for an unknown listing', async () => {
    const viewer = await createActiveProfile(server);

    expect((await viewer.api.post('/passes', { listingId: randomUUID() })).status).toBe(404);
  });
});

describe('DELETE /passes/:listingId', () => {
  it('returns only that card to the deck', async () => {
    const [first, second] = await createOrderedListings(server, ['First', 'Second']);
    const viewer = await createPendingProfile(server);
    await createPass(viewer, first);
    await createPass(viewer, second);

    await viewer.api.delete(`/passes/${second.id}`);

    expect(await listTitles(viewer, '/deck')).toEqual(['Second']);
  });
});
