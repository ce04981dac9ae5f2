import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// A new language is a directory that mirrors en/ and one entry here.
const resources = { en: { translation: en } };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLocales()[0].languageCode ?? 'en',
  supportedLngs: Object.keys(resources),
  fallbackLng: 'en',
  // React Native renders strings as text, so HTML escaping would corrupt names such as "O'Neil".
  interpolation: { escapeValue: false },
});
