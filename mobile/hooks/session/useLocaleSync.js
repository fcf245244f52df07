import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useUpdateMeMutation } from '../../services/api/me';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppForeground } from '../useAppForeground';
import { useMe } from '../useMe';
import { useAppLocale } from './useAppLocale';

/** Keeps the profile's `locale`, in which the server writes emails and pushes, equal to the app's. */
export function useLocaleSync() {
  const me = useMe();
  const locale = useAppLocale();
  const isOffline = useSelector(selectIsOffline);
  const [updateMe] = useUpdateMeMutation();

  function syncLocale() {
    if (!isOffline && me.locale !== locale) {
      updateMe({ locale });
    }
  }

  // A change of me.locale is not a trigger: two phones in different languages would loop forever.
  const handleChange = useEffectEvent(syncLocale);
  useEffect(() => handleChange(), [locale, isOffline]);
  useAppForeground(syncLocale);
}
