import { ApiError } from '../../errors.js';
import { lockProfilesShared } from '../profiles/locks.js';
import { selectMembership } from './memberQueries.js';
import { lockOrganization } from './queries.js';

/** Throws 403 unless the viewer belongs to the active organization. Resolves to `{ role }`. */
export async function assertOrgMember({ db }, viewer, orgId) {
  const membership = await selectMembership(db, orgId, viewer.id);
  if (!membership) {
    throw new ApiError(403, 'not_org_member');
  }
  return membership;
}

/** Makes the member's removal wait for this transaction. Call it before locking a listing. */
export async function lockMembership(transaction, profileId, orgId) {
  await lockProfilesShared(transaction, [profileId]);
  await lockOrganization(transaction.db, orgId);
}

export function assertSteward(isSteward) {
  if (!isSteward) {
    throw new ApiError(403, 'not_org_steward');
  }
}

/**
 * Resolves to the organization. The role is read after the organization's row is locked, so two
 * stewards cannot remove each other.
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
