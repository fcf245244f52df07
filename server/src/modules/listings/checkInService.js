import { addDuration } from '@stoopside/domain/durations';
import { CHECK_IN_INTERVAL_MS } from '@stoopside/domain/listingRules';
import { runInTransaction } from '../../db/transaction.js';
import { createNotifications } from '../notifications/service.js';
import * as queries from './checkInQueries.js';

const BATCH_SIZE = 100;

async function sendCheckInBatch(transaction) {
  const now = transaction.clock.now();
  const cutoff = addDuration(now, -CHECK_IN_INTERVAL_MS);
  const listings = await queries.claimDueListings(transaction.db, {
    cutoff,
    now,
    limit: BATCH_SIZE,
  });
  for (const { id, ownerId, title } of listings) {
    await createNotifications(transaction, {
      type: 'listing_check_in',
      recipientIds: [ownerId],
      listingId: id,
      path: `profile?listingId=${id}`,
      params: { title },
    });
  }
  return listings.length;
}

export async function sendCheckIns(context) {
  let sentCount;
  do {
    sentCount = await runInTransaction(context, sendCheckInBatch);
  } while (sentCount === BATCH_SIZE);
}
