import { runInTransaction } from '../../db/transaction.js';
import { notifyAttendees } from './attendeeService.js';

/** The import command has no sockets, so it leaves its notifications to the running server. */
export const NOTIFY_ATTENDEES_JOB = 'notify-event-attendees';

export const eventJobs = [
  {
    name: NOTIFY_ATTENDEES_JOB,
    handle: (context, data) =>
      runInTransaction(context, (transaction) => notifyAttendees(transaction, data)),
  },
];
