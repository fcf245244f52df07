import sql, { raw } from 'sql-template-tag';
import { decodeCursor } from '../../db/pagination.js';
import { isListingVisibleTo, LISTINGS_WITH_OWNERS } from '../listings/fragments.js';
import { STORE_MESSAGE_NOTIFICATION } from '../notifications/fragments.js';
import { isChatReadOnly, isChatVisibleTo, joinOtherMember, MESSAGE_COLUMNS } from './fragments.js';

/**
 * WITH clauses that store the row `message` if `condition` holds, and mark it read for its sender.
 * The UPDATE locks the chat, so created_at strictly increases in commit order.
 */
function appendMessage(message, now, condition) {
  return sql`
    locked_chat AS (
      UPDATE chats SET last_message_at = greatest(${now}, last_message_at + interval '1 ms')
      WHERE id = ${message.chatId} AND ${condition}
      RETURNING id, last_message_at,
        CASE WHEN member_a = ${message.senderId} THEN member_b ELSE member_a END AS recipient_id
    ), message AS (
      INSERT INTO messages (id, chat_id, sender_id, kind, body, photo_url, request_id, listing_id,
        other_listing_id, created_at)
      SELECT ${message.id}, id, ${message.senderId}, ${message.kind}, ${message.body},
        ${message.photoUrl}, ${message.requestId}, ${message.listingId}, ${message.otherListingId},
        last_message_at
      FROM locked_chat
      RETURNING *, (SELECT recipient_id FROM locked_chat)
    ), sender_read AS (
      INSERT INTO chat_reads (chat_id, profile_id, last_read_at)
      SELECT chat_id, sender_id, created_at FROM message
      ON CONFLICT (profile_id, chat_id) DO UPDATE
      SET last_read_at = excluded.last_read_at, emailed_at = NULL
    )`;
}

export function insertSystemMessage(db, message, now) {
  return db.queryRow(sql`
    WITH ${appendMessage(message, now, sql`true`)}
    SELECT ${MESSAGE_COLUMNS}, message.recipient_id AS "recipientId" FROM message`);
}

/**
 * Checks the chat, counts the rate limit and stores the message with its notification, atomically
 * and in one round trip. Resolves to undefined, with nothing written, if any check fails.
 */
export function insertTextMessage(db, message, { maxCount, resetsAt }, now) {
  const { id, chatId, senderId } = message;
  return db.queryRow(sql`
    WITH writable_chat AS (
      SELECT FROM chats chat ${joinOtherMember(senderId)}
      WHERE chat.id = ${chatId} AND ${isChatVisibleTo(senderId)} AND NOT ${isChatReadOnly(now)}
        AND NOT EXISTS (SELECT FROM messages WHERE id = ${id})
    ), consumed_quota AS (
      INSERT INTO message_quotas AS quota (profile_id, sent_count, resets_at)
      SELECT ${senderId}, 1, ${resetsAt} FROM writable_chat
      ON CONFLICT (profile_id) DO UPDATE SET
        sent_count = CASE WHEN quota.resets_at > ${now} THEN quota.sent_count + 1 ELSE 1 END,
        resets_at = CASE WHEN quota.resets_at > ${now} THEN quota.resets_at ELSE excluded.resets_at END
      WHERE quota.sent_count < ${maxCount} OR quota.resets_at <= ${now}
      RETURNING profile_id
    ), ${appendMessage(message, now, sql`EXISTS (SELECT FROM consumed_quota)`)},
    ${STORE_MESSAGE_NOTIFICATION}
    SELECT ${MESSAGE_COLUMNS}, message.recipient_id AS "recipientId",
      notification.message_count = 1 AS "isFirstUnread"
    FROM message, notification`);
}

export function selectMessage(db, messageId) {
  return db.queryRow(sql`SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE id = ${messageId}`);
}

export function selectMessageQuota(db, profileId) {
  return db.queryRow(sql`
    SELECT resets_at AS "resetsAt" FROM message_quotas WHERE profile_id = ${profileId}`);
}

/** Only a listing of the chat's other member can be attached. */
export function selectAttachableListing(db, viewerId, { chatId, listingId }) {
  return db.queryRow(sql`
    SELECT listing.id FROM ${LISTINGS_WITH_OWNERS}, chats chat ${joinOtherMember(viewerId)}
    WHERE listing.id = ${listingId} AND chat.id = ${chatId} AND listing.owner_id = other.id
      AND ${isListingVisibleTo(viewerId)}`);
}

function selectAttachedListing(idColumn, viewerId) {
  return sql`CASE WHEN ${raw(idColumn)} IS NOT NULL THEN (
    SELECT json_build_object('id', listing.id, 'ownerId', listing.owner_id, 'kind', listing.kind,
      'category', listing.category, 'title', listing.title, 'photoUrls', listing.photo_urls,
      'status', listing.status)
    FROM ${LISTINGS_WITH_OWNERS}
    WHERE listing.id = ${raw(idColumn)} AND ${isListingVisibleTo(viewerId)}
  ) END`;
}

export function selectMessages(db, viewerId, chatId, { cursor, limit }) {
  const [cursorTime] = cursor ? decodeCursor(cursor) : ['infinity'];
  return db.queryPageRows(sql`
    SELECT ${MESSAGE_COLUMNS},
      ${selectAttachedListing('message.listing_id', viewerId)} AS listing,
      ${selectAttachedListing('message.other_listing_id', viewerId)} AS "otherListing"
    FROM messages message
    WHERE message.chat_id = ${chatId} AND message.created_at < ${cursorTime} AND EXISTS (
      SELECT FROM chats chat ${joinOtherMember(viewerId)}
      WHERE chat.id = ${chatId} AND ${isChatVisibleTo(viewerId)})
    ORDER BY message.created_at DESC
    LIMIT ${limit + 1}`);
}
