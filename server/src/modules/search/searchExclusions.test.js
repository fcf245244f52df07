import { createEvent } from '@stoopside/dev/testing/factories/events';
import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createClosedListing, createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createMembersOnlyListing,
  createStewardListing,
} from '@stoopside/dev/testing/factories/orgListings';
import { createOrganization } from '@stoopside/dev/testing/factories/organizations';
import { createPlace } from '@stoopside/dev/testing/factories/places';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock, moderateTarget } from '@stoopside/dev/testing/factories/safety';
import { listSearchTitles } from '@stoopside/dev/testing/factories/search';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { DAY_MS } from '@stoopside/domain/durations';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

async function searchAsNewMember(query) {
  return listSearchTitles(await createActiveProfile(server), query);
}

describe.each(['ladder', 'laddre'])('a search for "%s"', (query) => {
  it('omits a closed listing', async () => {
    await createClosedListing(server);

    expect(await searchAsNewMember(query)).toEqual([]);
  });

  it('returns a relisted listing', async () => {
    const { id, owner, title } = await createClosedListing(server);
    await requireSuccess(owner.api.post(`/listings/${id}/relist`));

    expect(await searchAsNewMember(query)).toEqual([title]);
  });

  it('omits a hidden listing', async () => {
    const { id, owner } = await createStewardListing(server);
    await requireSuccess(owner.api.post(`/listings/${id}/hide`));

    expect(await searchAsNewMember(query)).toEqual([]);
  });

  it("omits another organization's members-only listing", async () => {
    await createMembersOnlyListing(server);
    const { steward } = await createOrganization(server, { name: 'Another group' });

    expect(await listSearchTitles(steward, query)).toEqual([]);
  });

  it('omits the listing of an owner who blocked the viewer', async () => {
    const { owner } = await createListing(server);
    const viewer = await createActiveProfile(server);
    await createBlock(owner, viewer);

    expect(await listSearchTitles(viewer, query)).toEqual([]);
  });

  it('omits a listing outside the browse radius', async () => {
    const owner = await createActiveProfile(server, { home: offsetFromHome({ northM: -4000 }) });
    await createListing(server, { owner });

    expect(await searchAsNewMember(query)).toEqual([]);
  });
});

describe('a search for the other types', () => {
  it('omits a place outside the browse radius', async () => {
    await createPlace(server, offsetFromHome({ northM: -4000 }));

    expect(await searchAsNewMember('fridge')).toEqual([]);
  });

  it('omits an expired find', async () => {
    const { title } = await createFind(server);
    server.clock.advance(DAY_MS);

    expect(await searchAsNewMember(title)).toEqual([]);
  });

  it('omits a past event', async () => {
    const { title } = await createEvent(server);
    server.clock.advance(2 * DAY_MS);

    expect(await searchAsNewMember(title)).toEqual([]);
  });

  it('omits a cancelled event', async () => {
    const { id, steward, title } = await createEvent(server);
    await requireSuccess(steward.api.post(`/events/${id}/cancel`));

    expect(await searchAsNewMember(title)).toEqual([]);
  });

  it('omits an organization that a moderator removed', async () => {
    const organization = await createOrganization(server);
    await moderateTarget(server, 'remove', 'organization', organization);

    expect(await searchAsNewMember(organization.name)).toEqual([]);
  });
});
