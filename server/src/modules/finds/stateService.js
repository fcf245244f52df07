import { DAY_MS } from '@stoopside/domain/durations';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';
import { emitFindEvent } from './rooms.js';

const GONE_REPORT_LIMIT = { code: 'gone_report_limit', max: 10, windowMs: DAY_MS };

async function lockFind({ db, clock }, viewer, findId) {
  return requireFound(await queries.lockFind(db, viewer, findId, clock.now()));
}

async function saveFindState(transaction, find) {
  await queries.updateFindState(transaction.db, find);
  emitFindEvent(transaction, 'find:update', find);
  return find;
}

async function recordGoneReport(transaction, viewer, find) {
  const { db, clock } = transaction;
  const report = { findId: find.id, reporterId: viewer.id, now: clock.now() };
  if ((await queries.insertGoneReport(db, report)) === 0) {
    throw new ApiError(409, 'find_already_reported');
  }
  await consumeRateLimit(transaction, GONE_REPORT_LIMIT, viewer.id);
  const poster = await queries.selectPoster(db, find.id);
  await createNotifications(transaction, {
    type: 'find_reported_gone',
    recipientIds: [poster.id],
    path: `finds/${find.id}`,
    params: { title: find.title },
  });
}

/** The poster marks a find gone directly; any other member does so with a recorded report. */
export function markFindGone(context, viewer, findId) {
  return runInTransaction(context, async (transaction) => {
    const find = await lockFind(transaction, viewer, findId);
    if (find.goneAt) {
      return find;
    }
    if (!find.isMine) {
      await recordGoneReport(transaction, viewer, find);
    }
    return saveFindState(transaction, {
      ...find,
      goneAt: context.clock.now(),
      isReportedGone: !find.isMine,
    });
  });
}

export function restoreFind(context, viewer, findId) {
  return runInTransaction(context, async (transaction) => {
    const find = await lockFind(transaction, viewer, findId);
    if (!find.isMine) {
      throw new ApiError(403, 'forbidden');
    }
    return saveFindState(transaction, { ...find, goneAt: null, isReportedGone: false });
  });
}

/** Records "Still there". It does not extend the find's lifetime. */
export function confirmFind(context, viewer, findId) {
  return runInTransaction(context, async (transaction) => {
    const find = await lockFind(transaction, viewer, findId);
    if (find.goneAt) {
      throw new ApiError(409, 'find_gone');
    }
    return saveFindState(transaction, { ...find, confirmedAt: context.clock.now() });
  });
}
