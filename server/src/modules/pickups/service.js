import { getReminderTime, PICKUP_REMINDER_LEAD_MS } from '@stoopside/domain/exchangeRequests';
import { isEqual } from 'date-fns/isEqual';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { publishRequestEvent } from '../requests/events.js';
import { assertRequestStatus, consumeRequestLimit, parseUpcomingTime } from '../requests/guards.js';
import { lockExchangeRequest } from '../requests/locks.js';
import { getExchangeRequest } from '../requests/service.js';
import * as queries from './queries.js';

/** Replaces any earlier proposal, confirmed or not. Repeating the stored one has no effect. */
export function proposePickup(context, viewer, requestId, { times, spot }) {
  return runInTransaction(context, async (transaction) => {
    const { exchangeRequest } = await lockExchangeRequest(transaction, viewer, requestId);
    assertRequestStatus(exchangeRequest, 'accepted');

    const changedCount = await queries.upsertPickup(transaction.db, {
      requestId,
      proposerId: viewer.id,
      times: times.map((time) => parseUpcomingTime(time, context.clock.now())),
      spot,
    });
    if (changedCount > 0) {
      await consumeRequestLimit(transaction, viewer, exchangeRequest);
      await publishRequestEvent(transaction, exchangeRequest, {
        kind: 'pickup_proposed',
        actorId: viewer.id,
      });
    }
    return getExchangeRequest(transaction, viewer, requestId);
  });
}

function assertConfirmable(pickup, viewer, { version, time }) {
  const hasOtherConfirmedTime = pickup.confirmedTime && !isEqual(pickup.confirmedTime, time);
  if (version !== pickup.version || hasOtherConfirmedTime) {
    throw new ApiError(409, 'stale_pickup');
  }
  if (pickup.proposerId === viewer.id) {
    throw new ApiError(403, 'own_pickup_proposal');
  }
  if (!pickup.times.some((proposedTime) => isEqual(proposedTime, time))) {
    throw new ApiError(400, 'unknown_pickup_time');
  }
}

export function confirmPickup(context, viewer, requestId, input) {
  return runInTransaction(context, async (transaction) => {
    const { exchangeRequest } = await lockExchangeRequest(transaction, viewer, requestId);
    assertRequestStatus(exchangeRequest, 'accepted');
    const pickup = requireFound(await queries.selectPickup(transaction.db, requestId));
    assertConfirmable(pickup, viewer, input);

    if (!pickup.confirmedTime) {
      const now = context.clock.now();
      const time = parseUpcomingTime(input.time, now);
      const remindAt = getReminderTime(time, PICKUP_REMINDER_LEAD_MS, now);
      await queries.markConfirmed(transaction.db, requestId, { time, remindAt });
      await publishRequestEvent(transaction, exchangeRequest, {
        kind: 'pickup_confirmed',
        actorId: viewer.id,
      });
    }
    return getExchangeRequest(transaction, viewer, requestId);
  });
}
