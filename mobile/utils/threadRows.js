import { MINUTE_MS } from '@stoopside/domain/durations';
import { isSameDay } from 'date-fns/isSameDay';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A message that is still in the offline queue carries its `queueItem`. */
function toUnsentMessage(queueItem, senderId) {
  return { ...queueItem.payload, senderId, kind: 'text', createdAt: queueItem.queuedAt, queueItem };
}

function isSameGroup(older, newer) {
  return (
    older?.kind === 'text' &&
    newer?.kind === 'text' &&
    older.senderId === newer.senderId &&
    isSameDay(older.createdAt, newer.createdAt) &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) <= MAX_GROUP_GAP_MS
  );
}

/**
 * Returns the thread's rows, newest first, from `storedMessages` (newest first) and `queueItems`
 * (oldest first). `isLatest` is false for a request's earlier messages, and for a mutual like that
 * a request has followed.
 */
export function createThreadRows({ storedMessages, queueItems, viewerId, otherLastReadAt }) {
  // A message whose acknowledgment was lost is both stored and queued.
  const unsentMessages = queueItems
    .filter((item) => !storedMessages.some(({ id }) => id === item.id))
    .map((item) => toUnsentMessage(item, viewerId));
  const messages = [...unsentMessages.reverse(), ...storedMessages];
  const newerRequestIds = new Set();
  let hasNewerRequest = false;

  return messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    const isOwn = message.senderId === viewerId;
    const isLatest = message.requestId ? !newerRequestIds.has(message.requestId) : !hasNewerRequest;
    newerRequestIds.add(message.requestId);
    hasNewerRequest ||= message.kind === 'request_created';
    return {
      // A request's card moves to its newest message. With one key it stays mounted, and so do its sheets.
      key: isLatest && message.requestId ? `request:${message.requestId}` : message.id,
      message,
      isOwn,
      isLatest,
      isSeen: isOwn && index === 0 && Date.parse(otherLastReadAt) >= Date.parse(message.createdAt),
      startsDay: !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt),
      startsGroup: !isSameGroup(olderMessage, message),
      endsGroup: !isSameGroup(message, messages[index - 1]),
    };
  });
}
