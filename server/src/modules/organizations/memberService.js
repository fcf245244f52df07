import { DAY_MS } from '@stoopside/domain/durations';
import { MAX_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import { createPage } from '../../db/pagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { cancelOrgEvents } from '../events/stewardService.js';
import { createNotifications } from '../notifications/service.js';
import { detachCommunityListings } from './listingQueries.js';
import * as queries from './memberQueries.js';
import { lockOrganization, selectOrganization } from './queries.js';
import { assertSteward, lockOrganizationAsSteward } from './stewardService.js';

const MAX_CANDIDATE_COUNT = 20;
const NEW_MEMBER_LIMIT = { code: 'org_member_limit', max: 200, windowMs: DAY_MS };

function notifyMember(transaction, organization, { type, profileId, actorId }) {
  return createNotifications(transaction, {
    type,
    recipientIds: [profileId],
    path: `organizations/${organization.id}`,
    params: { title: organization.name },
    actorId,
  });
}

/** Throws 403 unless the viewer belongs to the active organization. Resolves to `{ role }`. */
export async function assertOrgMember({ db }, viewer, orgId) {
  const membership = await queries.selectMembership(db, orgId, viewer.id);
  if (!membership) {
    throw new ApiError(403, 'not_org_member');
  }
  return membership;
}

export async function listOrgMembers(context, viewer, orgId, query) {
  const { role } = await assertOrgMember(context, viewer, orgId);
  // Otherwise a member could avoid removal by blocking the stewards.
  const includesHidden = role === 'steward';
  const rows = await queries.selectMembers(context.db, viewer, { ...query, orgId, includesHidden });
  return createPage(rows, query.limit, (member) => [member.role === 'member', member.joinOrder]);
}

export async function searchMemberCandidates({ db }, viewer, orgId, searchText) {
  const { role, lat, lng } = requireFound(await selectOrganization(db, viewer, orgId));
  assertSteward(role === 'steward');
  const rows = await queries.selectMemberCandidates(db, viewer, {
    orgId,
    area: { lat, lng, radiusM: MAX_BROWSE_RADIUS_M },
    searchText,
    username: searchText.toLowerCase().replace(/^@/, ''),
    limit: MAX_CANDIDATE_COUNT,
  });
  return { items: rows.map(({ summary }) => summary), nextCursor: null };
}

export function addOrgMember(context, viewer, { orgId, profileId }) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // The profile is locked before the organization, as in account deletion.
    const profile = await queries.lockActiveProfile(db, viewer, profileId);
    const organization = await lockOrganizationAsSteward(transaction, viewer, orgId);
    const { summary } = requireFound(profile);

    const membership = { orgId, profileId, role: 'member', now: clock.now() };
    if ((await queries.insertMembership(db, membership)) > 0) {
      await consumeRateLimit(transaction, NEW_MEMBER_LIMIT, viewer.id);
      const notification = { type: 'org_member_added', profileId, actorId: viewer.id };
      await notifyMember(transaction, organization, notification);
    }
    return { ...summary, ...(await queries.selectMembership(db, orgId, profileId)) };
  });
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

async function promoteToSteward(transaction, organization, profileId) {
  await queries.updateRole(transaction.db, { orgId: organization.id, profileId, role: 'steward' });
  await notifyMember(transaction, organization, { type: 'org_steward_assigned', profileId });
}

/** `organization` must be locked. It ends with at least one steward, or archived. */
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
