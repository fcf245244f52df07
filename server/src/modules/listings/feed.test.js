import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { listTitles } from '@stoopside/dev/testing/listTitles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { getDistanceM, getPrivacyCellCenter } from '@stoopside/domain/geo';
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

  it('pages in order through listings on both sides of a grid cell boundary', async () => {
    const owners = [
      await createActiveProfile(server, { home: { lat: 40.695, lng: -73.97 } }),
      await createActiveProfile(server, { home: { lat: 40.705, lng: -73.97 } }),
    ];
    for (let index = 0; index < 8; index += 1) {
      server.clock.advance(MINUTE_MS);
      await createListing(server, { owner: owners[index % 2], title: `Lamp ${index}` });
    }

    const firstPage = (await owners[0].api.get('/listings?limit=2')).body;
    const secondPage = (await owners[0].api.get(`/listings?limit=2&cursor=${firstPage.nextCursor}`))
      .body;

    const titles = [...firstPage.items, ...secondPage.items].map(({ title }) => title);
    expect(titles).toEqual(['Lamp 7', 'Lamp 6', 'Lamp 5', 'Lamp 4']);
  });

  it('includes a neighbor across the antimeridian', async () => {
    const owner = await createActiveProfile(server, { home: { lat: -16.8, lng: 179.995 } });
    await createListing(server, { owner });
    const viewer = await createActiveProfile(server, { home: { lat: -16.8, lng: -179.995 } });

    expect((await viewer.api.get('/listings')).body.items).toHaveLength(1);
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

  it('omits a listing that is in progress', async () => {
    const { requester } = await createAcceptedRequest(server);

    expect(await listTitles(requester, '/listings')).toEqual([]);
  });

  it.each([
    ['kind=ask', 'Asked good'],
    ['category=skill', 'Given skill'],
  ])('filters by %s', async (queryString, expectedTitle) => {
    const { owner } = await createListing(server, { kind: 'ask', title: 'Asked good' });
    await createListing(server, { owner, category: 'skill', title: 'Given skill' });

    expect(await listTitles(owner, `/listings?${queryString}`)).toEqual([expectedTitle]);
  });

  it("measures distanceM to the center of the owner's privacy cell", async () => {
    const ownerHome = offsetFromHome({ northM: 900 });
    const viewerHome = offsetFromHome({ eastM: 100 });
    await createListing(server, { owner: await createActiveProfile(server, { home: ownerHome }) });
    const viewer = await createActiveProfile(server, { home: viewerHome });

    const { body } = await viewer.api.get('/listings');

    expect(body.items[0].distanceM).toBe(
      Math.round(getDistanceM(viewerHome, getPrivacyCellCenter(ownerHome))),
    );
  });

  it('omits a listing whose owner has moved out of the radius', async () => {
    const { owner } = await createListing(server);
    const viewer = await createActiveProfile(server);
    const { lat, lng } = offsetFromHome({ northM: 20_000 });

    await owner.api.patch('/me', { homeLat: lat, homeLng: lng });

    expect(await listTitles(viewer, '/listings')).toEqual([]);
  });
});
