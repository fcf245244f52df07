import { parseWallClock } from '@stoopside/domain/wallClock';
import { TIME_FORMAT } from '../utils/dateFormats';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Formatters for wall-clock text, which reads the same in every zone that the phone may be in. */
export function useWallClockFormatters() {
  const { formatDate } = useFormatters();
  const currentYear = new Date(useNow()).getFullYear();

  /** `options` are those of Intl.DateTimeFormat. */
  function formatFields(wallClock, options) {
    return formatDate(parseWallClock(wallClock), { ...options, timeZone: 'UTC' });
  }

  /** `nameWidth` is 'short' or 'long'. The year appears unless it is the current one. */
  function formatDay(wallClock, nameWidth = 'short') {
    const isOtherYear = parseWallClock(wallClock).getUTCFullYear() !== currentYear;
    return formatFields(wallClock, {
      weekday: nameWidth,
      month: nameWidth,
      day: 'numeric',
      ...(isOtherYear && { year: 'numeric' }),
    });
  }

  function formatTime(wallClock) {
    // A no-break space keeps AM or PM on the line of its digits.
    return formatFields(wallClock, TIME_FORMAT).replace(/ /g, '\u00a0');
  }

  return { formatFields, formatDay, formatTime };
}
