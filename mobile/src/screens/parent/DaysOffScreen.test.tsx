import { screen, userEvent } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import { apiStub, buildPage, buildToday, pressButton, renderWithProviders } from '../../testing';

const vacation = { id: 'day-off-1', reason: 'vacation', startDate: '2027-01-10', endDate: '2027-01-15' };

async function openDaysOff(daysOff = []) {
  apiStub.respond('GET /families/family-1/today', buildToday());
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('GET /days-off', buildPage(daysOff));
  await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton('Days off');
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
