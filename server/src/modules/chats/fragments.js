// These fragments alias the chat as `chat`, the viewer's chat_reads row as `chat_read`, the other
// member's profile as `other` and a message as `message`.
import sql from 'sql-template-tag';
import { selectBlockedProfileIds } from '../profiles/fragments.js';

/** `viewerId` is an id, or an `sql` fragment that names a column. */
export function joinOtherMember(viewerId) {
  return sql`JOIN profiles other
    ON other.id = CASE WHEN chat.member_a = ${viewerId} THEN chat.member_b ELSE chat.member_a END`;
}

export function joinChatRead(viewerId) {
  return sql`LEFT JOIN chat_reads chat_read
    ON chat_read.profile_id = ${viewerId} AND chat_read.chat_id = chat.id`;
}

/** A block or a suspension hides the chat. A deleted member's chat stays visible. */
export function isChatVisibleTo(viewerId) {
  return sql`((chat.member_a = ${viewerId} OR chat.member_b = ${viewerId})
    AND (other.suspended_at IS NULL OR other.deleted_at IS NOT NULL)
    AND other.id NOT IN (${selectBlockedProfileIds(viewerId)}))`;
}

export const OPEN_CHAT_REQUESTS = sql`
  requests WHERE chat_id = chat.id AND status IN ('pending', 'accepted')`;

export function isChatReadOnly(now) {
  return sql`(other.deleted_at IS NOT NULL
    OR (coalesce(chat.closes_at <= ${now}, false) AND NOT EXISTS (SELECT FROM ${OPEN_CHAT_REQUESTS})))`;
}

export const IS_CHAT_UNREAD = sql`
  coalesce(chat.last_message_at > coalesce(chat_read.last_read_at, '-infinity'), false)`;

/** The columns of messageSchema. */
export const MESSAGE_COLUMNS = sql`
  message.id, message.chat_id AS "chatId", message.sender_id AS "senderId", message.kind,
  CASE WHEN message.removed_at IS NULL THEN message.body ELSE '' END AS body,
  CASE WHEN message.removed_at IS NULL THEN message.photo_url END AS "photoUrl",
  message.removed_at IS NOT NULL AS "isRemoved", message.request_id AS "requestId",
  message.listing_id AS "listingId", to_iso_string(message.created_at) AS "createdAt"`;
