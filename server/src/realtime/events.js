import { runAfterCommit } from '../db/transaction.js';

export const getProfileRoom = (profileId) => `profile:${profileId}`;
export const getAuthTokenRoom = (authTokenId) => `auth-token:${authTokenId}`;

/** Emits on every server process, after the current transaction commits. */
export function emitToRooms(context, rooms, eventName, payload) {
  // Socket.IO reads an empty list of rooms as "every socket".
  if (rooms.length > 0) {
    runAfterCommit(context, () => context.io.to(rooms).emit(eventName, payload));
  }
}

/** No response schema filters `payload`, so it must hold only what each recipient may see. */
export function emitToProfiles(context, profileIds, eventName, payload) {
  emitToRooms(context, profileIds.map(getProfileRoom), eventName, payload);
}

export function disconnectRoom(context, room) {
  runAfterCommit(context, () => context.io.in(room).disconnectSockets(true));
}
