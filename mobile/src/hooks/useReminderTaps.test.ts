import { screen } from '@testing-library/react-native';

import { useProfileStore } from '../stores/profileStore';
import { apiStub, buildChildToday, buildInstance, buildToday, createFakeDevice } from '../testing';
import { renderApp } from '../testing/renderApp';

const REMINDER_DATA = { type: 'reminder', childId: 'mia', instanceId: 'instance-1' };

function launchFromNotification(data, profile) {
  const device = createFakeDevice();
  device.notifications.subscribeToTaps.mockImplementation((listener) => {
    listener(data);
    return () => {};
  });
  const children = [buildChildToday({ instances: [buildInstance()] })];
  apiStub.respond('GET /families/family-1/today', buildToday({ children }));
  return renderApp({ device, profile });
}

it('opens the task of the reminder that launched the app', async () => {
  await launchFromNotification(REMINDER_DATA, 'none');

  expect(await screen.findByRole('heading', { name: 'Brush teeth' })).toBeOnTheScreen();
});

it.each([
  ['a reminder after a sign-out', REMINDER_DATA, 'signedOut'],
  ['a notification that is no reminder', { type: 'review_pending', instanceId: 'instance-1' }, 'none'],
])('opens no profile for %s', async (_name, data, profile) => {
  await launchFromNotification(data, profile);

  expect(useProfileStore.getState().profile).toBeNull();
});
