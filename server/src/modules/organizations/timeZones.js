import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MAX_RESULT_COUNT = 8;

const normalizeName = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** Returns what a clock in `timeZone` shows at `instant`, as 'YYYY-MM-DDTHH:mm'. */
export function convertToWallClock(instant, timeZone) {
  return format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) });
}

/**
 * Returns the Date of an ISO instant, or of wall-clock text in `timeZone`.
 * Returns null for a wall-clock time that the start of daylight saving time skips.
 */
export function convertToInstant(isoText, timeZone) {
  const instant = new Date(parseISO(isoText, { in: tz(timeZone) }));
  const hasOffset = /T.*[Z+-]/.test(isoText);
  return hasOffset || isoText.startsWith(convertToWallClock(instant, timeZone)) ? instant : null;
}

export function searchTimeZones(searchText) {
  const items = Intl.supportedValuesOf('timeZone')
    .filter((timeZone) => normalizeName(timeZone).includes(normalizeName(searchText)))
    .slice(0, MAX_RESULT_COUNT)
    .map((id) => ({ id }));
  return { items, nextCursor: null };
}
