import { tz } from '@date-fns/tz';
import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Returns the week around `instant` in `timeZone`: its Monday as `weekOf`, and its bounds. */
export function getWeekAt(instant, timeZone) {
  const monday = startOfISOWeek(instant, { in: tz(timeZone) });
  return {
    weekOf: formatISO(monday, { representation: 'date' }),
    startsAt: new Date(monday),
    endsAt: new Date(addWeeks(monday, 1)),
  };
}

/** `date` is any day of the week, as 'YYYY-MM-DD'. */
export function getWeekOfDate(date, timeZone) {
  return getWeekAt(parseISO(date, { in: tz(timeZone) }), timeZone);
}
