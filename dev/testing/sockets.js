import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves to a connected client socket, which closes when the test ends. */
export function connectSocket(server, { token }) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Call it before the action that causes the event, and await it afterwards. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
