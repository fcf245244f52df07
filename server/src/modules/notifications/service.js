import { addDuration, DAY_MS } from '@stoopside/domain/durations';
import { createPage } from '../../db/pagination.js';
import { disableStatementTimeout, runInTransaction } from '../../db/transaction.js';
import { emitToProfiles } from '../../realtime/events.js';
import { formatNotification } from './formatNotification.js';
import { enqueuePushes } from './pushService.js';
import * as queries from './queries.js';

const MAX_UNREAD_COUNT = 99;
const RETENTION_MS = 90 * DAY_MS;

/**
 * `notification` is `{ type, recipientIds, path, params?, actorId?, listingId? }`. Skips each
 * recipient who is suspended, deleted, blocked from `actorId` or not allowed to see `listingId`.
 */
export async function createNotifications(transaction, notification) {
  const { db, clock } = transaction;
  const { type, path } = notification;
  const rows = await queries.insertNotifications(db, notification, clock.now());
  const profileIds = rows.map(({ profileId }) => profileId);
  emitToProfiles(transaction, profileIds, 'notification:new', { type, path });
  const pushableIds = rows.filter(({ hasDevice }) => hasDevice).map(({ id }) => id);
  await enqueuePushes(transaction, pushableIds);
}

export async function listNotifications({ db }, viewer, query) {
  const rows = await queries.selectNotifications(db, viewer.id, query);
  const notifications = rows.map((row) =>
    Object.assign(row, formatNotification(row, viewer.locale)),
  );
  return createPage(notifications, query.limit, ({ createdAt, id }) => [createdAt, id]);
}

export function countUnreadNotifications({ db }, viewer) {
  return queries.selectUnreadCount(db, viewer.id, MAX_UNREAD_COUNT);
}

export async function markAllNotificationsRead({ db, clock }, profileId) {
  await queries.markAllRead(db, { profileId, now: clock.now() });
}

export async function markNotificationsReadByPath({ db, clock }, profileId, path) {
  await queries.markPathRead(db, { profileId, path, now: clock.now() });
}

/** Deletes them for every member. */
export async function deleteNotificationsByPath({ db }, path) {
  await queries.deleteNotificationsByPath(db, path);
}

export function deleteExpiredNotifications(context) {
  return runInTransaction(context, async (transaction) => {
    await disableStatementTimeout(transaction);
    await queries.deleteNotificationsBefore(
      transaction.db,
      addDuration(context.clock.now(), -RETENTION_MS),
    );
  });
}

/** A device token belongs to the last account that registered it, until that session ends. */
export async function registerDeviceToken({ db }, viewer, deviceToken) {
  await queries.upsertDeviceToken(db, viewer.authTokenId, deviceToken);
  return deviceToken;
}
