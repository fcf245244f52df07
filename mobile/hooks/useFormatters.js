import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { formatDistance, formatWalkTime } from '../utils/formatDistance';

/** Formatters for the app's language and the device's region and units. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const [{ measurementSystem, regionCode }] = useLocales();
  const usesMiles = measurementSystem ? measurementSystem !== 'metric' : regionCode === 'US';
  const languageTag = regionCode ? `${i18n.language}-${regionCode}` : i18n.language;

  return {
    languageTag,
    formatDistance: (distanceM) => formatDistance(t, distanceM, { usesMiles, languageTag }),
    formatWalkTime: (distanceM) => formatWalkTime(t, distanceM),
    /** `options` are those of Intl.DateTimeFormat. */
    formatDate: (time, options = { month: 'short', day: 'numeric' }) =>
      new Intl.DateTimeFormat(languageTag, options).format(new Date(time)),
    formatName: (profile) => profile?.displayName ?? t('common.formerNeighbor'),
    formatFirstName: (profile) => profile?.displayName?.split(' ')[0] ?? t('common.formerNeighbor'),
  };
}
