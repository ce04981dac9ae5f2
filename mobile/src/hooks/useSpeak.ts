import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../device/DeviceContext';

/** Returns a function that reads `text` aloud in the app's language. */
export function useSpeak(): (text: string) => void {
  // Android's speech engine takes a language without a region.
  const language = useTranslation().i18n.language.replace(/-.*/, '');
  const { speech } = useDevice();
  return useCallback((text) => speech.speak(text, language), [speech, language]);
}
