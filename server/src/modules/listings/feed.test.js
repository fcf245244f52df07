import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

describe('GET /listings', () => {
  it('orders by most recent activity', async () => {
    const { owner } = await createListing(server, { title: 'Older' });
    server.clock.advance(MINUTE_MS);
    await createListing(server, { title: 'Newer' });

    const { body } = await owner.api.get('/listings');

    expect(body.items.map(({ title }) => title)).toEqual(['Newer', 'Older']);
  });

  it('omits a listing outside the browse radius', async () => {
    const owner = await createActiveProfile(server, { home: offsetFromHome({ northM: 4000 }) });
    await createListing(server, { owner });
    const viewer = await createActiveProfile(server);

    expect((await viewer.api.get('/listings')).body.items).toEqual([]);
  });

  it('pages through listings that have the same timestamp', async () => {
    const owner = await createActiveProfile(server);
    await Promise.all([1, 2, 3].map(() => createListing(server, { owner })));

    const firstPage = (await owner.api.get('/listings?limit=2')).body;
    const secondPage = (await owner.api.get(`/listings?limit=2&cursor=${firstPage.nextCursor}`))
      .body;

    expect(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size).toBe(3);
  });
});
