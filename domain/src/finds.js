import { DAY_MS } from './durations.js';

export const FIND_LIFETIME_MS = DAY_MS;

/** `now` is a Date or milliseconds. */
export function getTimeLeftMs(find, now) {
  return new Date(find.expiresAt) - now;
}

export function isFindLive(find, now) {
  return !find.goneAt && getTimeLeftMs(find, now) > 0;
}
