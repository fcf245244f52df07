import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../utils/formatAge';
import { useFormatters } from '../useFormatters';
import { useNow } from '../useNow';

/** Returns `day` ("Today", "Tuesday", "Dec 12") and `ageOrDay`, which is an age for today. */
export function useChatTime(time) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const now = useNow();
  const ageInDays = differenceInCalendarDays(now, time);

  if (ageInDays < 1) {
    return { day: t('chats.today'), ageOrDay: formatAge(t, time, now) };
  }
  if (ageInDays === 1) {
    return { day: t('chats.yesterday'), ageOrDay: t('chats.yesterday') };
  }
  if (ageInDays < 7) {
    return {
      day: formatDate(time, { weekday: 'long' }),
      ageOrDay: formatDate(time, { weekday: 'short' }),
    };
  }
  const year = isSameYear(now, time) ? undefined : 'numeric';
  return {
    day: formatDate(time, { year, month: 'long', day: 'numeric' }),
    ageOrDay: formatDate(time),
  };
}
