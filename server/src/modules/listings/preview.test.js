import {
  createClosedListing,
  createListing,
  createOrderedListings,
} from '@stoopside/dev/testing/factories/listings';
import { createMembersOnlyListing } from '@stoopside/dev/testing/factories/orgListings';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const listPreviewTitles = () => listTitles({ api: server.visitorApi }, '/preview');

describe('GET /preview', () => {
  it('gives a visitor only the photos, title, kind, category and times', async () => {
    await createListing(server, { description: 'Ring the top bell' });

    const { body } = await server.visitorApi.get('/preview');

    expect(Object.keys(body.items[0]).sort()).toEqual([
      'category',
      'createdAt',
      'id',
      'kind',
      'lastActivityAt',
      'photoUrls',
      'title',
    ]);
  });

  it('lists the 10 most recently active listings', async () => {
    const titles = Array.from({ length: 11 }, (_, index) => `Lamp ${index}`);
    await createOrderedListings(server, titles);

    expect(await listPreviewTitles()).toEqual(titles.slice(0, 10));
  });

  it('omits a closed listing', async () => {
    await createClosedListing(server);

    expect(await listPreviewTitles()).toEqual([]);
  });

  it('omits a members-only listing', async () => {
    await createMembersOnlyListing(server);

    expect(await listPreviewTitles()).toEqual([]);
  });
});
