import { waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../stores/sessionStore';
import { apiStub, arrangeSession, createFakeDevice, SESSION_TOKEN, setOnline } from '../testing';
import { signOut } from './auth';
import { revokeSession, startRevocationSender, useRevocationStore } from './sessionRevocation';
import { restoreStoredState } from './startup';

const LOGOUT = 'POST /auth/logout';

let secureStorage;
let stopSender;

beforeEach(() => {
  ({ secureStorage } = createFakeDevice());
  stopSender = startRevocationSender(secureStorage);
  apiStub.respond(LOGOUT);
});

afterEach(() => stopSender());

function waitUntilRevoked() {
  return waitFor(() => expect(useRevocationStore.getState().tokens).toEqual([]));
}

async function signOutOffline() {
  arrangeSession({ profile: 'parent' });
  await setOnline(false);
  signOut();
  await waitFor(() => expect(apiStub.getRequests(LOGOUT)).toHaveLength(1));
}

it('stores the session token of an offline sign-out', async () => {
  await signOutOffline();

  expect(secureStorage.writeTokensToRevoke).toHaveBeenLastCalledWith([SESSION_TOKEN]);
});

it('repeats an offline sign-out on reconnect', async () => {
  await signOutOffline();

  await setOnline(true);

  await waitUntilRevoked();
  expect(apiStub.getRequests(LOGOUT).map(({ token }) => token)).toEqual([SESSION_TOKEN, SESSION_TOKEN]);
});

it('revokes a stored token after a restart', async () => {
  stopSender();
  secureStorage.readTokensToRevoke.mockResolvedValue(['stored']);
  await restoreStoredState(secureStorage);

  stopSender = startRevocationSender(secureStorage);

  await waitUntilRevoked();
  expect(apiStub.getRequests(LOGOUT)).toMatchObject([{ token: 'stored' }]);
});

it('keeps the current session when an earlier one is already gone', async () => {
  arrangeSession();
  apiStub.refuse(LOGOUT, 401, 'session_expired');

  revokeSession('earlier');

  await waitUntilRevoked();
  expect(useSessionStore.getState().sessionToken).toBe(SESSION_TOKEN);
});
