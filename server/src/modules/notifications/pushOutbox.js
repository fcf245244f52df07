// The statement that stores a message also records its push in message_push_outbox. Each process
// turns the due rows into jobs, so a message needs no job of its own and a crash loses no push.
import { addDuration, SECOND_MS } from '@stoopside/domain/durations';
import { runInTransaction } from '../../db/transaction.js';
import { enqueuePushes } from './pushService.js';
import { deleteOutboxRows } from './queries.js';

// An open thread marks the message read within this time, and a read notification is not pushed.
const MESSAGE_PUSH_DELAY_MS = SECOND_MS;
const POLL_INTERVAL_MS = SECOND_MS;

export function flushPushOutbox(context, createdBefore) {
  return runInTransaction(context, async (transaction) => {
    const rows = await deleteOutboxRows(transaction.db, createdBefore);
    await enqueuePushes(
      transaction,
      rows.map(({ notificationId }) => notificationId),
      rows.map(({ messageId }) => messageId),
    );
  });
}

/** Returns the timer, for clearInterval. */
export function startPushOutboxPolling(context) {
  return setInterval(() => {
    const createdBefore = addDuration(context.clock.now(), -MESSAGE_PUSH_DELAY_MS);
    flushPushOutbox(context, createdBefore).catch((error) =>
      context.logger.warn({ err: error }, 'Cannot flush message_push_outbox'),
    );
  }, POLL_INTERVAL_MS);
}
