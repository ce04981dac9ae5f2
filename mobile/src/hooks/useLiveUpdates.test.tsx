import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { unlockParentAccess } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { apiStub, buildMe, FakeWebSocket, PARENT_TOKEN, renderHookWithProviders, setOnline } from '../testing';
import { useLiveUpdates } from './useLiveUpdates';

function listOpenStates() {
  return FakeWebSocket.instances.map((socket) => socket.close.mock.calls.length === 0);
}

function receiveEvent(type) {
  return act(() => FakeWebSocket.instances.at(-1).receiveEvent(type));
}

it('opens no socket for an account without a family', async () => {
  await renderHookWithProviders(useLiveUpdates, { profile: 'none', me: buildMe({ family: null, members: [] }) });

  expect(listOpenStates()).toEqual([]);
});

it('replaces the socket when a parent token arrives', async () => {
  await renderHookWithProviders(useLiveUpdates, { profile: 'none' });

  await act(() => unlockParentAccess(PARENT_TOKEN));

  expect(listOpenStates()).toEqual([false, true]);
});

it('keeps the socket when the session token is renewed', async () => {
  await renderHookWithProviders(useLiveUpdates);
  apiStub.respond('GET /me', buildMe({ sessionToken: 'renewed' }));

  await receiveEvent('family');

  await waitFor(() => expect(useSessionStore.getState().sessionToken).toBe('renewed'));
  expect(listOpenStates()).toEqual([true]);
});

it('replaces the socket on a return to the foreground', async () => {
  await renderHookWithProviders(useLiveUpdates);

  await act(() => focusManager.setFocused(false));
  await act(() => focusManager.setFocused(true));

  expect(listOpenStates()).toEqual([false, true]);
});

it('reconnects without delay when the connection returns', async () => {
  await renderHookWithProviders(useLiveUpdates);

  await setOnline(false);
  await setOnline(true);

  expect(listOpenStates()).toEqual([false, true]);
});

it('ends the session when GET /me confirms session_ended', async () => {
  await renderHookWithProviders(useLiveUpdates, { profile: 'none' });
  apiStub.refuse('GET /me', 401, 'session_expired');

  await receiveEvent('session_ended');

  await waitFor(() => expect(useSessionStore.getState().sessionToken).toBeNull());
});

it('keeps the session when GET /me contradicts session_ended', async () => {
  await renderHookWithProviders(useLiveUpdates, { profile: 'none' });
  apiStub.respond('GET /me', buildMe({ sessionToken: 'renewed' }));

  await receiveEvent('session_ended');

  await waitFor(() => expect(useSessionStore.getState().sessionToken).toBe('renewed'));
});
