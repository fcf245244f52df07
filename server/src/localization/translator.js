import { readdirSync, readFileSync } from 'node:fs';
import { DEFAULT_LOCALE, LOCALES, resolveLocale } from '@stoopside/domain/locales';
import { VALIDATION_MESSAGES } from '@stoopside/domain/validationMessages';
import { createInstance } from 'i18next';

const i18n = createInstance();
i18n.init({
  fallbackLng: DEFAULT_LOCALE,
  resources: {},
  // Results are plain text. A caller that builds HTML escapes the whole string.
  interpolation: { escapeValue: false },
  parseMissingKeyHandler(key) {
    throw new Error(`Missing translation for key "${key}"`);
  },
});

// The files of one locale are deep-merged, so each module adds its own keys under `errors`.
for (const locale of LOCALES) {
  i18n.addResourceBundle(locale, 'translation', { validation: VALIDATION_MESSAGES[locale] });
  const directory = new URL(`languages/${locale}/`, import.meta.url);
  for (const fileName of readdirSync(directory)) {
    const translations = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', translations, true);
  }
}

// A clone shares the resources. It is quicker than getFixedT, which copies the options of each call.
const createTranslator = (lng) => Object.assign(i18n.cloneInstance({ lng }).t, { lng });
const translatorsByLocale = new Map(LOCALES.map((locale) => [locale, createTranslator(locale)]));

/** Returns i18next's `t` for a profile's locale or an Accept-Language header. `t.lng` is its locale. */
export function getTranslator(languageTag) {
  return translatorsByLocale.get(resolveLocale(languageTag));
}
