// Wall-clock text is 'YYYY-MM-DD' or 'YYYY-MM-DDTHH:mm', without a zone. These functions keep its
// fields in the UTC fields of a Date, so no result depends on the zone of the phone or process.
import { addDuration } from './durations.js';

export function parseWallClock(wallClock) {
  return new Date(wallClock.includes('T') ? `${wallClock}Z` : wallClock);
}

export const formatWallClock = (date) => date.toISOString().slice(0, 'YYYY-MM-DDTHH:mm'.length);

export const getWallClockDate = (wallClock) => wallClock.split('T')[0];

export function addToWallClock(wallClock, durationMs) {
  return formatWallClock(addDuration(parseWallClock(wallClock), durationMs));
}
