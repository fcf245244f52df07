import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { listSearchTitles, searchAs } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { MINUTE_MS } from '@stoopside/domain/durations';
import { SEARCH_TYPES } from '@stoopside/domain/schemas/search';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

/** Resolves to a member who has one result of each type nearby for "garden". */
async function createGardenResults() {
  const member = await createActiveProfile(server);
  const organization = await createOrganization(server, { steward: member, name: 'Garden club' });
  await createListing(server, { owner: member, title: 'Garden hose' });
  await createFind(server, { poster: member, title: 'Garden gnome' });
  await createEvent(server, { organization, title: 'Garden party' });
  await createPlace(server, { type: 'garden', name: 'Bears Garden' });
  return member;
}

async function listTitlesInPagesOfOne(viewer, query) {
  const titles = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await searchAs(viewer, query, { limit: 1, cursor });
    titles.push(...page.items.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return titles;
}

describe('search filters', () => {
  it('returns every type without a filter', async () => {
    const { items } = await searchAs(await createGardenResults(), 'garden');

    expect(new Set(items.map(({ type }) => type))).toEqual(new Set(SEARCH_TYPES));
  });

  it('returns every type for a close spelling', async () => {
    const { items } = await searchAs(await createGardenResults(), 'gadren');

    expect(new Set(items.map(({ type }) => type))).toEqual(new Set(SEARCH_TYPES));
  });

  it.each(SEARCH_TYPES)('returns only the type %s when asked to', async (type) => {
    const { items } = await searchAs(await createGardenResults(), 'garden', { type });

    expect(items).toMatchObject([{ type }]);
  });

  it('returns only listings of the given kind', async () => {
    const member = await createGardenResults();
    await createListing(server, { kind: 'ask', title: 'Garden gloves' });

    expect(await listSearchTitles(member, 'garden', { kind: 'ask' })).toEqual(['Garden gloves']);
  });

  it.each(['fridge', 'neveras'])('finds a place by the type word "%s"', async (query) => {
    await createPlace(server, { type: 'fridge', name: 'The Friendly Pantry' });
    const member = await createActiveProfile(server);

    expect(await listSearchTitles(member, query)).toEqual(['The Friendly Pantry']);
  });
});

describe('an event result', () => {
  it("has its start as wall-clock text in the event's zone", async () => {
    const { steward, title } = await createEvent(server, {
      startsAt: '2027-03-14T14:00:00Z',
      endsAt: '2027-03-14T16:00:00Z',
    });

    const { items } = await searchAs(steward, title);

    expect(items).toMatchObject([{ startsAtLocal: '2027-03-14T10:00' }]);
  });
});

describe('search order', () => {
  it('puts a title match before a newer description match', async () => {
    const { owner } = await createListing(server, { title: 'Step ladder' });
    server.clock.advance(MINUTE_MS);
    await createListing(server, { title: 'Painting help', description: 'I bring a ladder.' });

    expect(await listSearchTitles(owner, 'ladder')).toEqual(['Step ladder', 'Painting help']);
  });

  it('orders listings by recent activity', async () => {
    const { owner } = await createListing(server, { title: 'Older lamp' });
    server.clock.advance(MINUTE_MS);
    await createListing(server, { title: 'Newer lamp' });

    expect(await listSearchTitles(owner, 'lamp')).toEqual(['Newer lamp', 'Older lamp']);
  });

  it('orders the other types by distance', async () => {
    await createPlace(server, { name: 'Far fridge', ...offsetFromHome({ northM: 900 }) });
    await createPlace(server, { name: 'Near fridge', ...offsetFromHome({ northM: 100 }) });
    const member = await createActiveProfile(server);

    expect(await listSearchTitles(member, 'fridge')).toEqual(['Near fridge', 'Far fridge']);
  });

  it('returns the same results in pages as in one response', async () => {
    const member = await createGardenResults();
    await createListing(server, { title: 'Garden rake' });
    await createListing(server, { title: 'Trowel', description: 'For a small garden.' });
    await createPlace(server, { name: 'Corner fridge', notes: 'Beside the garden gate.' });
    await createListing(server, { title: 'Gardon costume' });

    expect(await listTitlesInPagesOfOne(member, 'garden')).toEqual(
      await listSearchTitles(member, 'garden'),
    );
  });

  it('returns 400 for a cursor of another list', async () => {
    const member = await createActiveProfile(server);

    expect((await member.api.get('/search?q=lamp&cursor=W10')).body.code).toBe('invalid_cursor');
  });
});
