import type { Notifications } from '../src/device/types';
import { getPermission, requestPermission } from './browserPermissions';

const TAP_EVENT = 'tidystar.notificationTap';
const pushToken = `browser-${Math.random().toString(36).slice(2)}`;

/**
 * Nothing rings: the reminders are written to the localStorage key `tidystar.scheduledReminders`.
 * A `tidystar.notificationTap` CustomEvent on `window`, with a notification's data as its detail, simulates a tap.
 */
export const browserNotifications: Notifications = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: async () => requestPermission('notifications'),
  replaceReminders: async (reminders) => localStorage.setItem('tidystar.scheduledReminders', JSON.stringify(reminders)),
  getPushToken: async () => ({ token: pushToken, platform: 'ios' }),
  subscribeToTaps(listener) {
    const handleTap = (event: Event): void => listener((event as CustomEvent).detail);
    window.addEventListener(TAP_EVENT, handleTap);
    return () => window.removeEventListener(TAP_EVENT, handleTap);
  },
};
