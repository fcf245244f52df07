import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createActiveProfile,
  DEFAULT_HOME,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { getDistanceM, getPrivacyCellCenter, offsetCoordinates } from '@stoopside/domain/geo';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const CELL_CENTER = getPrivacyCellCenter(offsetFromHome({ northM: 1500 }));
const HOME_IN_CELL = offsetCoordinates(CELL_CENTER, { northM: -150, eastM: 100 });
const CELL_DISTANCE_M = Math.round(getDistanceM(DEFAULT_HOME, CELL_CENTER));

describe('location privacy', () => {
  it("measures a profile's distance to the center of its cell", async () => {
    const member = await createActiveProfile(server, { home: HOME_IN_CELL });
    const viewer = await createActiveProfile(server);

    const { body } = await viewer.api.get(`/profiles/${member.id}`);

    expect(body.distanceM).toBe(CELL_DISTANCE_M);
  });

  it("measures a listing's distance to the center of its owner's cell", async () => {
    const owner = await createActiveProfile(server, { home: HOME_IN_CELL });
    const listing = await createListing(server, { owner });
    const viewer = await createActiveProfile(server);

    const { body } = await viewer.api.get(`/listings/${listing.id}`);

    expect(body.distanceM).toBe(CELL_DISTANCE_M);
  });

  it.each(['/listings', '/neighbors'])(
    'omits from %s a home inside the radius whose cell center is outside',
    async (path) => {
      const owner = await createActiveProfile(server, { home: HOME_IN_CELL, interests: ['art'] });
      await createListing(server, { owner });
      const viewer = await createActiveProfile(server, {
        browseRadiusM: CELL_DISTANCE_M - 1,
        interests: ['art'],
      });

      expect((await viewer.api.get(path)).body.items).toEqual([]);
    },
  );

  it("moves a member's listings with their home", async () => {
    const listing = await createListing(server);
    const viewer = await createActiveProfile(server);

    await listing.owner.api.patch('/me', { homeLat: HOME_IN_CELL.lat, homeLng: HOME_IN_CELL.lng });

    expect((await viewer.api.get(`/listings/${listing.id}`)).body.distanceM).toBe(CELL_DISTANCE_M);
  });

  it('gives the exact home to its owner', async () => {
    const member = await createActiveProfile(server, { home: HOME_IN_CELL });

    const { body } = await member.api.get('/me');

    expect(body).toMatchObject({ homeLat: HOME_IN_CELL.lat, homeLng: HOME_IN_CELL.lng });
  });
});
