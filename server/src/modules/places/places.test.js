import { createPlace } from '@stoopside/dev/testing/factories/places';
import {
  createActiveProfile,
  createPendingProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS, HOUR_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function getPlacesPage(query) {
  const member = await createPendingProfile(server);
  return (await member.api.get('/places', { query })).body;
}

const listNames = async (query) => (await getPlacesPage(query)).items.map(({ name }) => name);

async function reportStatus(place, status) {
  const member = await createActiveProfile(server);
  return member.api.post(`/places/${place.id}/status`, { status });
}

describe('GET /places', () => {
  it('lists the places within the radius, nearest first', async () => {
    await createPlace(server, { name: 'Middle', ...offsetFromHome({ northM: 900 }) });
    await createPlace(server, { name: 'Outside', ...offsetFromHome({ eastM: 1100 }) });
    await createPlace(server, { name: 'Nearest' });

    expect(await listNames({ ...DEFAULT_HOME, radiusM: 1000 })).toEqual(['Nearest', 'Middle']);
  });

  it('filters by a comma-separated list of types', async () => {
    await createPlace(server, { name: 'Garden', type: 'garden' });
    await createPlace(server, { name: 'Shelf', type: 'shelf' });

    expect(await listNames({ types: 'fridge,shelf' })).toEqual(['Shelf']);
  });

  it('continues from the cursor', async () => {
    await createPlace(server, { name: 'First' });
    await createPlace(server, { name: 'Second', ...offsetFromHome({ northM: 100 }) });
    const { nextCursor } = await getPlacesPage({ limit: 1 });

    expect(await listNames({ cursor: nextCursor })).toEqual(['Second']);
  });
});

describe('GET /places/:id/directions', () => {
  it('returns the straight-line distance and bearing', async () => {
    const { id } = await createPlace(server, offsetFromHome({ eastM: 250 }));
    const member = await createActiveProfile(server);

    const { body } = await member.api.get(`/places/${id}/directions`, { query: DEFAULT_HOME });

    expect(body).toEqual({ distanceM: 250, bearingDegrees: 90 });
  });
});

describe('POST /places/:id/status', () => {
  it('replaces the earlier report and its time', async () => {
    const place = await createPlace(server);
    await reportStatus(place, 'stocked');
    server.clock.advance(HOUR_MS);

    await reportStatus(place, 'empty');

    expect((await getPlacesPage()).items).toMatchObject([
      { stockStatus: 'empty', stockReportedAt: server.clock.now().toISOString() },
    ]);
  });

  it.each([
    [DAY_MS - 1, 'low'],
    [DAY_MS, null],
  ])('after %i ms shows the status %s', async (elapsedMs, expectedStatus) => {
    await reportStatus(await createPlace(server, { type: 'shelf' }), 'low');

    server.clock.advance(elapsedMs);

    expect((await getPlacesPage()).items[0].stockStatus).toBe(expectedStatus);
  });

  it('refuses a garden', async () => {
    const { body } = await reportStatus(await createPlace(server, { type: 'garden' }), 'low');

    expect(body.code).toBe('place_has_no_stock');
  });
});
