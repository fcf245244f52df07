import sql from 'sql-template-tag';

/** Expects the alias `notification`. */
export const HAS_RECIPIENT_DEVICE = sql`
  EXISTS (SELECT FROM device_tokens WHERE profile_id = notification.profile_id)`;

/**
 * WITH clauses that keep one notification per chat and record its push. They read a clause named
 * `message`, which has the columns of messages and `recipient_id`, and define `notification`.
 */
export const STORE_MESSAGE_NOTIFICATION = sql`
  notification AS (
    INSERT INTO notifications AS notification
      (profile_id, type, actor_id, path, message_id, message_count, created_at)
    SELECT recipient_id, 'message', sender_id, 'chats/' || chat_id, id, 1, created_at FROM message
    ON CONFLICT (profile_id, actor_id) WHERE message_id IS NOT NULL DO UPDATE SET
      message_id = excluded.message_id, created_at = excluded.created_at, read_at = NULL,
      message_count =
        CASE WHEN notification.read_at IS NULL THEN notification.message_count + 1 ELSE 1 END
    RETURNING id, profile_id, message_id, message_count, created_at
  ), outbox_row AS (
    INSERT INTO message_push_outbox (notification_id, message_id, created_at)
    SELECT id, message_id, created_at FROM notification WHERE ${HAS_RECIPIENT_DEVICE}
  )`;
