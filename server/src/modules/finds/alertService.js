import { runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './queries.js';

export const FIND_ALERTS_JOB = 'send-find-alerts';

export function enqueueFindAlerts(transaction, findId) {
  return enqueueJob(transaction, FIND_ALERTS_JOB, { findId });
}

/** Notifies each member whose home is within their own alert radius. A retry sends nothing twice. */
export function sendFindAlerts(context, { findId }) {
  return runInTransaction(context, async (transaction) => {
    const find = await queries.markFindAlerted(transaction.db, findId, context.clock.now());
    if (!find) {
      return;
    }
    const recipients = await queries.selectAlertRecipients(transaction.db, find);
    await createNotifications(transaction, {
      type: 'find_alert',
      recipientIds: recipients.map(({ id }) => id),
      path: `finds/${find.id}`,
      params: { title: find.title },
    });
  });
}
