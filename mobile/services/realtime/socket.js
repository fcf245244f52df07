import { io } from 'socket.io-client';
import { ACK_TIMEOUT_MS } from '../../config/timeouts';
import { createNetworkError, createResponseError } from '../api/errors';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createSocket(apiUrl, getToken) {
  return io(apiUrl, {
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
    autoConnect: false,
    forceNew: true,
    // Without HTTP long-polling, several server processes need no sticky sessions.
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
}

/** Resolves to `{ data }` or `{ error }`, as an RTK Query `queryFn` must. */
export async function emitWithAck(socket, eventName, payload) {
  // A disconnected socket would buffer the event and send it later, out of the queue's order.
  if (!socket.connected) {
    return { error: createNetworkError() };
  }
  try {
    const ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, payload);
    // Only the vouch refusal, whose body is fixed, comes without a status.
    return ack.error ? { error: createResponseError(ack.status ?? 403, ack) } : { data: ack };
  } catch {
    return { error: createNetworkError() };
  }
}
