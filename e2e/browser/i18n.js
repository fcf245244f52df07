import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { MOBILE_DIRECTORY } from '@stoopside/dev/expoCli';
import { LOCALES } from '@stoopside/domain/locales';
import { getTranslator } from '@stoopside/server/localization/translator';
import { createInstance } from 'i18next';

// The app's own i18n module has imports that only a bundler resolves.
export const i18n = createInstance();

i18n.init({
  resources: {},
  interpolation: { escapeValue: false },
  parseMissingKeyHandler(key) {
    throw new Error(`A scene uses the unknown translation key "${key}"`);
  },
});

for (const locale of LOCALES) {
  const directory = new URL(`localization/languages/${locale}/`, MOBILE_DIRECTORY);
  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const translations = JSON.parse(readFileSync(new URL(fileName, directory), 'utf8'));
    i18n.addResourceBundle(locale, 'translation', { [basename(fileName, '.json')]: translations });
  }
}

/** Returns the app's text in the language of the scenes that are running. */
export const t = (key, options) => i18n.t(key, options);

/** Returns the server's text in the same language. */
export const translateServerText = (key, options) => getTranslator(i18n.language)(key, options);
