import { getOtherPartyId } from '@stoopside/domain/exchangeRequests';
import { runInTransaction } from '../../db/transaction.js';
import { notifyAboutRequest } from '../requests/events.js';
import * as queries from './queries.js';

/** A reminder whose pickup time passed while no worker ran is dropped. */
export function sendPickupReminders(context) {
  return runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const dueRequests = await queries.claimDuePickupReminders(transaction.db, now);
    for (const exchangeRequest of dueRequests.filter(({ pickupTime }) => pickupTime > now)) {
      for (const recipientId of [exchangeRequest.ownerId, exchangeRequest.requesterId]) {
        await notifyAboutRequest(transaction, exchangeRequest, {
          type: 'pickup_reminder',
          recipientIds: [recipientId],
          actorId: getOtherPartyId(exchangeRequest, recipientId),
        });
      }
    }
  });
}
