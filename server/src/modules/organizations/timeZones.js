import { tzOffset } from '@date-fns/tz';
import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { formatWallClock, parseWallClock } from '@stoopside/domain/wallClock';
import { LRUCache } from 'lru-cache';

const TIME_WITH_OFFSET = /T.*[Z+-]/;

const getOffsetMs = (timeZone, instant) => tzOffset(timeZone, new Date(instant)) * MINUTE_MS;

// Intl is slow, and every member of a neighborhood reads the times of the same events.
const wallClockCache = new LRUCache({
  max: 10_000,
  memoMethod: (key, staleValue, { context: { instant, timeZone } }) =>
    formatWallClock(addDuration(instant, getOffsetMs(timeZone, instant))),
});

/** Returns what a clock in `timeZone` shows at `instant`, as 'YYYY-MM-DDTHH:mm'. */
export function convertToWallClock(instant, timeZone) {
  const key = `${timeZone} ${new Date(instant).getTime()}`;
  return wallClockCache.memo(key, { context: { instant, timeZone } });
}

/**
 * Returns the Date of an ISO instant, or of wall-clock text in `timeZone`. A time that a daylight
 * saving change repeats is its first occurrence, and one that it skips is null.
 */
export function convertToInstant(isoText, timeZone) {
  if (TIME_WITH_OFFSET.test(isoText)) {
    return new Date(isoText);
  }
  // TZDate would choose between two occurrences by the zone of the process, so try both offsets.
  const fields = parseWallClock(isoText);
  const candidates = [-DAY_MS, DAY_MS]
    .map((shiftMs) => getOffsetMs(timeZone, addDuration(fields, shiftMs)))
    .map((offsetMs) => addDuration(fields, -offsetMs));
  const wallClock = formatWallClock(fields);
  return candidates.find((instant) => convertToWallClock(instant, timeZone) === wallClock) ?? null;
}
