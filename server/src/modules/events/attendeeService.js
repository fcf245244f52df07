import { createPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/service.js';
import { assertSteward } from '../organizations/access.js';
import * as queries from './attendeeQueries.js';
import { assertEventOpen } from './rules.js';
import { getEvent } from './service.js';

export function addAttendee(context, viewer, eventId) {
  return runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await queries.lockEventAgainstChanges(db, eventId);
    assertEventOpen(await getEvent(transaction, viewer, eventId));
    await queries.insertAttendee(db, { eventId, profileId: viewer.id, now: clock.now() });
    return getEvent(transaction, viewer, eventId);
  });
}

export async function removeAttendee(context, viewer, eventId) {
  await queries.deleteAttendee(context.db, eventId, viewer.id);
  return getEvent(context, viewer, eventId);
}

export async function listAttendees(context, viewer, eventId, query) {
  assertSteward((await getEvent(context, viewer, eventId)).canManage);
  const rows = await queries.selectAttendees(context.db, viewer, eventId, query);
  return createPage(rows, query.limit, ({ respondedAt, id }) => [respondedAt, id]);
}

/**
 * Sends `type` ('event_changed' or 'event_cancelled') to every attendee but `editorId`.
 * It has no actor, so it also reaches an attendee who blocked the steward.
 */
export async function notifyAttendees(transaction, { type, event, editorId }) {
  const attendees = await queries.selectAttendeeIds(transaction.db, event.id);
  await createNotifications(transaction, {
    type,
    recipientIds: attendees.map(({ id }) => id).filter((id) => id !== editorId),
    path: `events/${event.id}`,
    params: { title: event.title },
  });
}
