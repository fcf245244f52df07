import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { FIND_LIFETIME_MS, isFindLive } from '@stoopside/domain/finds';
import { min as getEarliestDate } from 'date-fns/min';
import { createDistancePage } from '../../db/distancePagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { enqueueFindMatching } from '../matches/enqueueMatching.js';
import { assertOwnUploads } from '../media/service.js';
import { getQueryArea, getStraightLineDirections } from '../places/geography.js';
import { enqueueFindAlerts } from './alertService.js';
import * as queries from './queries.js';
import { emitFindEvent } from './rooms.js';

const FIND_LIMIT = { code: 'find_limit', max: 20, windowMs: DAY_MS };

/** A replay of the same `input.id` returns the stored find and has no other effect. */
export function createFind(context, viewer, input) {
  const now = context.clock.now();
  const spottedAt = getEarliestDate([input.spottedAt ?? now, now]);
  const newFind = {
    ...input,
    id: input.id ?? randomUUID(),
    posterId: viewer.id,
    spottedAt,
    expiresAt: addDuration(spottedAt, FIND_LIFETIME_MS),
  };

  return runInTransaction(context, async (transaction) => {
    const isLive = isFindLive(newFind, now);
    const insertedCount = isLive ? await queries.insertFind(transaction.db, newFind, now) : 0;
    const find = await queries.selectOwnFind(transaction.db, viewer, newFind.id);
    if (!find) {
      throw isLive ? new ApiError(409, 'id_conflict') : new ApiError(400, 'find_expired');
    }
    if (insertedCount > 0) {
      await assertOwnUploads(transaction, viewer, input.photoUrls);
      await consumeRateLimit(transaction, FIND_LIMIT, viewer.id);
      await enqueueFindAlerts(transaction, find.id);
      await enqueueFindMatching(transaction, find.id);
      emitFindEvent(transaction, 'find:new', find);
    }
    return find;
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
