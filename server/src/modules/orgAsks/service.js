import { randomUUID } from 'node:crypto';
import { DEFAULT_PAGE_SIZE } from '@stoopside/domain/limits';
import { createPage } from '../../db/pagination.js';
import { ApiError, requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { assertSteward, lockOrganizationAsSteward } from '../organizations/access.js';
import { getBrowseArea } from '../profiles/browseArea.js';
import * as queries from './queries.js';
import { getWeekAt, getWeekOfDate } from './weeks.js';

// An organization's page shows all of its open asks from one request.
const MAX_OPEN_ASK_COUNT = DEFAULT_PAGE_SIZE;

async function assertNewAskAllowed({ db, clock }, { orgId, endsAt }) {
  if (endsAt <= clock.now()) {
    throw new ApiError(400, 'org_ask_week_over');
  }
  const openAsks = await queries.selectOpenAskWeeks(db, orgId, clock.now());
  if (openAsks.length > MAX_OPEN_ASK_COUNT) {
    throw new ApiError(409, 'org_ask_limit', { max: MAX_OPEN_ASK_COUNT });
  }
}

async function storeOrgAsk(transaction, viewer, input) {
  const now = transaction.clock.now();
  const { timeZone } = await lockOrganizationAsSteward(transaction, viewer, input.orgId);
  const week = input.weekOf ? getWeekOfDate(input.weekOf, timeZone) : getWeekAt(now, timeZone);
  const orgAsk = { ...input, ...week };
  if ((await queries.insertOrgAsk(transaction.db, orgAsk, now)) > 0) {
    await assertNewAskAllowed(transaction, orgAsk);
  }
}

export function createOrgAsk(context, viewer, input) {
  const orgAsk = { ...input, id: input.id ?? randomUUID() };

  return runIdempotentCreate(context, {
    selectOwnRow: ({ db, clock }) => queries.selectReplayedOrgAsk(db, viewer, orgAsk, clock.now()),
    insertRow: (transaction) => storeOrgAsk(transaction, viewer, orgAsk),
  });
}

export async function getOrgAsk({ db, clock }, viewer, orgAskId) {
  return requireFound(await queries.selectOrgAsk(db, viewer, orgAskId, clock.now()));
}

export async function listOrgAsks({ db, clock }, viewer, query) {
  const area = query.orgId ? null : getBrowseArea(viewer);
  const rows = await queries.selectOrgAsks(db, viewer, { ...query, area, now: clock.now() });
  return createPage(rows, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function listBoardOrgAsks(context, viewer, limit) {
  return (await listOrgAsks(context, viewer, { limit })).items;
}

/** Closes the ask now, and stops it from repeating. */
export async function endOrgAsk(context, viewer, orgAskId) {
  assertSteward((await getOrgAsk(context, viewer, orgAskId)).canManage);
  await queries.endOrgAsk(context.db, orgAskId, context.clock.now());
  return getOrgAsk(context, viewer, orgAskId);
}

export async function addOrgAskResponse(context, viewer, orgAskId) {
  if ((await getOrgAsk(context, viewer, orgAskId)).isPast) {
    throw new ApiError(409, 'org_ask_ended');
  }
  const now = context.clock.now();
  await queries.insertResponse(context.db, { orgAskId, profileId: viewer.id, now });
  return getOrgAsk(context, viewer, orgAskId);
}

export async function removeOrgAskResponse(context, viewer, orgAskId) {
  await queries.deleteResponse(context.db, orgAskId, viewer.id);
  return getOrgAsk(context, viewer, orgAskId);
}

export async function listOrgAskRespondents(context, viewer, orgAskId, query) {
  assertSteward((await getOrgAsk(context, viewer, orgAskId)).canManage);
  const rows = await queries.selectRespondents(context.db, viewer, orgAskId, query);
  return createPage(rows, query.limit, ({ respondedAt, id }) => [respondedAt, id]);
}
