import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ChildServices } from '../components/features/child/ChildServices';
import { ReminderSettings } from '../components/features/reminder/ReminderSettings';
import { endSession } from '../services/session';
import {
  apiStub,
  buildChildToday,
  buildInstance,
  buildToday,
  createFakeDevice,
  pressButton,
  renderWithProviders,
} from '../testing';
import { renderApp } from '../testing/renderApp';

let device;

function waitForReminderIds(expected) {
  return waitFor(() =>
    expect(device.notifications.replaceReminders.mock.lastCall?.[0].map(({ id }) => id)).toEqual(expected),
  );
}

beforeEach(() => {
  device = createFakeDevice();
  const instances = [buildInstance({ reminderAt: new Date(Date.now() + 3_600_000).toISOString() })];
  apiStub.respond('GET /families/family-1/today', buildToday({ children: [buildChildToday({ instances })] }));
});

it('requests no permission before the child accepts the offer', async () => {
  device.notifications.getPermission.mockResolvedValue('undetermined');

  await renderApp({ device });
  await screen.findByRole('button', { name: 'Turn on reminders' });

  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
});

it('schedules after the child accepts the offer', async () => {
  device.notifications.getPermission.mockResolvedValue('undetermined');
  await renderApp({ device });
  await waitForReminderIds([]);

  await pressButton('Turn on reminders');

  await waitForReminderIds(['instance-1']);
});

it('offers the system settings after a refusal', async () => {
  device.notifications.getPermission.mockResolvedValue('denied');
  await renderWithProviders(<ReminderSettings />, { device });

  await pressButton('Open Settings');

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

it('cancels the reminders on sign-out', async () => {
  await renderApp({ device });
  await waitForReminderIds(['instance-1']);

  await act(endSession);

  await waitForReminderIds([]);
});

it("cancels a child's reminders when the switch is turned off", async () => {
  await renderWithProviders(
    <>
      <ChildServices />
      <ReminderSettings />
    </>,
    { device },
  );
  await waitForReminderIds(['instance-1']);

  await userEvent.press(screen.getByRole('switch', { name: 'Reminders for Mia' }));

  await waitForReminderIds([]);
});
