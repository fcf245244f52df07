import { differenceInDays } from 'date-fns/differenceInDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export function formatAge(t, time, now) {
  const minutes = differenceInMinutes(now, time);
  const hours = differenceInHours(now, time);
  if (minutes < 1) {
    return t('common.age.now');
  }
  if (hours < 1) {
    return t('common.age.minutes', { minutes });
  }
  if (hours < 24) {
    return t('common.age.hours', { hours });
  }
  return t('common.age.days', { count: Math.max(1, differenceInDays(now, time)) });
}
