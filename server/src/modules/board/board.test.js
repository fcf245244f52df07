import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization, createOrgAsk } from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createIntroducedProfile } from '@stoopside/dev/testing/factories/vouches';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const GARDENER = { interests: ['gardening'] };
const server = setUpTestServer();

describe('GET /board', () => {
  it.each([
    ['items', () => createListing(server)],
    ['finds', () => createFind(server)],
    ['orgAsks', () => createOrgAsk(server)],
    ['events', () => createEvent(server)],
    ['neighbors', () => createActiveProfile(server, GARDENER)],
    ['introductions', () => createIntroducedProfile(server)],
    ['organizations', () => createOrganization(server)],
  ])('returns nearby %s', async (sectionName, createItem) => {
    const { id } = await createItem();
    const viewer = await createActiveProfile(server, GARDENER);

    const { body } = await viewer.api.get('/board');

    expect(body[sectionName]).toMatchObject([{ id }]);
  });

  it('lists no members to a pending viewer', async () => {
    await createActiveProfile(server, GARDENER);
    await createIntroducedProfile(server);
    const viewer = await createPendingProfile(server, GARDENER);

    const { body } = await viewer.api.get('/board');

    expect(body).toMatchObject({ neighbors: [], introductions: [] });
  });

  it('returns only listings after the first page', async () => {
    const { owner } = await createListing(server);
    await createListing(server, { owner });
    const { nextCursor } = (await owner.api.get('/board?limit=1')).body;

    const { body } = await owner.api.get(`/board?limit=1&cursor=${nextCursor}`);

    expect(body).toEqual({ items: [expect.any(Object)], nextCursor: null });
  });
});
