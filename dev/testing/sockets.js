import { onTestFinished } from 'vitest';
import { openSocket } from './remoteClient.js';

/** Resolves to a connected client socket, which closes when the test ends. */
export async function connectSocket(server, { token }) {
  // An event is delivered after its NOTIFY query ends, so an earlier one could reach this socket.
  await server.waitUntilIdle?.();
  const socket = await openSocket(server.url, token);
  onTestFinished(() => socket.close());
  return socket;
}

/** Call it before the action that causes the event, and await it afterwards. */
export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
