import { getLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { de } from './de';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const FALLBACK_LANGUAGE = 'en';

// Hermes has no Intl.PluralRules, so i18next selects `_one` for 1 and `_other` for any other count.
// That is correct for these languages; one with other plural rules needs a polyfill.
export const resources = { en: { translation: en }, es: { translation: es }, de: { translation: de } };

/** Returns the first of `locales` that has a translation, with its region ("es-MX"), which dates and numbers follow. */
export function selectLanguageTag(locales: Locale[]): string {
  return (
    locales.find(({ languageCode }) => languageCode && languageCode in resources)?.languageTag ?? FALLBACK_LANGUAGE
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: selectLanguageTag(getLocales()),
  load: 'languageOnly',
  fallbackLng: FALLBACK_LANGUAGE,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "O'Neil".
  interpolation: { escapeValue: false },
});
