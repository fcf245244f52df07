import { DAY_MS } from '@stoopside/domain/durations';
import { CHECK_IN_INTERVAL_MS } from '@stoopside/domain/listingRules';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../utils/formatAge';
import { useNow } from '../useNow';

/** Returns "Active 2 hr ago", or "Quiet for 15 days" for a listing that is due a check-in. */
export function useActivityLabel({ status, lastActivityAt }) {
  const { t } = useTranslation();
  const now = useNow();
  const inactiveMs = now - Date.parse(lastActivityAt);

  return status === 'available' && inactiveMs > CHECK_IN_INTERVAL_MS
    ? t('listings.quietFor', { count: Math.floor(inactiveMs / DAY_MS) })
    : t('listings.activeAge', { age: formatAge(t, lastActivityAt, now) });
}
