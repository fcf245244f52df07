import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import * as queries from './cleanupQueries.js';

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

export async function deleteExpiredRows({ db, clock }) {
  await queries.deleteExpiredSignInCodes(db, clock.now());
  await queries.deleteExpiredRateLimits(db, clock.now());
}

export function deleteOldNotifications(context) {
  const createdBefore = addDuration(context.clock.now(), -NOTIFICATION_LIFETIME_MS);
  return runInTransaction(context, async (transaction) => {
    await disableStatementTimeout(transaction);
    await queries.deleteNotifications(transaction.db, createdBefore);
  });
}
