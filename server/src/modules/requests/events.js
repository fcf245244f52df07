import { getOtherPartyId } from '@stoopside/domain/exchangeRequests';
import { emitToProfiles } from '../../realtime/events.js';
import { postSystemMessage } from '../chats/service.js';
import { createNotifications } from '../notifications/service.js';

export function emitRequestUpdate(transaction, exchangeRequest) {
  const { id, chatId, listingId, status, ownerId, requesterId } = exchangeRequest;
  emitToProfiles(transaction, [ownerId, requesterId], 'request:update', {
    id,
    chatId,
    listingId,
    status,
  });
}

/** Passes no listingId, because an exchange carries on after its listing is hidden. */
export function notifyAboutRequest(transaction, exchangeRequest, { text, ...notification }) {
  return createNotifications(transaction, {
    ...notification,
    path: `chats/${exchangeRequest.chatId}`,
    params: { title: exchangeRequest.listingTitle, text },
  });
}

/** Posts the system message `kind` from `actorId`, notifies the other party and emits the update. */
export async function publishRequestEvent(
  transaction,
  exchangeRequest,
  { kind, actorId, notificationType = kind, text },
) {
  await postSystemMessage(transaction, {
    chatId: exchangeRequest.chatId,
    senderId: actorId,
    kind,
    requestId: exchangeRequest.id,
  });
  await notifyAboutRequest(transaction, exchangeRequest, {
    type: notificationType,
    recipientIds: [getOtherPartyId(exchangeRequest, actorId)],
    actorId,
    text,
  });
  emitRequestUpdate(transaction, exchangeRequest);
}

export function publishCancellation(transaction, cancelledRequest, actorId) {
  const kind = cancelledRequest.acceptedAt ? 'request_called_off' : 'request_cancelled';
  return publishRequestEvent(transaction, cancelledRequest, { kind, actorId });
}
