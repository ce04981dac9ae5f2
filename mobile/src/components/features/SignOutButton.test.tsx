import { screen } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/sessionStore';
import { enqueueSubmission } from '../../stores/submissionQueueStore';
import { buildInstance, pressButton, renderWithProviders, SESSION_TOKEN } from '../../testing';
import { SignOutButton } from './SignOutButton';

it('signs out at once when nothing is unsent', async () => {
  await renderWithProviders(<SignOutButton />, { profile: 'none' });

  await pressButton('Sign out');

  expect(useSessionStore.getState().sessionToken).toBeNull();
});

it('asks before discarding unsent submissions', async () => {
  await enqueueSubmission({ familyId: 'family-1', instance: buildInstance(), completedAt: '2027-01-12T14:00:00Z' });
  await renderWithProviders(<SignOutButton />, { profile: 'none' });

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  expect(useSessionStore.getState().sessionToken).toBe(SESSION_TOKEN);
});
