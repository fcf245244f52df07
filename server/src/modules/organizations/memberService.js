import { DAY_MS } from '@stoopside/domain/durations';
import { MAX_BROWSE_RADIUS_M } from '@stoopside/domain/limits';
import { createPage } from '../../db/pagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { requireFound } from '../../errors.js';
import { createNotifications } from '../notifications/service.js';
import { assertOrgMember, assertSteward, lockOrganizationAsSteward } from './access.js';
import * as queries from './memberQueries.js';
import { selectOrganization } from './queries.js';

const MAX_CANDIDATE_COUNT = 20;
const NEW_MEMBER_LIMIT = { code: 'org_member_limit', max: 200, windowMs: DAY_MS };

export async function listOrgMembers(context, viewer, orgId, query) {
  const { role } = await assertOrgMember(context, viewer, orgId);
  // Otherwise a member could avoid removal by blocking the stewards.
  const includesUnavailable = role === 'steward';
  const rows = await queries.selectMembers(context.db, viewer, {
    ...query,
    orgId,
    includesUnavailable,
  });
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
      await createNotifications(transaction, {
        type: 'org_member_added',
        recipientIds: [profileId],
        actorId: viewer.id,
        path: `organizations/${orgId}`,
        params: { title: organization.name },
      });
    }
    return { ...summary, ...(await queries.selectMembership(db, orgId, profileId)) };
  });
}
