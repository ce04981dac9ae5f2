import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { i18n, selectLanguageTag } from '../i18n';

/** Follows the device's language list, which Android changes without restarting the app. Mounted once. */
export function useDeviceLanguage(): void {
  const languageTag = selectLanguageTag(useLocales());

  useEffect(() => {
    if (languageTag !== i18n.language) void i18n.changeLanguage(languageTag);
  }, [languageTag]);
}
