// Role changes and removals. Each leaves the organization with a steward, or archived.
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { cancelOrgEvents } from '../events/stewardService.js';
import { createNotifications } from '../notifications/service.js';
import { lockProfilesShared } from '../profiles/locks.js';
import { lockOrganizationAsSteward } from './access.js';
import { detachCommunityListings } from './listingQueries.js';
import * as queries from './memberQueries.js';
import { lockOrganization } from './queries.js';

async function promoteToSteward(transaction, organization, profileId) {
  await queries.updateRole(transaction.db, { orgId: organization.id, profileId, role: 'steward' });
  if (organization.isActive) {
    await createNotifications(transaction, {
      type: 'org_steward_assigned',
      recipientIds: [profileId],
      path: `organizations/${organization.id}`,
      params: { title: organization.name },
    });
  }
}

export function setOrgMemberRole(context, viewer, { orgId, profileId, role }) {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const organization = await lockOrganizationAsSteward(transaction, viewer, orgId);
    const membership = requireFound(await queries.selectMembership(db, orgId, profileId));
    if (membership.role === role) {
      return;
    }
    if (role === 'steward') {
      await promoteToSteward(transaction, organization, profileId);
      return;
    }
    await queries.updateRole(db, { orgId, profileId, role });
    if (!(await queries.selectAnySteward(db, orgId))) {
      throw new ApiError(409, 'last_steward');
    }
  });
}

/** The caller holds the locks of the profile and of `organization`. */
async function endMembership(transaction, organization, profileId) {
  const { db, clock } = transaction;
  if ((await queries.deleteMembership(db, organization.id, profileId)) === 0) {
    return;
  }
  await detachCommunityListings(db, organization.id, profileId);
  if (await queries.selectAnySteward(db, organization.id)) {
    return;
  }
  const successor = await queries.selectSuccessor(db, organization.id);
  if (successor) {
    await promoteToSteward(transaction, organization, successor.id);
  } else {
    await queries.archiveOrganization(db, organization.id, clock.now());
    await cancelOrgEvents(transaction, organization.id);
  }
}

/** Any member may remove themselves; only a steward may remove another. */
export function removeOrgMember(context, viewer, { orgId, profileId }) {
  return runInTransaction(context, async (transaction) => {
    await lockProfilesShared(transaction, [profileId]);
    const organization =
      profileId === viewer.id
        ? requireFound(await lockOrganization(transaction.db, orgId))
        : await lockOrganizationAsSteward(transaction, viewer, orgId);
    await endMembership(transaction, organization, profileId);
  });
}

export async function leaveAllOrganizations(transaction, profileId) {
  for (const { orgId } of await queries.selectProfileMemberships(transaction.db, profileId)) {
    const organization = await lockOrganization(transaction.db, orgId);
    await endMembership(transaction, organization, profileId);
  }
}
