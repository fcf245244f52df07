import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

/** Returns `instant` in the phone's time zone, as 'YYYY-MM-DDTHH:mm'. */
export const getDeviceWallClock = (instant) => lightFormat(instant, "yyyy-MM-dd'T'HH:mm");

export const getTomorrowNoon = (now) => `${lightFormat(addDays(now, 1), 'yyyy-MM-dd')}T12:00`;

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}
