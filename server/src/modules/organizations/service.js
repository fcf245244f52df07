import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { getPrivacyCellCenter } from '@stoopside/domain/geo';
import { createDistancePage } from '../../db/distancePagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { assertOwnUploads } from '../media/service.js';
import { moveOrgAsksToTimeZone } from '../orgAsks/scheduleService.js';
import { getWeekAt } from '../orgAsks/weeks.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import { lockOrganizationAsSteward } from './access.js';
import { insertMembership } from './memberQueries.js';
import * as queries from './queries.js';

const ORGANIZATION_LIMIT = { code: 'organization_limit', max: 20, windowMs: DAY_MS };

function addCurrentWeek(organization, now) {
  return { ...organization, currentWeekOf: getWeekAt(now, organization.timeZone).weekOf };
}

async function storeOrganization(transaction, viewer, input) {
  const { db, clock } = transaction;
  const now = clock.now();
  const { lat, lng } =
    input.lat === undefined ? getPrivacyCellCenter(getBrowseArea(viewer)) : input;

  const insertedCount = await queries.insertOrganization(db, { ...input, lat, lng }, now);
  if (insertedCount > 0) {
    await assertOwnUploads(transaction, viewer, input.logoUrl ? [input.logoUrl] : []);
    await consumeRateLimit(transaction, ORGANIZATION_LIMIT, viewer.id);
    await insertMembership(db, { orgId: input.id, profileId: viewer.id, role: 'steward', now });
  }
}

export async function createOrganization(context, viewer, input) {
  const id = input.id ?? randomUUID();

  const organization = await runIdempotentCreate(context, {
    selectOwnRow: ({ db }) => queries.selectOwnOrganization(db, viewer, id),
    insertRow: (transaction) => storeOrganization(transaction, viewer, { ...input, id }),
  });
  return addCurrentWeek(organization, context.clock.now());
}

export function updateOrganization(context, viewer, orgId, changes) {
  return runInTransaction(context, async (transaction) => {
    const organization = await lockOrganizationAsSteward(transaction, viewer, orgId);
    // The current logo may be another steward's upload.
    if (changes.logoUrl && changes.logoUrl !== organization.logoUrl) {
      await assertOwnUploads(transaction, viewer, [changes.logoUrl]);
    }
    if (changes.timeZone && changes.timeZone !== organization.timeZone) {
      await moveOrgAsksToTimeZone(transaction, orgId, changes.timeZone);
    }
    await queries.updateOrganization(transaction.db, { ...organization, ...changes });
    return getOrganization(transaction, viewer, orgId);
  });
}

export async function getOrganization({ db, clock }, viewer, orgId) {
  const organization = requireFound(await queries.selectOrganization(db, viewer, orgId));
  return addCurrentWeek(organization, clock.now());
}

export async function listNearbyOrganizations({ db }, viewer, query) {
  const rows = await queries.selectNearbyOrganizations(db, viewer, getBrowseArea(viewer), query);
  return createDistancePage(rows, query.limit);
}

export async function listBoardOrganizations(context, viewer, limit) {
  return (await listNearbyOrganizations(context, viewer, { limit })).items;
}

export async function listOwnOrganizations({ db }, viewer) {
  return { items: await queries.selectOwnOrganizations(db, viewer), nextCursor: null };
}
