import { tzOffset } from '@date-fns/tz';
import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { formatWallClock, parseWallClock } from '@stoopside/domain/wallClock';

const TIME_WITH_OFFSET = /T.*[Z+-]/;

const getOffsetMs = (timeZone, instant) => tzOffset(timeZone, new Date(instant)) * MINUTE_MS;

/** Returns what a clock in `timeZone` shows at `instant`, as 'YYYY-MM-DDTHH:mm'. */
export function convertToWallClock(instant, timeZone) {
  return formatWallClock(addDuration(instant, getOffsetMs(timeZone, instant)));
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
