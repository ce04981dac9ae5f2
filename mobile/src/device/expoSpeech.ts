import * as ExpoSpeech from 'expo-speech';

import type { Speech } from './types';

export const expoSpeech: Speech = {
  speak(text, language) {
    // Without this, the text waits for the end of the previous one.
    void ExpoSpeech.stop();
    // With the app's audio session, the silent switch of an iPhone would mute the voice.
    ExpoSpeech.speak(text, { language, rate: 0.9, useApplicationAudioSession: false });
  },
  stop: () => void ExpoSpeech.stop(),
};
