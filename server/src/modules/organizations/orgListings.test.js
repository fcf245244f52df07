import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { createAcceptedRequest } from '@stoopside/dev/testing/factories/requests';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { createBlock } from '@stoopside/dev/testing/factories/safety';
import { listStoredNotifications } from '@stoopside/dev/testing/notifications';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const server = setUpTestServer();

/** Resolves to a listing that a plain member posted, plus its `organization` and `steward`. */
async function createOrgListing(fields) {
  const organization = await createOrganization(server);
  const owner = await createOrgMember(server, organization);
  const listing = await createListing(server, { owner, orgId: organization.id, ...fields });
  return { ...listing, organization, steward: organization.steward };
}

const hideListing = ({ id, steward }) => requireSuccess(steward.api.post(`/listings/${id}/hide`));

const VIEWER_FACTORIES = {
  pending: () => createPendingProfile(server),
  neighbor: () => createActiveProfile(server),
  member: ({ organization }) => createOrgMember(server, organization),
  author: ({ owner }) => owner,
  steward: ({ steward }) => steward,
};

async function countPageListings(listing, viewerType) {
  const { api } = await VIEWER_FACTORIES[viewerType](listing);
  return (await api.get(`/organizations/${listing.orgId}/listings`)).body.items.length;
}

describe('GET /organizations/:id/listings', () => {
  it.each([
    ['pending', 1, 'community'],
    ['pending', 0, 'members_only'],
    ['neighbor', 0, 'members_only'],
    ['member', 1, 'members_only'],
  ])('gives the %s viewer %i of 1 %s listing', async (viewerType, expectedCount, visibility) => {
    const listing = await createOrgListing({ visibility });

    expect(await countPageListings(listing, viewerType)).toBe(expectedCount);
  });

  it.each([
    ['pending', 0],
    ['neighbor', 0],
    ['member', 0],
    ['author', 0],
    ['steward', 1],
  ])('gives the %s viewer %i of 1 hidden listing', async (viewerType, expectedCount) => {
    const listing = await createOrgListing();

    await hideListing(listing);

    expect(await countPageListings(listing, viewerType)).toBe(expectedCount);
  });
});

describe('POST /listings/:id/hide', () => {
  it('sends the author one notice, with the title only, after a double tap', async () => {
    const listing = await createOrgListing({ title: 'Canned beans' });

    await Promise.all([hideListing(listing), hideListing(listing)]);

    const notifications = await listStoredNotifications(server, listing.owner);
    expect(notifications.filter(({ type }) => type === 'listing_hidden')).toEqual([
      {
        type: 'listing_hidden',
        path: `organizations/${listing.orgId}`,
        params: { title: 'Canned beans' },
      },
    ]);
  });

  it('refuses the author', async () => {
    const { id, owner } = await createOrgListing();

    expect((await owner.api.post(`/listings/${id}/hide`)).status).toBe(403);
  });

  it("refuses another organization's steward", async () => {
    const { id } = await createOrgListing();
    const { steward } = await createOrganization(server);

    expect((await steward.api.post(`/listings/${id}/hide`)).status).toBe(403);
  });

  it("refuses a member's personal listing", async () => {
    const { id, steward } = await createOrgListing({ orgId: null });

    expect((await steward.api.post(`/listings/${id}/hide`)).status).toBe(403);
  });
});

describe('POST /listings/:id/unhide', () => {
  it('restores the earlier status', async () => {
    const listing = await createOrgListing();
    await createAcceptedRequest(server, { listing });
    await hideListing(listing);

    const { body } = await listing.steward.api.post(`/listings/${listing.id}/unhide`);

    expect(body.status).toBe('in_progress');
  });

  it('returns 404 to the author', async () => {
    const listing = await createOrgListing();
    await hideListing(listing);

    expect((await listing.owner.api.post(`/listings/${listing.id}/unhide`)).status).toBe(404);
  });
});

describe('a listing whose author blocked the steward', () => {
  async function createBlockedListing() {
    const listing = await createOrgListing();
    await createBlock(listing.owner, listing.steward);
    return listing;
  }

  it("stays in the steward's list for the organization, without the author's name", async () => {
    const { id, orgId, steward } = await createBlockedListing();

    const { body } = await steward.api.get(`/organizations/${orgId}/listings`);

    expect(body.items).toMatchObject([
      { id, distanceM: null, owner: { username: null, displayName: null } },
    ]);
  });

  it('can be hidden by the steward', async () => {
    const listing = await createBlockedListing();

    expect((await hideListing(listing)).status).toBe('hidden');
  });

  it("stays out of the steward's feed", async () => {
    const { steward } = await createBlockedListing();

    expect((await steward.api.get('/listings')).body.items).toEqual([]);
  });
});
