import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { isListingVisibleTo, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';
import { HAS_RECIPIENT_DEVICE } from './fragments.js';

const NOTIFICATIONS_WITH_SOURCES = sql`
  notifications notification
  LEFT JOIN profiles actor ON actor.id = notification.actor_id
  LEFT JOIN messages message ON message.id = notification.message_id AND message.removed_at IS NULL`;

/** What formatNotification reads. */
const TEXT_SOURCE_COLUMNS = sql`
  notification.type, notification.path, notification.params,
  CASE WHEN actor.id IS NOT NULL THEN ${selectProfileSummary('actor')} END AS actor,
  message.body AS "messageBody", notification.message_count AS "messageCount"`;

function isListingIdVisibleTo(listingId, viewerId) {
  return sql`(${listingId}::uuid IS NULL OR (
    SELECT ${isListingVisibleTo(viewerId)} FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${listingId}))`;
}

/** Applied on every read, because a block, a removal or a suspension can follow the notification. */
function isNotificationVisibleTo(viewerId) {
  return sql`(notification.profile_id = ${viewerId}
    AND (actor.id IS NULL OR ${isProfileVisibleTo('actor', viewerId)})
    AND (notification.message_id IS NULL OR message.id IS NOT NULL)
    AND ${isListingIdVisibleTo(sql`notification.listing_id`, viewerId)})`;
}

export function insertNotifications(db, notification, now) {
  const { type, recipientIds, actorId, listingId, path, params = {} } = notification;
  return db.queryRows(sql`
    INSERT INTO notifications AS notification
      (profile_id, type, actor_id, listing_id, path, params, created_at)
    SELECT recipient.id, ${type}, ${actorId}, ${listingId}, ${path}, ${params}, ${now}
    FROM profiles recipient
    WHERE recipient.id = ANY(${recipientIds}::uuid[])
      AND ${isProfileVisibleTo('recipient', actorId)}
      AND ${isListingIdVisibleTo(listingId, sql`recipient.id`)}
    RETURNING id, profile_id AS "profileId", ${HAS_RECIPIENT_DEVICE} AS "hasDevice"`);
}

export function selectNotifications(db, viewerId, { cursor, limit }) {
  return db.queryPageRows(sql`
    SELECT notification.id, notification.read_at AS "readAt",
      notification.created_at AS "createdAt", ${TEXT_SOURCE_COLUMNS}
    FROM ${NOTIFICATIONS_WITH_SOURCES}
    WHERE ${isNotificationVisibleTo(viewerId)}
      AND ${isOlderThanCursor('notification.created_at', 'notification.id', cursor)}
    ORDER BY notification.created_at DESC, notification.id DESC
    LIMIT ${limit + 1}`);
}

export function selectUnreadCount(db, viewerId, maxCount) {
  return db.queryRow(sql`
    SELECT count(*)::integer AS count FROM (
      SELECT FROM ${NOTIFICATIONS_WITH_SOURCES}
      WHERE ${isNotificationVisibleTo(viewerId)} AND notification.read_at IS NULL
      LIMIT ${maxCount}
    ) unread`);
}

/** One row for each device that should still receive one of the notifications. */
export function selectPushTargets(db, { notificationIds, messageIds, tokens }) {
  return db.queryRows(sql`
    SELECT device.token, device.platform, recipient.locale,
      recipient.muted_categories AS "mutedCategories", ${TEXT_SOURCE_COLUMNS}
    FROM ${NOTIFICATIONS_WITH_SOURCES}
    JOIN profiles recipient ON recipient.id = notification.profile_id
    JOIN device_tokens device ON device.profile_id = recipient.id
    WHERE notification.id = ANY(${notificationIds}::uuid[]) AND notification.read_at IS NULL
      AND (${messageIds}::uuid[] IS NULL OR notification.message_id = ANY(${messageIds}::uuid[]))
      AND (${tokens}::text[] IS NULL OR device.token = ANY(${tokens}::text[]))
      AND recipient.suspended_at IS NULL AND ${isNotificationVisibleTo(sql`recipient.id`)}`);
}

export function deleteOutboxRows(db, createdBefore) {
  return db.queryRows(sql`
    DELETE FROM message_push_outbox WHERE created_at < ${createdBefore}
    RETURNING notification_id AS "notificationId", message_id AS "messageId"`);
}

export function markAllRead(db, { profileId, now }) {
  return db.execute(sql`
    UPDATE notifications SET read_at = ${now} WHERE profile_id = ${profileId} AND read_at IS NULL`);
}

export function markPathRead(db, { profileId, path, now }) {
  return db.execute(sql`
    UPDATE notifications SET read_at = ${now}
    WHERE profile_id = ${profileId} AND path = ${path} AND read_at IS NULL`);
}

export function deleteNotificationsByPath(db, path) {
  return db.execute(sql`DELETE FROM notifications WHERE path = ${path}`);
}

export function deleteNotificationsBefore(db, time) {
  return db.execute(sql`DELETE FROM notifications WHERE created_at < ${time}`);
}

/** The lock makes a concurrent sign-out either wait and then remove the row, or prevent the insert. */
export function upsertDeviceToken(db, authTokenId, { token, platform }) {
  return db.execute(sql`
    INSERT INTO device_tokens (token, platform, profile_id, auth_token_id)
    SELECT ${token}, ${platform}, profile_id, id FROM auth_tokens WHERE id = ${authTokenId}
    FOR KEY SHARE
    ON CONFLICT (token) DO UPDATE SET platform = excluded.platform,
      profile_id = excluded.profile_id, auth_token_id = excluded.auth_token_id`);
}

export function deleteDeviceTokens(db, tokens) {
  return db.execute(sql`DELETE FROM device_tokens WHERE token = ANY(${tokens}::text[])`);
}
