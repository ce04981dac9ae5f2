import type { Speech } from '../src/device/types';

export const browserSpeech: Speech = {
  speak(text, language) {
    // A headless browser has no voice, so the end-to-end flows read the text from the console.
    console.info(`Speaking: ${text}`);
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: language }));
  },
  stop: () => speechSynthesis.cancel(),
};
