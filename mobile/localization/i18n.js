import { DEFAULT_LOCALE } from '@stoopside/domain/locales';
import { VALIDATION_MESSAGES } from '@stoopside/domain/validationMessages';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './languages/en';
import es from './languages/es';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  resources: {
    en: { translation: { ...en, validation: VALIDATION_MESSAGES.en } },
    es: { translation: { ...es, validation: VALIDATION_MESSAGES.es } },
  },
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});
