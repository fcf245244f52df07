import { ApiError } from '../../errors.js';
import { selectMembership } from './memberQueries.js';
import { lockOrganization } from './queries.js';

export function assertSteward(isSteward) {
  if (!isSteward) {
    throw new ApiError(403, 'not_org_steward');
  }
}

/**
 * Every steward's write starts here. The role is read after the organization's row is locked, so two
 * stewards cannot remove each other. Resolves to the organization.
 */
export async function lockOrganizationAsSteward({ db }, viewer, orgId) {
  const organization = await lockOrganization(db, orgId);
  if (!organization?.isActive) {
    throw new ApiError(404, 'not_found');
  }
  const membership = await selectMembership(db, orgId, viewer.id);
  assertSteward(membership?.role === 'steward');
  return organization;
}
