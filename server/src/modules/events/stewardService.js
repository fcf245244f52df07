import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { runIdempotentCreate } from '../../idempotentCreate.js';
import { assertOwnUploads } from '../media/service.js';
import { assertSteward, lockOrganizationAsSteward } from '../organizations/access.js';
import { notifyAttendees } from './attendeeService.js';
import * as queries from './queries.js';
import { assertEndsInFuture, assertEventOpen, resolveEventTimes } from './rules.js';
import { addWallClockTimes, getEvent } from './service.js';

const EVENT_LIMIT = { code: 'event_limit', max: 100, windowMs: DAY_MS };

async function storeEvent(transaction, viewer, input) {
  const now = transaction.clock.now();
  const { timeZone, lat, lng } = await lockOrganizationAsSteward(transaction, viewer, input.orgId);
  const fields = { timeZone, lat, lng, ...input, hostId: viewer.id };
  const times = resolveEventTimes(fields);
  if ((await queries.insertEvent(transaction.db, { ...fields, ...times }, now)) > 0) {
    assertEndsInFuture(times, now);
    await assertOwnUploads(transaction, viewer, input.flyerUrl ? [input.flyerUrl] : []);
    await consumeRateLimit(transaction, EVENT_LIMIT, viewer.id);
  }
}

export async function createEvent(context, viewer, input) {
  const id = input.id ?? randomUUID();

  const event = await runIdempotentCreate(context, {
    selectOwnRow: ({ db, clock }) => queries.selectHostedEvent(db, viewer, id, clock.now()),
    insertRow: (transaction) => storeEvent(transaction, viewer, { ...input, id }),
  });
  return addWallClockTimes(event);
}

/** Resolves to the event as it is once its organization is locked. */
async function lockEventAsSteward(transaction, viewer, eventId) {
  const { canManage, orgId } = await getEvent(transaction, viewer, eventId);
  assertSteward(canManage);
  await lockOrganizationAsSteward(transaction, viewer, orgId);
  return getEvent(transaction, viewer, eventId);
}

export function updateEvent(context, viewer, eventId, changes) {
  return runInTransaction(context, async (transaction) => {
    const storedEvent = await lockEventAsSteward(transaction, viewer, eventId);
    assertEventOpen(storedEvent);
    // The current flyer may be another steward's upload.
    if (changes.flyerUrl && changes.flyerUrl !== storedEvent.flyerUrl) {
      await assertOwnUploads(transaction, viewer, [changes.flyerUrl]);
    }
    const times = resolveEventTimes({
      startsAt: changes.startsAt ?? storedEvent.startsAt.toISOString(),
      endsAt: changes.endsAt ?? storedEvent.endsAt.toISOString(),
      timeZone: changes.timeZone ?? storedEvent.timeZone,
    });
    assertEndsInFuture(times, context.clock.now());

    const event = { ...storedEvent, ...changes, ...times };
    if ((await queries.updateEvent(transaction.db, event)) > 0) {
      await notifyAttendees(transaction, { type: 'event_changed', event, editorId: viewer.id });
    }
    return getEvent(transaction, viewer, eventId);
  });
}

export function cancelEvent(context, viewer, eventId) {
  return runInTransaction(context, async (transaction) => {
    const event = await lockEventAsSteward(transaction, viewer, eventId);
    if (event.isCancelled) {
      return event;
    }
    assertEventOpen(event);
    await queries.cancelEvent(transaction.db, eventId, context.clock.now());
    await notifyAttendees(transaction, { type: 'event_cancelled', event, editorId: viewer.id });
    return { ...event, isCancelled: true };
  });
}

/** Cancels the events of an archived organization that have not ended. */
export async function cancelOrgEvents(transaction, orgId) {
  const events = await queries.cancelOrgEvents(transaction.db, orgId, transaction.clock.now());
  for (const event of events) {
    await notifyAttendees(transaction, { type: 'event_cancelled', event });
  }
}
