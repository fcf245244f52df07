import {
  createActiveProfile,
  createPendingProfile,
  offsetFromHome,
} from '@stoopside/dev/testing/factories/profiles';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { INTERESTS } from '@stoopside/domain/interests';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

const DEFAULT_INTERESTS = ['music', 'art'];

const createMember = (fields) =>
  createActiveProfile(server, { interests: DEFAULT_INTERESTS, ...fields });

async function listNeighborIds(viewer) {
  viewer ??= await createMember();
  return (await viewer.api.get('/neighbors')).body.items.map(({ id }) => id);
}

describe('GET /neighbors', () => {
  it('ranks more shared interests above a shorter distance', async () => {
    const near = await createMember({ interests: ['music'] });
    const far = await createMember({ home: offsetFromHome({ northM: 2000 }) });

    expect(await listNeighborIds()).toEqual([far.id, near.id]);
  });

  it('ranks equal matches by distance', async () => {
    const far = await createMember({ home: offsetFromHome({ northM: 2000 }) });
    const near = await createMember();

    expect(await listNeighborIds()).toEqual([near.id, far.id]);
  });

  it('names the shared interests', async () => {
    await createMember({ interests: ['pets', 'art'] });
    const viewer = await createMember();

    const { body } = await viewer.api.get('/neighbors');

    expect(body.items[0].sharedInterests).toEqual(['art']);
  });

  it.each([
    ['who shares no interest', { interests: ['pets'] }],
    ['who opted out', { isDiscoverable: false }],
    ['outside the browse radius', { home: offsetFromHome({ eastM: 4000 }) }],
  ])('omits a member %s', async (description, fields) => {
    await createMember(fields);

    expect(await listNeighborIds()).toEqual([]);
  });

  it('omits a pending member', async () => {
    await createPendingProfile(server, { interests: DEFAULT_INTERESTS });

    expect(await listNeighborIds()).toEqual([]);
  });

  it('omits a member who blocked the viewer', async () => {
    const viewer = await createMember();
    await createBlock(await createMember(), viewer);

    expect(await listNeighborIds(viewer)).toEqual([]);
  });

  it('continues the ranking on the next page', async () => {
    await Promise.all([
      createMember(),
      createMember(),
      createMember(),
      createMember({ interests: ['art'] }),
    ]);
    const viewer = await createMember();

    const firstPage = (await viewer.api.get('/neighbors?limit=2')).body;
    const secondPage = (await viewer.api.get(`/neighbors?cursor=${firstPage.nextCursor}`)).body;

    const pagedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(pagedIds).toEqual(await listNeighborIds(viewer));
  });
});

describe('get_interest_mask', () => {
  it('has a distinct bit for every interest', async () => {
    const { bitCount } = await server.db.queryRow(
      sql`SELECT bit_count(get_interest_mask(${INTERESTS}))::integer AS "bitCount"`,
    );

    expect(bitCount).toBe(INTERESTS.length);
  });
});
