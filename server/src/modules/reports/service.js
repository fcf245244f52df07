import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { ApiError, requireFound } from '../../errors.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';
import { selectSnapshot } from './snapshotQueries.js';

const REPORT_LIMIT = { code: 'report_limit', max: 20, windowMs: DAY_MS };

async function notifyModerators(transaction, { id, reporterId }, authorId) {
  const moderators = await queries.selectModeratorsExcept(transaction.db, { reporterId, authorId });
  await createNotifications(transaction, {
    type: 'report_created',
    recipientIds: moderators.map((moderator) => moderator.id),
    path: `moderation/reports/${id}`,
  });
}

async function storeReport(transaction, report) {
  const { db, clock } = transaction;
  const snapshot = requireFound(await selectSnapshot(db, report.reporterId, report));
  if (snapshot.authorId === report.reporterId) {
    throw new ApiError(400, 'cannot_report_self');
  }
  const insertedCount = await queries.insertReport(db, report, snapshot, clock.now());
  if (insertedCount > 0) {
    await consumeRateLimit(transaction, REPORT_LIMIT, report.reporterId);
    await notifyModerators(transaction, report, snapshot.authorId);
  }
}

/** A replay, or a second report on a target while the first is open, returns the stored report. */
export function createReport(context, viewer, input) {
  const report = { ...input, id: input.id ?? randomUUID(), reporterId: viewer.id };

  return runIdempotentCreate(context, {
    selectOwnRow: ({ db }) => queries.selectMatchingReport(db, report),
    insertRow: (transaction) => storeReport(transaction, report),
  });
}
