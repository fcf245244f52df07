export const LOCALES = ['en', 'es'];
export const DEFAULT_LOCALE = 'en';

/** Returns the supported locale for a language tag such as "es-MX", or DEFAULT_LOCALE. */
export function resolveLocale(languageTag = '') {
  const language = languageTag.split(/[-_,;]/, 1)[0].toLowerCase();
  return LOCALES.includes(language) ? language : DEFAULT_LOCALE;
}
