import { act, screen } from '@testing-library/react-native';

import { lockParentAccess } from '../../services/session';
import { apiStub, enterPin, PARENT_TOKEN, pressButton } from '../../testing';
import { renderApp } from '../../testing/renderApp';

beforeEach(async () => {
  await renderApp({ profile: 'parent' });
  await act(lockParentAccess);
});

it('hides the parent screens without unmounting them', () => {
  expect(screen.queryByRole('tab', { name: 'Tasks' })).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Tasks', includeHiddenElements: true })).toBeOnTheScreen();
});

it('reveals the parent screens after the PIN', async () => {
  apiStub.respond('POST /members/mom/pin-check', { parentToken: PARENT_TOKEN });

  await enterPin('2468');

  expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
});

it('lets a child reach the Profile Picker', async () => {
  await pressButton('Switch profile');

  expect(screen.getByText("Who's here?")).toBeOnTheScreen();
});
