import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@stoopside/domain/durations';
import { createPage } from '../../db/pagination.js';
import { consumeRateLimit } from '../../db/rateLimits.js';
import { runInTransaction } from '../../db/transaction.js';
import { ApiError, requireFound } from '../../errors.js';
import { emitToProfiles } from '../../realtime/events.js';
import { markNotificationsReadByPath } from '../notifications/service.js';
import { insertSystemMessage } from './messageQueries.js';
import * as queries from './queries.js';

const NEW_CHAT_LIMIT = { code: 'chat_limit', max: 50, windowMs: DAY_MS };

/**
 * Locks the viewer's chat with another member and resolves to `{ id }`. Creating the chat counts
 * toward NEW_CHAT_LIMIT. Throws 404 if that member is blocked, pending, suspended or deleted.
 */
export async function lockChatWith(transaction, viewer, otherProfileId) {
  const { db, clock } = transaction;
  if (otherProfileId === viewer.id) {
    throw new ApiError(400, 'chat_with_self');
  }
  requireFound(await queries.selectContactableProfile(db, viewer.id, otherProfileId));

  const memberIds = [viewer.id, otherProfileId].sort();
  const newChat = await queries.insertChat(db, memberIds, clock.now());
  if (newChat) {
    await consumeRateLimit(transaction, NEW_CHAT_LIMIT, viewer.id);
  }
  return newChat ?? queries.lockChatByMembers(db, memberIds);
}

export async function setChatClosesAt({ db }, chatId, closesAt) {
  await queries.updateClosesAt(db, chatId, closesAt);
}

/**
 * `fields` is `{ chatId, senderId, kind, requestId?, listingId?, otherListingId? }`.
 * It makes the chat unread for the other member, and creates no notification.
 */
export async function postSystemMessage(transaction, fields) {
  const { recipientId, ...message } = await insertSystemMessage(
    transaction.db,
    { ...fields, id: randomUUID(), body: '' },
    transaction.clock.now(),
  );
  emitToProfiles(transaction, [message.senderId, recipientId], 'message:new', message);
}

export async function getChat({ db, clock }, viewer, chatId) {
  return requireFound(await queries.selectChat(db, viewer, chatId, clock.now()));
}

export function openChat(context, viewer, otherProfileId) {
  return runInTransaction(context, async (transaction) => {
    const { id } = await lockChatWith(transaction, viewer, otherProfileId);
    await queries.insertChatRead(transaction.db, id, viewer.id);
    return getChat(transaction, viewer, id);
  });
}

export async function listChats({ db, clock }, viewer, query) {
  const rows = await queries.selectChats(db, viewer.id, query, clock.now());
  return createPage(rows, query.limit, (chat) => [chat.lastMessageAt ?? chat.createdAt, chat.id]);
}

export function countUnreadChats({ db }, viewer) {
  return queries.selectUnreadChatCount(db, viewer.id);
}

export async function markChatRead(context, viewer, chatId, { messageId }) {
  const { otherProfile } = await getChat(context, viewer, chatId);
  await markNotificationsReadByPath(context, viewer.id, `chats/${chatId}`);
  const chatRead = await queries.advanceLastReadAt(context.db, {
    chatId,
    profileId: viewer.id,
    messageId,
  });
  if (chatRead) {
    emitToProfiles(context, [viewer.id, otherProfile.id], 'chat:read', chatRead);
  }
}
