import sql from 'sql-template-tag';
import {
  IS_CHAT_UNREAD,
  isChatVisibleTo,
  joinChatRead,
  joinOtherMember,
} from '../chats/fragments.js';

const RECIPIENT_ID = sql`recipient.id`;

const CAN_EMAIL_RECIPIENT = sql`(recipient.email_fallback AND recipient.suspended_at IS NULL
  AND recipient.deleted_at IS NULL AND ${isChatVisibleTo(RECIPIENT_ID)})`;

/**
 * Sets emailed_at on each chat with an unread message or request from the given period, and resolves
 * to those that had none. Concurrent calls never return the same chat.
 */
export function claimUnreadChats(db, { sentAfter, sentBefore }, now) {
  return db.queryRows(sql`
    INSERT INTO chat_reads (chat_id, profile_id, emailed_at)
    SELECT chat.id, recipient.id, ${now}
    FROM (
      SELECT chat_id, sender_id, max(created_at) AS created_at FROM messages
      WHERE created_at > ${sentAfter} AND created_at <= ${sentBefore}
        AND kind IN ('text', 'request_created') AND removed_at IS NULL
      GROUP BY chat_id, sender_id
    ) message
    JOIN chats chat ON chat.id = message.chat_id
    JOIN profiles recipient ON recipient.id =
      CASE WHEN chat.member_a = message.sender_id THEN chat.member_b ELSE chat.member_a END
    ${joinOtherMember(RECIPIENT_ID)} ${joinChatRead(RECIPIENT_ID)}
    WHERE message.created_at > coalesce(chat_read.last_read_at, '-infinity')
      AND chat_read.emailed_at IS NULL AND ${CAN_EMAIL_RECIPIENT}
    ON CONFLICT (profile_id, chat_id) DO UPDATE SET emailed_at = excluded.emailed_at
    WHERE chat_reads.emailed_at IS NULL
    RETURNING chat_id AS "chatId", profile_id AS "profileId"`);
}

/** Resolves to undefined if the email should no longer be sent. */
export function selectUnreadEmail(db, { chatId, profileId }) {
  return db.queryRow(sql`
    SELECT recipient.email, recipient.locale,
      coalesce(other.display_name, other.username) AS "senderName",
      EXISTS (
        SELECT FROM messages WHERE chat_id = chat.id AND kind = 'request_created'
          AND created_at > coalesce(chat_read.last_read_at, '-infinity')
      ) AS "hasRequest"
    FROM chats chat JOIN profiles recipient ON recipient.id = ${profileId}
    ${joinOtherMember(RECIPIENT_ID)} ${joinChatRead(RECIPIENT_ID)}
    WHERE chat.id = ${chatId} AND ${IS_CHAT_UNREAD} AND ${CAN_EMAIL_RECIPIENT}
      AND other.deleted_at IS NULL`);
}

/** Resolves to the member's `{ token }`, which is `newToken` only if they had none. */
export function ensureUnsubscribeToken(db, profileId, newToken) {
  return db.queryRow(sql`
    INSERT INTO unsubscribe_tokens (profile_id, token) VALUES (${profileId}, ${newToken})
    ON CONFLICT (profile_id) DO UPDATE SET token = unsubscribe_tokens.token
    RETURNING token`);
}

export function selectTokenOwner(db, token) {
  return db.queryRow(sql`SELECT profile_id AS id FROM unsubscribe_tokens WHERE token = ${token}`);
}

export function disableEmailFallback(db, profileId) {
  return db.execute(sql`UPDATE profiles SET email_fallback = false WHERE id = ${profileId}`);
}
