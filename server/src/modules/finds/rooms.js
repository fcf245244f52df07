// Each grid cell has a Socket.IO room, so that a find's events reach only the sockets near it.
import { listGridCells } from '../../db/geo.js';
import { emitToRooms } from '../../realtime/events.js';
import { getBrowseArea } from '../profiles/browseArea.js';

const ROOM_PREFIX = 'finds:';

const listAreaRooms = (area) => listGridCells(area).map((cell) => `${ROOM_PREFIX}${cell}`);

/** The rooms of the viewer's browse area, which every socket joins when it connects. */
export function listHomeFindRooms(viewer) {
  return viewer.homeLat === null ? [] : listAreaRooms(getBrowseArea(viewer));
}

/** Replaces the area that `socket` watches besides the viewer's browse area. */
export function watchFindArea(socket, viewer, area) {
  const previousRooms = [...socket.rooms].filter((room) => room.startsWith(ROOM_PREFIX));
  previousRooms.forEach((room) => socket.leave(room));
  socket.join([...listHomeFindRooms(viewer), ...listAreaRooms(area)]);
}

export function emitFindEvent(context, eventName, find) {
  // These two fields describe the member who caused the event.
  const { isMine, distanceM, ...publicFields } = find;
  const rooms = listAreaRooms({ lat: find.lat, lng: find.lng, radiusM: 0 });
  emitToRooms(context, rooms, eventName, publicFields);
}
