import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createListing } from '@stoopside/dev/testing/factories/listings';
import { createMembersOnlyListing } from '@stoopside/dev/testing/factories/orgListings';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { createSavedSearch } from '@stoopside/dev/testing/factories/search';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';
import { sendListingMatchAlerts } from './alertService.js';

const QUERY = 'A ladder';
const server = setUpTestServer();

async function createAsker(profileFields) {
  const owner = await createActiveProfile(server, profileFields);
  await createListing(server, { owner, kind: 'ask', title: QUERY });
  return owner;
}

async function createSearcher(profileFields) {
  const member = await createActiveProfile(server, profileFields);
  await createSavedSearch(member, QUERY);
  return member;
}

async function createLadders(count) {
  const owner = await createActiveProfile(server);
  return Promise.all(Array.from({ length: count }, () => createListing(server, { owner })));
}

async function listAlerts(member) {
  await server.runQueuedJobs();
  return listStoredNotifications(server, member);
}

describe.each([
  { type: 'listing_match', createRecipient: createAsker, dailyLimit: 5 },
  { type: 'saved_search_match', createRecipient: createSearcher, dailyLimit: 20 },
])('a $type notification', ({ type, createRecipient, dailyLimit }) => {
  it('is sent for a new Give', async () => {
    const recipient = await createRecipient();

    const { id, title } = await createListing(server);

    expect(await listAlerts(recipient)).toEqual([
      { type, path: `listings/${id}`, params: { title, query: QUERY } },
    ]);
  });

  it('is sent for a new find, without naming the poster', async () => {
    const recipient = await createRecipient();

    const { id } = await createFind(server, { title: 'Wooden ladder' });
    await server.runQueuedJobs();

    const { body } = await recipient.api.get('/notifications');
    expect(body.items).toMatchObject([{ type, path: `finds/${id}`, actor: null }]);
  });

  it('is not sent for another item', async () => {
    const recipient = await createRecipient();

    await createListing(server, { title: 'Step stool' });

    expect(await listAlerts(recipient)).toEqual([]);
  });

  it("is not sent for the member's own post", async () => {
    const recipient = await createRecipient();

    await createListing(server, { owner: recipient });

    expect(await listAlerts(recipient)).toEqual([]);
  });

  it.each([
    [3200, 0],
    [8000, 1],
  ])(
    'for a Give 7 km away and a browse radius of %i m is sent %i times',
    async (browseRadiusM, count) => {
      const home = offsetFromHome({ northM: 7000 });
      const recipient = await createRecipient({ home, browseRadiusM });

      await createListing(server);

      expect(await listAlerts(recipient)).toHaveLength(count);
    },
  );

  it("is not sent for a blocked member's Give", async () => {
    const recipient = await createRecipient();
    const owner = await createActiveProfile(server);
    await createBlock(recipient, owner);

    await createListing(server, { owner });

    expect(await listAlerts(recipient)).toEqual([]);
  });

  it("is not sent for another organization's members-only Give", async () => {
    const recipient = await createRecipient();

    await createMembersOnlyListing(server);

    expect(await listAlerts(recipient)).toEqual([]);
  });

  it('is not repeated when the Give is relisted', async () => {
    const recipient = await createRecipient();
    const { id, owner } = await createListing(server);
    await server.runQueuedJobs();
    await requireSuccess(owner.api.post(`/listings/${id}/close`));
    server.clock.advance(2 * DAY_MS);

    await requireSuccess(owner.api.post(`/listings/${id}/relist`));

    expect(await listAlerts(recipient)).toHaveLength(1);
  });

  it(`is sent at most ${dailyLimit} times a day by concurrent jobs`, async () => {
    const recipient = await createRecipient();
    const ladders = await createLadders(dailyLimit + 4);

    await Promise.all(
      ladders.map(({ id }) => sendListingMatchAlerts(server.context, { listingId: id })),
    );

    expect(await listAlerts(recipient)).toHaveLength(dailyLimit);
  });

  it('is sent again 24 hours after the limit was reached', async () => {
    const recipient = await createRecipient();
    await createLadders(dailyLimit);
    await server.runQueuedJobs();
    server.clock.advance(DAY_MS);

    await createListing(server);

    expect(await listAlerts(recipient)).toHaveLength(dailyLimit + 1);
  });
});

describe('match notifications', () => {
  it('notify a searcher about a new Ask', async () => {
    const searcher = await createSearcher();

    await createAsker();

    expect(await listAlerts(searcher)).toHaveLength(1);
  });

  it('do not notify an asker about another Ask', async () => {
    const asker = await createAsker();

    await createAsker();

    expect(await listAlerts(asker)).toEqual([]);
  });

  it('notify a member once when both an Ask and a saved search match', async () => {
    const asker = await createAsker();
    await createSavedSearch(asker, 'ladder');

    await createListing(server);

    expect(await listAlerts(asker)).toMatchObject([{ type: 'listing_match' }]);
  });
});
