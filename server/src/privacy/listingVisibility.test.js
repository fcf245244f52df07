// Every viewer against every kind of listing, on every route that can return a listing.
import { createListing } from '@stoopside/dev/testing/factories/listings';
import {
  createOrganization,
  createOrgMember,
} from '@stoopside/dev/testing/factories/organizations';
import {
  createActiveProfile,
  createPendingProfile,
} from '@stoopside/dev/testing/factories/profiles';
import { requireSuccess } from '@stoopside/dev/testing/factories/responses';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const TITLE = 'Folding wheelbarrow';
const server = setUpTestServer();

const CREATE_VIEWER_BY_ROLE = {
  visitor: () => ({ api: server.visitorApi }),
  pending: () => createPendingProfile(server),
  member: () => createActiveProfile(server),
  orgMember: (organization) => createOrgMember(server, organization),
  steward: (organization) => organization.steward,
};

const STEWARDS = ['steward'];
const ORG_MEMBERS = ['orgMember', ...STEWARDS];
const ACTIVE_MEMBERS = ['member', ...ORG_MEMBERS];
const SIGNED_IN = ['pending', ...ACTIVE_MEMBERS];
const EVERYONE = ['visitor', ...SIGNED_IN];

// Each of these names the roles that see a community, a members-only and a hidden listing.
const PUBLIC = { community: EVERYONE, membersOnly: [], hidden: [] };
const VISIBLE = { community: SIGNED_IN, membersOnly: ORG_MEMBERS, hidden: STEWARDS };
const BROWSABLE = { ...VISIBLE, hidden: [] };

async function notifyBySavedSearch(viewer) {
  await viewer.api.post('/saved-searches', { query: 'wheelbarrow' });
  await server.runQueuedJobs();
}

// `prepare` runs while the listing is still open to the whole community.
const READ_PATHS = {
  preview: { audiences: PUBLIC, getUrl: () => '/preview' },
  'link page': { audiences: PUBLIC, getUrl: ({ id }) => `/l/listings/${id}` },
  deck: { audiences: BROWSABLE, getUrl: () => '/deck' },
  feed: { audiences: BROWSABLE, getUrl: () => '/listings' },
  board: { audiences: BROWSABLE, getUrl: () => '/board' },
  search: { audiences: BROWSABLE, getUrl: () => '/search?q=wheelbarrow' },
  'profile listings': {
    audiences: BROWSABLE,
    getUrl: ({ ownerId }) => `/profiles/${ownerId}/listings`,
  },
  matches: {
    audiences: { ...BROWSABLE, community: ACTIVE_MEMBERS },
    getUrl: () => '/matches?kind=ask&title=wheelbarrow',
  },
  detail: { audiences: VISIBLE, getUrl: ({ id }) => `/listings/${id}` },
  'organization page': {
    audiences: VISIBLE,
    getUrl: ({ orgId }) => `/organizations/${orgId}/listings`,
  },
  Saved: {
    audiences: VISIBLE,
    getUrl: () => '/saves',
    prepare: (viewer, listing) => viewer.api.post('/saves', { listingId: listing.id }),
  },
  notifications: {
    audiences: { ...VISIBLE, community: ACTIVE_MEMBERS },
    getUrl: () => '/notifications',
    prepare: notifyBySavedSearch,
  },
};

async function restrictListing({ id, owner }, listingType, steward) {
  if (listingType === 'membersOnly') {
    await requireSuccess(owner.api.patch(`/listings/${id}`, { visibility: 'members_only' }));
  }
  if (listingType === 'hidden') {
    await requireSuccess(steward.api.post(`/listings/${id}/hide`));
  }
}

async function isListingReturned({ getUrl, prepare }, listingType, role) {
  const organization = await createOrganization(server);
  const owner = await createOrgMember(server, organization);
  const listing = await createListing(server, { owner, orgId: organization.id, title: TITLE });
  const viewer = await CREATE_VIEWER_BY_ROLE[role](organization);
  await prepare?.(viewer, listing);
  await restrictListing(listing, listingType, organization.steward);

  const { body } = await viewer.api.get(getUrl(listing));
  return JSON.stringify(body).includes(TITLE);
}

describe.each(Object.entries(READ_PATHS))('listing visibility: %s', (_, readPath) => {
  describe.each(Object.entries(readPath.audiences))('a %s listing', (listingType, audience) => {
    it.each(audience)('is returned to the role %s', async (role) => {
      expect(await isListingReturned(readPath, listingType, role)).toBe(true);
    });

    const otherRoles = EVERYONE.filter((role) => !audience.includes(role));
    it.each(otherRoles)('is not returned to the role %s', async (role) => {
      expect(await isListingReturned(readPath, listingType, role)).toBe(false);
    });
  });
});
