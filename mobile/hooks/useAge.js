import { useTranslation } from 'react-i18next';
import { formatAge } from '../utils/formatAge';
import { useNow } from './useNow';

/** Returns how long ago `time` was, such as "2 hr ago", and keeps it current. */
export function useAge(time) {
  const { t } = useTranslation();
  const now = useNow();
  return time ? formatAge(t, time, now) : null;
}
