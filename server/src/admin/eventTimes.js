import { HOUR_MS } from '@stoopside/domain/durations';
import { getWallClockDate } from '@stoopside/domain/wallClock';
import { convertToInstant } from '../modules/organizations/timeZones.js';
import { parseDateTimeCell } from './dateTimeCell.js';

// A leading zero, as in 06:30, marks 24-hour time.
const UNMARKED_MORNING_TIME = /\s(?:[1-9]|1[01])(?::\d\d){1,2}$/;
const PM_TIME = /p\.?\s?m\.?$/i;

// A header such as "Start" matches both the date column and the time column.
const joinCells = (dateCell, timeCell) => [...new Set([dateCell, timeCell])].join(' ').trim();

/** Returns `{ instant?, isoText?, error? }`. Without a valid `timeZone` it checks only the spelling. */
function readInstant(cell, timeZone, options) {
  const { isoText, error } = parseDateTimeCell(cell, options);
  if (error || !timeZone) {
    return { isoText, error };
  }
  const instant = convertToInstant(isoText, timeZone);
  return instant
    ? { isoText, instant }
    : { isoText, error: `Daylight saving time skips ${isoText} in ${timeZone}.` };
}

/** Reads a row's start and end. Each of the results `starts_at` and `ends_at` is `{ instant?, error? }`. */
export function readEventTimes(cells, { timeZone, dateOrder }) {
  const startCell = joinCells(cells.starts_at, cells.start_time);
  const endCell = joinCells(cells.ends_at, cells.end_time);
  const start = readInstant(startCell, timeZone, { dateOrder });
  // Any date serves to check an end time while the start is unreadable.
  const defaultDate = getWallClockDate(start.isoText ?? '2000-01-01');
  const end = readInstant(endCell, timeZone, { dateOrder, defaultDate });

  if (start.instant && end.instant) {
    const durationMs = end.instant - start.instant;
    if (durationMs <= 0) {
      end.error = 'The end must be after the start. Give the end its date, or AM or PM.';
    }
    // People write "6:30" to "8 PM" for an evening.
    if (
      durationMs > 12 * HOUR_MS &&
      UNMARKED_MORNING_TIME.test(startCell) &&
      PM_TIME.test(endCell)
    ) {
      start.error = 'The time is ambiguous, because only the end has PM. Give the start AM or PM.';
    }
  }
  return { starts_at: start, ends_at: end };
}
