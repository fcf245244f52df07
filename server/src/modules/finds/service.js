import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { FIND_LIFETIME_MS, isFindLive } from '@stoopside/domain/finds';
import { min as getEarliestDate } from 'date-fns/min';
import { createDistancePage } from '../../db/distancePagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { ApiError, requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { enqueueFindMatching } from '../matches/enqueueMatching.js';
import { assertOwnUploads } from '../media/service.js';
import { getQueryArea, getStraightLineDirections } from '../places/geography.js';
import { enqueueFindAlerts } from './alertService.js';
import * as queries from './queries.js';
import { emitFindEvent } from './rooms.js';

const FIND_LIMIT = { code: 'find_limit', max: 20, windowMs: DAY_MS };

async function storeFind(transaction, viewer, input) {
  const { db, clock } = transaction;
  const now = clock.now();
  const spottedAt = getEarliestDate([input.spottedAt ?? now, now]);
  const expiresAt = addDuration(spottedAt, FIND_LIFETIME_MS);
  const find = { ...input, posterId: viewer.id, spottedAt, expiresAt };
  if (!isFindLive(find, now)) {
    throw new ApiError(400, 'find_expired');
  }

  const insertedCount = await queries.insertFind(db, find, now);
  if (insertedCount > 0) {
    await assertOwnUploads(transaction, viewer, find.photoUrls);
    await consumeRateLimit(transaction, FIND_LIMIT, viewer.id);
    await enqueueFindAlerts(transaction, find.id);
    await enqueueFindMatching(transaction, find.id);
    emitFindEvent(transaction, 'find:new', await queries.selectOwnFind(db, viewer, find.id));
  }
}

export function createFind(context, viewer, input) {
  const id = input.id ?? randomUUID();

  return runIdempotentCreate(context, {
    selectOwnRow: ({ db }) => queries.selectOwnFind(db, viewer, id),
    insertRow: (transaction) => storeFind(transaction, viewer, { ...input, id }),
  });
}

export async function getFind({ db, clock }, viewer, findId) {
  return requireFound(await queries.selectFind(db, viewer, findId, clock.now()));
}

export async function getFindDirections(context, viewer, findId, origin) {
  return getStraightLineDirections(origin, await getFind(context, viewer, findId));
}

export async function listNearbyFinds({ db, clock }, viewer, query) {
  const area = getQueryArea(viewer, query);
  const rows = await queries.selectNearbyFinds(db, viewer, area, { ...query, now: clock.now() });
  return createDistancePage(rows, query.limit);
}

export async function listBoardFinds(context, viewer, limit) {
  const { items } = await listNearbyFinds(context, viewer, { limit });
  return items;
}
