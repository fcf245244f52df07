import { DAY_MS } from '@stoopside/domain/durations';
import {
  createOrganization,
  createOrgAsk,
  createOrgAskResponse,
} from '../testing/factories/organizations.js';
import { offsetFromHome } from '../testing/factories/profiles.js';
import { requireSuccess } from '../testing/factories/responses.js';
import { seedListing } from './listings.js';
import ORGANIZATIONS from './organizations.json' with { type: 'json' };
import { uploadSamplePhoto } from './samplePhotos.js';
import { setClockToPast } from './time.js';

async function seedOrgListings(server, members, organization, listingsByKey) {
  const listings = {};
  for (const [key, { owner, isHidden, ...fields }] of Object.entries(listingsByKey)) {
    listings[key] = await seedListing(server, {
      ...fields,
      owner: members[owner],
      orgId: organization.id,
    });
    if (isHidden) {
      await requireSuccess(organization.steward.api.post(`/listings/${listings[key].id}/hide`));
    }
  }
  return listings;
}

async function seedOrgAsks(server, members, organization, asks) {
  server.clock.reset();
  for (const { going, ...fields } of asks) {
    const orgAsk = await createOrgAsk(server, { ...fields, organization });
    for (const key of going) {
      await createOrgAskResponse(orgAsk, members[key]);
    }
  }
}

async function seedOrganization(server, members, { logo, offset, asks, listings, ...fields }) {
  setClockToPast(server, 45 * DAY_MS);
  const steward = members[fields.steward];
  const organization = await createOrganization(server, {
    ...fields,
    ...offsetFromHome(offset),
    steward,
    members: fields.members.map((key) => members[key]),
    logoUrl: logo && (await uploadSamplePhoto(steward, ...logo.split(' '))),
  });
  await seedOrgAsks(server, members, organization, asks);
  return {
    ...organization,
    listings: await seedOrgListings(server, members, organization, listings),
  };
}

export async function seedOrganizations(server, { members }) {
  const organizations = {};
  for (const [key, fields] of Object.entries(ORGANIZATIONS)) {
    organizations[key] = await seedOrganization(server, members, fields);
  }
  return organizations;
}
