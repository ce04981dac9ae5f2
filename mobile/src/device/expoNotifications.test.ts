import * as ExpoNotifications from 'expo-notifications';

import { createExpoNotifications } from './expoNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'planned' }, { identifier: 'obsolete' }]),
  cancelScheduledNotificationAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER = { id: 'planned', fireAt: '2027-01-12T23:45:00Z', title: 'Mia', body: 'Brush teeth', data: {} };

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (status, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createExpoNotifications().getPermission()).toBe(expected);
});

it("creates Android's channel before the permission prompt", async () => {
  await createExpoNotifications().requestPermission();

  const [channelCallIndex] = ExpoNotifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [promptCallIndex] = ExpoNotifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(promptCallIndex);
});

it('cancels only the notifications that are not planned', async () => {
  await createExpoNotifications().replaceReminders([REMINDER]);

  expect(ExpoNotifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['obsolete']]);
});

it('schedules a reminder for its instant', async () => {
  await createExpoNotifications().replaceReminders([REMINDER]);

  const expected = { identifier: 'planned', trigger: { type: 'date', date: new Date(REMINDER.fireAt) } };
  expect(ExpoNotifications.scheduleNotificationAsync.mock.calls).toMatchObject([[expected]]);
});
