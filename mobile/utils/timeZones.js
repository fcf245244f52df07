import { addDuration, DAY_MS, MINUTE_MS } from '@stoopside/domain/durations';
import { formatWallClock, getWallClockDate } from '@stoopside/domain/wallClock';

/** Returns what the phone's own clock shows at `instant`, as 'YYYY-MM-DDTHH:mm'. */
export function getDeviceWallClock(instant) {
  const offsetMs = new Date(instant).getTimezoneOffset() * MINUTE_MS;
  return formatWallClock(addDuration(instant, -offsetMs));
}

export function getTomorrowNoon(now) {
  return `${getWallClockDate(getDeviceWallClock(now + DAY_MS))}T12:00`;
}

/** Returns "New York" for "America/New_York". */
export function getTimeZoneCity(timeZone) {
  return timeZone.split('/').pop().replace(/_/g, ' ');
}
