import { resolveLocale } from '@stoopside/domain/locales';
import { useLocales } from 'expo-localization';
import { useSelector } from 'react-redux';

/** Returns the locale that the member chose, or else the device's. */
export function useAppLocale() {
  const [deviceLocale] = useLocales();
  const language = useSelector((state) => state.preferences.language);
  return resolveLocale(language === 'system' ? deviceLocale.languageTag : language);
}
