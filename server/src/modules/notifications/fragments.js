import sql, { raw } from 'sql-template-tag';

/** The RETURNING list of an INSERT into `notifications AS notification`. */
export const STORED_NOTIFICATION_COLUMNS = sql`
  notification.id, notification.profile_id AS "profileId",
  EXISTS (SELECT FROM device_tokens WHERE profile_id = notification.profile_id) AS "hasDevice"`;

/**
 * An INSERT for a WITH clause, which keeps one notification per chat. `messageTable` has the columns
 * of messages and `recipient_id`. Pass the returned row to publishMessageNotification.
 */
export function upsertMessageNotification(messageTable) {
  return sql`
    INSERT INTO notifications AS notification
      (profile_id, type, actor_id, path, message_id, message_count, created_at)
    SELECT recipient_id, 'message', sender_id, 'chats/' || chat_id, id, 1, created_at
    FROM ${raw(messageTable)}
    ON CONFLICT (profile_id, actor_id) WHERE message_id IS NOT NULL DO UPDATE SET
      message_id = excluded.message_id, created_at = excluded.created_at, read_at = NULL,
      message_count =
        CASE WHEN notification.read_at IS NULL THEN notification.message_count + 1 ELSE 1 END
    RETURNING ${STORED_NOTIFICATION_COLUMNS}, path, message_id AS "messageId",
      message_count AS "messageCount"`;
}
