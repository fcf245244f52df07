import { createListing } from './listings.js';
import { createOrganization } from './organizations.js';

/** Resolves to a listing that the steward of a new organization posted on its behalf. */
export async function createStewardListing(server, fields) {
  const { id: orgId, steward } = await createOrganization(server);
  return createListing(server, { owner: steward, orgId, ...fields });
}

export const createMembersOnlyListing = (server) =>
  createStewardListing(server, { visibility: 'members_only' });
