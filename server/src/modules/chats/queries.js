import sql from 'sql-template-tag';
import { isOlderThanCursor } from '../../db/pagination.js';
import { isProfileVisibleTo, selectProfileSummary } from '../profiles/fragments.js';
import {
  IS_CHAT_UNREAD,
  isChatReadOnly,
  isChatVisibleTo,
  joinChatRead,
  joinOtherMember,
  MESSAGE_COLUMNS,
  OPEN_CHAT_REQUESTS,
} from './fragments.js';

/** The columns of chatSchema. */
function selectChatColumns(viewerId, now) {
  return sql`
    chat.id, chat.member_a AS "memberA", chat.member_b AS "memberB",
    ${selectProfileSummary('other')} AS "otherProfile",
    to_iso_string(chat.last_message_at) AS "lastMessageAt",
    to_iso_string(chat.closes_at) AS "closesAt", to_iso_string(chat.created_at) AS "createdAt",
    ${IS_CHAT_UNREAD} AS "isUnread", ${isChatReadOnly(now)} AS "isReadOnly",
    (SELECT row_to_json(last_message) FROM (
      SELECT ${MESSAGE_COLUMNS} FROM messages message
      WHERE message.chat_id = chat.id ORDER BY message.created_at DESC LIMIT 1
    ) last_message) AS "lastMessage",
    (SELECT CASE
      WHEN bool_or(status = 'pending' AND owner_id = ${viewerId}) THEN 'received'
      WHEN bool_or(status = 'accepted') THEN 'accepted'
      WHEN bool_or(status = 'pending') THEN 'sent'
    END FROM ${OPEN_CHAT_REQUESTS}) AS "requestState"`;
}

export function selectChats(db, viewerId, { cursor, limit }, now) {
  return db.queryPageRows(sql`
    SELECT ${selectChatColumns(viewerId, now)}
    FROM chats chat ${joinOtherMember(viewerId)} ${joinChatRead(viewerId)}
    WHERE ${isChatVisibleTo(viewerId)}
      AND (chat.last_message_at IS NOT NULL OR chat_read.chat_id IS NOT NULL)
      AND ${isOlderThanCursor('coalesce(chat.last_message_at, chat.created_at)', 'chat.id', cursor)}
    ORDER BY coalesce(chat.last_message_at, chat.created_at) DESC, chat.id DESC
    LIMIT ${limit + 1}`);
}

export function selectChat(db, viewer, chatId, now) {
  return db.queryRow(sql`
    SELECT ${selectChatColumns(viewer.id, now)},
      other.deleted_at IS NOT NULL AS "isOtherProfileDeleted",
      get_distance_m(${viewer.homeLat}, ${viewer.homeLng}, other.public_lat, other.public_lng)::integer
        AS "distanceM",
      (SELECT last_read_at FROM chat_reads WHERE profile_id = other.id AND chat_id = chat.id)
        AS "otherLastReadAt"
    FROM chats chat ${joinOtherMember(viewer.id)} ${joinChatRead(viewer.id)}
    WHERE chat.id = ${chatId} AND ${isChatVisibleTo(viewer.id)}`);
}

export function selectUnreadChatCount(db, viewerId) {
  return db.queryRow(sql`
    SELECT count(*)::integer AS count
    FROM chats chat ${joinOtherMember(viewerId)} ${joinChatRead(viewerId)}
    WHERE ${isChatVisibleTo(viewerId)} AND ${IS_CHAT_UNREAD}`);
}

export function selectContactableProfile(db, viewerId, profileId) {
  return db.queryRow(sql`
    SELECT id FROM profiles other
    WHERE id = ${profileId} AND status = 'active' AND ${isProfileVisibleTo('other', viewerId)}`);
}

/** Resolves to undefined if the pair already has a chat. */
export function insertChat(db, [memberA, memberB], now) {
  return db.queryRow(sql`
    INSERT INTO chats (member_a, member_b, created_at) VALUES (${memberA}, ${memberB}, ${now})
    ON CONFLICT (member_a, member_b) DO NOTHING
    RETURNING id`);
}

export function lockChatByMembers(db, [memberA, memberB]) {
  return db.queryRow(sql`
    SELECT id FROM chats WHERE member_a = ${memberA} AND member_b = ${memberB} FOR NO KEY UPDATE`);
}

export function updateClosesAt(db, chatId, closesAt) {
  return db.execute(sql`UPDATE chats SET closes_at = ${closesAt} WHERE id = ${chatId}`);
}

export function insertChatRead(db, chatId, profileId) {
  return db.execute(sql`
    INSERT INTO chat_reads (chat_id, profile_id) VALUES (${chatId}, ${profileId})
    ON CONFLICT DO NOTHING`);
}

/** Resolves to undefined unless last_read_at moved forward. */
export function advanceLastReadAt(db, { chatId, profileId, messageId }) {
  return db.queryRow(sql`
    INSERT INTO chat_reads AS chat_read (chat_id, profile_id, last_read_at)
    SELECT chat_id, ${profileId}, created_at FROM messages
    WHERE chat_id = ${chatId} AND ${messageId ? sql`id = ${messageId}` : sql`true`}
    ORDER BY created_at DESC LIMIT 1
    ON CONFLICT (profile_id, chat_id) DO UPDATE
    SET last_read_at = excluded.last_read_at, emailed_at = NULL
    WHERE excluded.last_read_at > coalesce(chat_read.last_read_at, '-infinity')
    RETURNING chat_id AS "chatId", profile_id AS "profileId",
      to_iso_string(last_read_at) AS "lastReadAt"`);
}
