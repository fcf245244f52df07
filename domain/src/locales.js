export const LOCALES = ['en', 'es'];
export const DEFAULT_LOCALE = 'en';

const getLanguage = (languageTag) => languageTag.trim().split(/[-_;]/, 1)[0].toLowerCase();

/** Returns the first supported locale in a tag such as "es-MX" or in an Accept-Language list. */
export function resolveLocale(languageTags = '') {
  const languages = languageTags.split(',').map(getLanguage);
  return languages.find((language) => LOCALES.includes(language)) ?? DEFAULT_LOCALE;
}
