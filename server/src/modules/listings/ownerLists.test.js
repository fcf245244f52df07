import { createClosedListing, createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile } from '@stoopside/dev/testing/factories/profiles';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function createOwnerWithListings() {
  const { owner } = await createListing(server, { title: 'Open give' });
  await createListing(server, { owner, kind: 'ask', title: 'Open ask' });
  await createClosedListing(server, { owner, title: 'Closed give' });
  await createListing(server, { title: "Another member's" });
  return owner;
}

describe('GET /me/listings', () => {
  it.each([
    ['', ['Closed give', 'Open ask', 'Open give']],
    ['status=closed', ['Closed give']],
    ['status=available&kind=give', ['Open give']],
  ])('filters by "%s"', async (queryString, expectedTitles) => {
    const owner = await createOwnerWithListings();

    const titles = await listTitles(owner, `/me/listings?${queryString}`);

    expect(titles.sort()).toEqual(expectedTitles);
  });
});

describe('GET /profiles/:id/listings', () => {
  it("lists only that member's available listings", async () => {
    const owner = await createOwnerWithListings();
    const viewer = await createActiveProfile(server);

    const titles = await listTitles(viewer, `/profiles/${owner.id}/listings`);

    expect(titles.sort()).toEqual(['Open ask', 'Open give']);
  });
});
