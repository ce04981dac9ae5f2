import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { invalidateTopics } from '../services/queryClient';
import { useSessionStore } from '../stores/sessionStore';
import { apiStub, buildChild, buildDevice, buildMe, buildParent, setOnline } from '../testing';
import { renderApp } from '../testing/renderApp';

const PICKER_TITLE = "Who's here?";

function refetchFamily() {
  return act(() => invalidateTopics(['family']));
}

function changeAppState(appState) {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
  return act(() => listeners.forEach(([, listener]) => listener(appState)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

it('starts on Welcome without a session', async () => {
  await renderApp({ profile: 'signedOut' });

  expect(screen.getByRole('button', { name: 'Create a family' })).toBeOnTheScreen();
});

it("opens a child's profile without a PIN", async () => {
  await renderApp({ profile: 'none' });

  await userEvent.press(screen.getByRole('button', { name: 'Mia, 0 stars' }));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

it('lists the profiles while offline', async () => {
  await renderApp({ profile: 'none' });

  await setOnline(false);

  expect(screen.getByText("You're offline. We'll catch up later.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mia, 0 stars' })).toBeEnabled();
});

it('lists only the children who may use the device', async () => {
  const members = [buildParent(), buildChild(), buildChild({ id: 'leo', displayName: 'Leo' })];
  await renderApp({ profile: 'none', me: buildMe({ members, device: buildDevice({ allowedChildIds: ['leo'] }) }) });

  expect(screen.getByText('Leo')).toBeOnTheScreen();
  expect(screen.queryByText('Mia')).not.toBeOnTheScreen();
});

it("returns to the Profile Picker when the open profile's child is deleted", async () => {
  await renderApp({ profile: 'child' });

  apiStub.respond('GET /me', buildMe({ members: [buildParent()] }));
  await refetchFamily();

  expect(await screen.findByText(PICKER_TITLE)).toBeOnTheScreen();
});

it('drops the parent token when the Profile Picker is opened', async () => {
  await renderApp({ profile: 'parent' });

  await userEvent.press(screen.getByRole('button', { name: 'Switch profile' }));

  expect(screen.getByText(PICKER_TITLE)).toBeOnTheScreen();
  expect(useSessionStore.getState().parentToken).toBeNull();
});

it('returns to Welcome with an explanation when the session has expired', async () => {
  await renderApp({ profile: 'child' });

  apiStub.refuse('GET /me', 401, 'session_expired');
  await refetchFamily();

  expect(await screen.findByText(/This device was signed out/)).toBeOnTheScreen();
});

describe('the privacy cover', () => {
  it.each(['inactive', 'background'])("covers a parent's screen while the app is %s", async (appState) => {
    await renderApp({ profile: 'parent' });

    await changeAppState(appState);

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  });

  it('is removed when the app is active again', async () => {
    await renderApp({ profile: 'parent' });
    await changeAppState('inactive');

    await changeAppState('active');

    expect(screen.queryByTestId('privacy-cover')).not.toBeOnTheScreen();
  });
});
