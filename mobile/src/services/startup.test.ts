import { onlineManager } from '@tanstack/react-query';

import { useSessionStore } from '../stores/sessionStore';
import { apiStub, createFakeDevice } from '../testing';
import { sendRequest } from './client';
import { endSession, startSession } from './session';
import { connectDevice, restoreStoredState } from './startup';

let device;
let disconnect;

beforeEach(() => {
  device = createFakeDevice();
  disconnect = connectDevice('https://api.example.com', device);
});

afterEach(() => disconnect());

it('restores the session token', async () => {
  device.secureStorage.readSessionToken.mockResolvedValue('stored');

  await restoreStoredState(device.secureStorage);

  expect(useSessionStore.getState()).toMatchObject({ sessionToken: 'stored', parentToken: null });
});

it('starts signed out when secure storage is unreadable', async () => {
  device.secureStorage.readSessionToken.mockRejectedValue(new Error('keystore unavailable'));

  await restoreStoredState(device.secureStorage);

  expect(useSessionStore.getState().sessionToken).toBeNull();
});

it('stores the session token and not the parent token', () => {
  startSession({ sessionToken: 'session', parentToken: 'parent' });

  expect(device.secureStorage.writeSessionToken.mock.calls).toEqual([['session']]);
});

it('deletes the stored token when the session ends', () => {
  startSession({ sessionToken: 'session' });

  endSession();

  expect(device.secureStorage.deleteSessionToken).toHaveBeenCalledTimes(1);
});

it('goes offline when the device reports the server as unreachable', () => {
  const [reportReachability] = device.connectivity.subscribe.mock.lastCall;

  reportReachability(false);

  expect(onlineManager.isOnline()).toBe(false);
});

it('checks reachability when a request gets no response', async () => {
  apiStub.fail('GET /tasks', 'network');

  await expect(sendRequest('GET', '/tasks')).rejects.toThrow();

  expect(device.connectivity.refresh).toHaveBeenCalledTimes(1);
});
