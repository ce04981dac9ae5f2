import { screen, userEvent } from '@testing-library/react-native';

import {
  apiStub,
  buildChild,
  buildMe,
  buildParent,
  fillField,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../../testing';
import { AdjustStarsButton } from './AdjustStarsButton';

async function openSheet(starBalance) {
  const me = buildMe({ members: [buildParent(), buildChild({ starBalance })] });
  await renderWithProviders(<AdjustStarsButton childId="mia" />, { profile: 'parent', me });
  await pressButton('Adjust stars');
}

async function enterPenalty(amount) {
  await userEvent.press(screen.getByRole('radio', { name: 'Penalty' }));
  await fillField('Stars', amount);
  await fillField('Reason', 'Left the bike out');
}

it('requires a reason', async () => {
  await openSheet(0);

  await pressButton('Give 5 stars');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /adjustments')).toEqual([]);
});

it('previews the cap of a penalty above the balance', async () => {
  await openSheet(4);

  await enterPenalty('10');

  expect(screen.getByText('Mia has 4 stars, so only 4 will be taken.')).toBeOnTheScreen();
});

it('previews no cap for a penalty equal to the balance', async () => {
  await openSheet(4);

  await enterPenalty('4');

  expect(screen.queryByText(/will be taken/)).toBeNull();
});

it('sends the entered amount and leaves the cap to the server', async () => {
  await openSheet(4);

  await enterPenalty('10');
  await pressButton('Take 4 stars');

  const expected = { childId: 'mia', kind: 'penalty', amount: 10, reason: 'Left the bike out' };
  expect(apiStub.getRequests('POST /adjustments')[0].body).toEqual(expected);
});

it('reports a cap that the preview did not predict', async () => {
  apiStub.respond('POST /adjustments', { appliedAmount: 2, capped: true, starBalance: 0 });
  await openSheet(20);

  await enterPenalty('10');
  await pressButton('Take 10 stars');

  expect(await screen.findByText('Mia had only 2 stars, so the penalty was capped at 2.')).toBeOnTheScreen();
});

it('disables a penalty on a balance of 0', async () => {
  await openSheet(0);

  await enterPenalty('10');

  expect(screen.getByRole('button', { name: 'No stars to take' })).toBeDisabled();
});

it('says that saving needs a connection while offline', async () => {
  await openSheet(0);

  await setOnline(false);

  expect(screen.getByText(/Saving needs a connection/)).toBeOnTheScreen();
});

it('asks before discarding a typed reason', async () => {
  await openSheet(0);
  await fillField('Reason', 'Helped out');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
