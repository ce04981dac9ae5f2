import type { DeviceServices } from '../src/device/types';
import { createBrowserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { saveDownload } from './browserDownloads';
import { browserNotifications } from './browserNotifications';
import { browserPhotoFiles, browserPhotoPicker } from './browserPhotos';
import { browserSpeech } from './browserSpeech';

/** Stand-ins for the phone features that the browser preview lacks. */
export function createBrowserDevice(apiUrl: string): DeviceServices {
  return {
    secureStorage: {
      readSessionToken: async () => localStorage.getItem('tidystar.sessionToken'),
      writeSessionToken: async (token) => localStorage.setItem('tidystar.sessionToken', token),
      deleteSessionToken: async () => localStorage.removeItem('tidystar.sessionToken'),
      readTokensToRevoke: async () => JSON.parse(localStorage.getItem('tidystar.tokensToRevoke') ?? '[]'),
      writeTokensToRevoke: async (tokens) => localStorage.setItem('tidystar.tokensToRevoke', JSON.stringify(tokens)),
    },
    connectivity: createBrowserConnectivity(apiUrl),
    haptics: { playTap: () => {}, playSuccess: () => {}, playError: () => {} },
    speech: browserSpeech,
    sharing: {
      shareDownload: saveDownload,
      shareText: (text) => navigator.clipboard.writeText(text),
      copyText: (text) => navigator.clipboard.writeText(text),
    },
    DateTimePicker: BrowserDateTimePicker,
    photoPicker: browserPhotoPicker,
    photoFiles: browserPhotoFiles,
    notifications: browserNotifications,
    openSettings: () => console.info('A phone opens the system settings here.'),
    crashReporter: { reportError: console.error },
    setRecentsPreviewHidden: () => {},
    getDeviceName: () => 'Browser preview',
    getTimezone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
