import { screen } from '@testing-library/react-native';

import { ParentNavigator } from '../../navigation/ParentNavigator';
import {
  apiStub,
  buildChildToday,
  buildInstance,
  buildPage,
  buildToday,
  pressButton,
  renderWithProviders,
  setOnline,
} from '../../testing';

const SUBMITTED_AT = '2027-01-12T14:29:00Z';

async function openChildDay(overrides) {
  const children = [buildChildToday({ instances: [buildInstance(overrides)] })];
  apiStub.respond('GET /families/family-1/today', buildToday({ children }));
  apiStub.respond('GET /instances', buildPage([]));
  await renderWithProviders(<ParentNavigator />, { profile: 'parent' });
  await pressButton(/^Mia/);
}

async function openInstanceActions(overrides) {
  await openChildDay(overrides);
  await pressButton(/Brush teeth/);
}

it('rejects a pending submission', async () => {
  const route = 'POST /instances/instance-1/review';
  apiStub.respond(route, buildInstance({ state: 'rejected' }));
  await openInstanceActions({ state: 'pending', submittedAt: SUBMITTED_AT });

  await pressButton('Reject');
  await pressButton('Send back');

  await screen.findByText('Sent back to Mia');
  expect(apiStub.getRequests(route)[0].body).toEqual({ decision: 'reject', expectedSubmittedAt: SUBMITTED_AT });
});

it('marks a date whose instances are all excused', async () => {
  await openChildDay({ excuse: 'sick' });

  expect(await screen.findByLabelText('Excused')).toBeOnTheScreen();
});

it('revokes an excuse', async () => {
  apiStub.respond('DELETE /instances/instance-1/excuse', buildInstance());
  await openInstanceActions({ excuse: 'single' });

  await pressButton('Take back the excuse');

  expect(await screen.findByText('“Brush teeth” counts again')).toBeOnTheScreen();
});

it('disables excusing while offline', async () => {
  await openInstanceActions({ state: 'open' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Excuse' })).toBeDisabled();
});
