import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@stoopside/domain/durations';
import { createPage } from '../../db/pagination.js';
import { ApiError } from '../../errors.js';
import { emitToProfiles } from '../../realtime/events.js';
import { assertOwnUploads } from '../media/service.js';
import * as queries from './messageQueries.js';
import { getChat } from './service.js';

const MAX_MESSAGES_PER_MINUTE = 60;

// The second of two concurrent inserts with one id fails, and is then handled as a replay.
function ignoreDuplicateId(error) {
  if (error.constraint !== 'messages_pkey') {
    throw error;
  }
}

/** A listing that cannot be attached is left out, so that a queued message is still delivered. */
async function getAttachableListingId({ db }, viewer, input) {
  const listing = input.listingId && (await queries.selectAttachableListing(db, viewer.id, input));
  return listing?.id;
}

/** For a message that was not inserted: returns the stored one on a replay, or throws the reason. */
async function getReplayedMessage(context, viewer, { id, chatId }) {
  const storedMessage = await queries.selectMessage(context.db, id);
  if (storedMessage?.senderId === viewer.id && storedMessage.chatId === chatId) {
    return storedMessage;
  }
  const chat = await getChat(context, viewer, chatId);
  if (storedMessage) {
    throw new ApiError(409, 'id_conflict');
  }
  if (chat.isReadOnly) {
    throw new ApiError(409, 'chat_read_only');
  }
  const quota = await queries.selectMessageQuota(context.db, viewer.id);
  throw new ApiError(429, 'message_limit', {
    max: MAX_MESSAGES_PER_MINUTE,
    nextAllowedAt: quota?.resetsAt,
  });
}

/** A replay of the same `input.id` returns the stored message and has no other effect. */
export async function sendMessage(context, viewer, input) {
  if (input.photoUrl) {
    await assertOwnUploads(context, viewer, [input.photoUrl]);
  }
  const newMessage = {
    ...input,
    id: input.id ?? randomUUID(),
    senderId: viewer.id,
    kind: 'text',
    listingId: await getAttachableListingId(context, viewer, input),
  };
  const now = context.clock.now();
  const quota = { maxCount: MAX_MESSAGES_PER_MINUTE, resetsAt: addDuration(now, MINUTE_MS) };
  const inserted = await queries
    .insertTextMessage(context.db, newMessage, quota, now)
    .catch(ignoreDuplicateId);
  if (!inserted) {
    return getReplayedMessage(context, viewer, newMessage);
  }

  const { recipientId, isFirstUnread, ...message } = inserted;
  emitToProfiles(context, [viewer.id, recipientId], 'message:new', message);
  if (isFirstUnread) {
    const notification = { type: 'message', path: `chats/${message.chatId}` };
    emitToProfiles(context, [recipientId], 'notification:new', notification);
  }
  return message;
}

export async function listMessages(context, viewer, chatId, query) {
  const rows = await queries.selectMessages(context.db, viewer.id, chatId, query);
  if (rows.length === 0) {
    // Throws 404 if the page is empty because the viewer may not see the chat.
    await getChat(context, viewer, chatId);
  }
  return createPage(rows, query.limit, (message) => [message.createdAt, message.id]);
}
