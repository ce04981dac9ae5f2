import { act, screen } from '@testing-library/react-native';

import { lockParentAccess } from '../../services/session';
import { apiStub, buildPage, buildToday, enterPin, fillField, PARENT_TOKEN, pressButton } from '../../testing';
import { renderApp } from '../../testing/renderApp';

beforeEach(async () => {
  apiStub.respond('GET /families/family-1/today', buildToday());
  apiStub.respond('GET /instances', buildPage([]));
  apiStub.respond('POST /members/mom/pin-check', { parentToken: PARENT_TOKEN });
  await renderApp({ profile: 'parent' });
  await screen.findByText('Mia');
});

it('hides the parent screens without unmounting them', async () => {
  await act(lockParentAccess);

  expect(screen.queryByRole('tab', { name: 'Tasks' })).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Tasks', includeHiddenElements: true })).toBeOnTheScreen();
});

it('reveals the parent screens after the PIN', async () => {
  await act(lockParentAccess);

  await enterPin('2468');

  expect(await screen.findByText('Mia')).toBeOnTheScreen();
});

it('lets a child reach the Profile Picker', async () => {
  await act(lockParentAccess);

  await pressButton('Switch profile');

  expect(screen.getByText("Who's here?")).toBeOnTheScreen();
});

it('drops the data of the mounted screens', async () => {
  await act(lockParentAccess);

  expect(screen.queryByText('Mia', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

it('keeps an unsaved task', async () => {
  await pressButton('Add first task');
  await fillField('Title', 'Feed the cat');

  await act(lockParentAccess);
  await enterPin('2468');

  expect(await screen.findByDisplayValue('Feed the cat')).toBeOnTheScreen();
});
