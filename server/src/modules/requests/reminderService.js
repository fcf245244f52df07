import { runInTransaction } from '../../db/transaction.js';
import { notifyAboutRequest } from './events.js';
import { claimDueLoanReminders } from './queries.js';

/** A reminder whose return date passed while no worker ran is dropped. */
export function sendLoanReminders(context) {
  return runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const loans = await claimDueLoanReminders(transaction.db, now);
    for (const loan of loans.filter(({ returnDueAt }) => returnDueAt > now)) {
      await notifyAboutRequest(transaction, loan, {
        type: 'loan_reminder',
        recipientIds: [loan.requesterId],
        actorId: loan.ownerId,
      });
    }
  });
}
