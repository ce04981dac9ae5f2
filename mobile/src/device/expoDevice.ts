import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { getCalendars } from 'expo-localization';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform, Share } from 'react-native';

import { LIMITS } from '../utils/limits';
import { createExpoFileSharing } from './expoFileSharing';
import { createExpoNotifications } from './expoNotifications';
import { expoPhotoFiles } from './expoPhotoFiles';
import { expoPhotoPicker } from './expoPhotoPicker';
import { expoSpeech } from './expoSpeech';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { expoSecureStorage } from './secureStorage';
import { createSentryCrashReporter } from './sentryCrashReporter';
import type { DeviceServices } from './types';

function getDeviceName(): string | undefined {
  const codePoints = Array.from(Constants.deviceName?.trim() ?? '');
  return codePoints.slice(0, LIMITS.name.max).join('') || undefined;
}

/** Android takes the preview before JavaScript can draw a cover, so only the window's FLAG_SECURE hides it. */
function setRecentsPreviewHidden(isHidden: boolean): void {
  if (Platform.OS === 'android') void (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

export function createExpoDevice(apiUrl: string, sentryDsn: string | undefined): DeviceServices {
  return {
    crashReporter: createSentryCrashReporter(sentryDsn),
    secureStorage: expoSecureStorage,
    connectivity: createNetInfoConnectivity(apiUrl),
    haptics: {
      playTap: () => void Haptics.selectionAsync(),
      playSuccess: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      playError: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    },
    speech: expoSpeech,
    sharing: {
      shareDownload: createExpoFileSharing(),
      shareText: async (text) => void (await Share.share({ message: text })),
      copyText: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    DateTimePicker: NativeDateTimePicker,
    photoPicker: expoPhotoPicker,
    photoFiles: expoPhotoFiles,
    notifications: createExpoNotifications(),
    openSettings: () => void Linking.openSettings(),
    setRecentsPreviewHidden,
    getDeviceName,
    getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
