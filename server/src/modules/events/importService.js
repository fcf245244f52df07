import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { upsertImportedEvents } from './importQueries.js';
import { NOTIFY_ATTENDEES_JOB } from './jobs.js';

/** Creates or updates `events` by their `importKey` in one transaction, and resolves to the counts. */
export function importEvents(context, events) {
  return runInTransaction(context, async (transaction) => {
    await disableStatementTimeout(transaction);
    const rows = await upsertImportedEvents(transaction.db, events, context.clock.now());

    for (const { id, title, isCancelled } of rows.filter(
      ({ needsNotification }) => needsNotification,
    )) {
      const type = isCancelled ? 'event_cancelled' : 'event_changed';
      await enqueueJob(transaction, NOTIFY_ATTENDEES_JOB, { type, event: { id, title } });
    }

    const createdCount = rows.filter(({ isNew }) => isNew).length;
    return {
      createdCount,
      updatedCount: rows.length - createdCount,
      unchangedCount: events.length - rows.length,
    };
  });
}
