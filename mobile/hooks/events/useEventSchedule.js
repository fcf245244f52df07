import { getWallClockDate } from '@stoopside/domain/wallClock';
import { useTranslation } from 'react-i18next';
import { getDeviceWallClock, getTimeZoneCity } from '../../utils/timeZones';
import { useWallClockFormatters } from '../useWallClockFormatters';

/** Formats an event's times in its own zone. `zoneText` is null when the phone's clock agrees with them. */
export function useEventSchedule({ startsAt, startsAtLocal, endsAtLocal, timeZone }) {
  const { t } = useTranslation();
  const { formatDay, formatFields, formatTime } = useWallClockFormatters();
  const endsSameDay = getWallClockDate(startsAtLocal) === getWallClockDate(endsAtLocal);
  const isInDeviceZone = getDeviceWallClock(startsAt) === startsAtLocal;
  const end = endsSameDay
    ? formatTime(endsAtLocal)
    : t('events.detail.dayAndTime', { day: formatDay(endsAtLocal), time: formatTime(endsAtLocal) });

  return {
    dayText: formatDay(startsAtLocal, 'long'),
    weekdayText: formatFields(startsAtLocal, { weekday: 'short' }),
    timeText: t('events.detail.timeRange', { start: formatTime(startsAtLocal), end }),
    zoneText: isInDeviceZone ? null : t('events.detail.zone', { city: getTimeZoneCity(timeZone) }),
  };
}
