import * as ExpoNotifications from 'expo-notifications';

import { i18n } from '../i18n';
import type { Notifications, PermissionState, Reminder } from './types';

const CHANNEL_ID = 'default';

function toPermissionState({ granted, canAskAgain }: ExpoNotifications.NotificationPermissionsStatus): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Has no effect on iOS. Android shows the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('child.reminders.channel'),
    // eslint-disable-next-line import/namespace -- The rule misses this enum, which the package does export.
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const ids = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  await createChannel();
  for (const { id, fireAt, title, body, data } of reminders) {
    // Scheduling an existing identifier replaces that notification.
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(fireAt),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionState(await ExpoNotifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermissionState(await ExpoNotifications.requestPermissionsAsync());
    },
    replaceReminders,
    async getPushToken() {
      const { type, data } = await ExpoNotifications.getDevicePushTokenAsync();
      return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
    },
    subscribeToTaps(listener) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        if (response) listener(response.notification.request.content.data);
      }
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => {
        subscription.remove();
        ExpoNotifications.clearLastNotificationResponse();
      };
    },
  };
}
