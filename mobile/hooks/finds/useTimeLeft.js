import { FIND_LIFETIME_MS, getTimeLeftMs } from '@stoopside/domain/finds';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { useNow } from '../useNow';

/** Returns a find's countdown as `label`, such as "21 hr left", and as a `fraction` of its lifetime. */
export function useTimeLeft(find) {
  const { t } = useTranslation();
  const now = useNow();
  const minutes = Math.max(0, differenceInMinutes(find.expiresAt, now, { roundingMethod: 'ceil' }));
  const hours = differenceInHours(find.expiresAt, now, { roundingMethod: 'round' });

  return {
    label:
      minutes < 60
        ? t('finds.minutesLeft', { count: minutes })
        : t('finds.hoursLeft', { count: hours }),
    fraction: Math.min(1, Math.max(0, getTimeLeftMs(find, now) / FIND_LIFETIME_MS)),
  };
}
