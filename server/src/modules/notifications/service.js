import { emitToProfiles } from '../../realtime/events.js';
import * as queries from './queries.js';

/** `notification` is `{ type, recipientIds, path, params?, actorId?, listingId? }`. */
export async function createNotifications(transaction, notification) {
  const rows = await queries.insertNotifications(
    transaction.db,
    notification,
    transaction.clock.now(),
  );
  const { type, path } = notification;
  emitToProfiles(
    transaction,
    rows.map(({ profileId }) => profileId),
    'notification:new',
    { type, path },
  );
}

export async function markNotificationsReadByPath({ db, clock }, profileId, path) {
  await queries.markPathRead(db, { profileId, path, now: clock.now() });
}
