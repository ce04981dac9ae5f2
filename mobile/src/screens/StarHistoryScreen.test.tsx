import { screen } from '@testing-library/react-native';

import { apiStub, buildPage, buildTransaction, renderWithProviders } from '../testing';
import { StarHistoryScreen } from './StarHistoryScreen';

async function renderHistory(transactions) {
  apiStub.respond('GET /members/mia/transactions', buildPage(transactions));
  await renderWithProviders(<StarHistoryScreen route={{ params: { childId: 'mia' } }} />);
}

it('shows the change and the balance after it', async () => {
  await renderHistory([buildTransaction({ kind: 'purchase', amount: -20, balanceAfter: 1010 })]);

  expect(await screen.findByText('−20')).toBeOnTheScreen();
  expect(screen.getByText('Total 1,010')).toBeOnTheScreen();
});

it('shows the reason and the parent of a penalty', async () => {
  const fields = { kind: 'penalty', title: undefined, reason: 'Left the bike out', parentName: 'Mom', amount: -4 };
  await renderHistory([buildTransaction(fields)]);

  expect(await screen.findByText('Left the bike out')).toBeOnTheScreen();
  expect(screen.getByText(/^Penalty · Mom/)).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No stars yet')).toBeOnTheScreen();
});
