import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import { apiStub, buildPage, buildToday, pressButton, renderWithProviders } from '../../testing';
import { parseLocalDate } from '../../utils/localDate';

const vacation = { id: 'day-off-1', reason: 'vacation', startDate: '2027-01-10', endDate: '2027-01-15' };

async function openDaysOff(daysOff = []) {
  apiStub.respond('GET /families/family-1/today', buildToday());
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('GET /days-off', buildPage(daysOff));
  const { device } = await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton('Days off');
  return device;
}

async function pickLastDay(device, date) {
  await pressButton(/^Last day/);
  await act(async () => device.DateTimePicker.mock.lastCall[0].onSelect(parseLocalDate(date)));
}

it("saves a day off for everyone on the family's today", async () => {
  apiStub.respond('POST /days-off', vacation);
  await openDaysOff();

  await pressButton('Add days off');
  await pressButton('Save days off');

  await screen.findByText('Days off saved');
  const expected = { reason: 'vacation', startDate: '2027-01-12', endDate: '2027-01-12' };
  expect(apiStub.getRequests('POST /days-off')[0].body).toEqual(expected);
});

it('keeps the form when saving fails', async () => {
  apiStub.fail('POST /days-off', 'network');
  await openDaysOff();
  await pressButton('Add days off');
  await userEvent.press(screen.getByRole('radio', { name: 'Sick' }));

  await pressButton('Save days off');

  await screen.findByText(/can't reach Tidystar/);
  expect(screen.getByRole('radio', { name: 'Sick' })).toBeChecked();
});

it('clears the error of a range that is too long to repeat once it is shortened', async () => {
  const device = await openDaysOff();
  await pressButton('Add days off');
  await pickLastDay(device, '2027-01-25');
  await userEvent.press(screen.getByRole('radio', { name: 'Every week' }));
  await pressButton('Save days off');
  await screen.findByText(/^To repeat/);

  await pickLastDay(device, '2027-01-13');

  await waitFor(() => expect(screen.queryByText(/^To repeat/)).toBeNull());
});

it.each([
  [/End them today/, false],
  [/Remove them all/, true],
])('removes a running range through %s with includePast %s', async (choice, includePast) => {
  apiStub.respond('DELETE /days-off/day-off-1');
  await openDaysOff([vacation]);

  await pressButton(/^Remove Everyone/);
  await pressButton(choice);

  await screen.findByText('Days off removed');
  expect(apiStub.getRequests('DELETE /days-off/day-off-1')[0].params).toEqual({ includePast });
});
