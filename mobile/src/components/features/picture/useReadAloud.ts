import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useDevice } from '../../../device/DeviceContext';
import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useSpeak } from '../../../hooks/useSpeak';

/** In picture mode, reads `text` aloud when the screen gains focus and when `text` changes. Losing focus stops it. */
export function useReadAloud(text: string): void {
  const { speech } = useDevice();
  const speak = useSpeak();
  const { pictureMode } = useActiveProfile();

  useFocusEffect(
    useCallback(() => {
      if (!pictureMode || text === '') return undefined;
      speak(text);
      return () => speech.stop();
    }, [pictureMode, speak, speech, text]),
  );
}
