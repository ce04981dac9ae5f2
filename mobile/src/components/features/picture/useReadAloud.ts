import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useSpeak } from '../../../hooks/useSpeak';

/** In picture mode, reads `text` aloud when the screen gains focus and when `text` changes. Losing focus stops it. */
export function useReadAloud(text: string): void {
  const { speech } = useDevice();
  const speak = useSpeak();
  const { pictureMode } = useActiveProfile();
  const isFocused = useIsFocused();

  // useFocusEffect's cleanup would run after the next screen's effect, and stop that screen's text.
  useEffect(() => {
    if (!isFocused || !pictureMode || text === '') return undefined;
    speak(text);
    return () => speech.stop();
  }, [isFocused, pictureMode, speak, speech, text]);
}
