import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { apiStub, arrangeSession } from '../testing';
import { signOut } from './auth';
import { queryClient } from './queryClient';
import { endSession, leaveProfile, lockParentAccess, openChildProfile, renewSession } from './session';

it.each([
  ['leaving the profile', leaveProfile],
  ["opening a child's profile", () => openChildProfile('mia')],
  ['locking', lockParentAccess],
])('drops the parent token and its data on %s', (_name, changeSession) => {
  arrangeSession({ profile: 'parent' });
  queryClient.setQueryData(['parent', 'tasks'], []);

  changeSession();

  expect(useSessionStore.getState().parentToken).toBeNull();
  expect(queryClient.getQueryData(['parent', 'tasks'])).toBeUndefined();
});

it("keeps the child side's data on leaving the parent profile", () => {
  arrangeSession({ profile: 'parent' });

  leaveProfile();

  expect(queryClient.getQueryData(['session', 'me'])).toBeDefined();
});

it('ignores a renewal that arrives after the session ended', () => {
  arrangeSession();
  endSession();

  renewSession('renewed');

  expect(useSessionStore.getState().sessionToken).toBeNull();
});

it('signs out although the server is unreachable', () => {
  arrangeSession();
  apiStub.fail('POST /auth/logout', 'network');

  signOut();

  expect(useSessionStore.getState()).toMatchObject({ sessionToken: null, hasExpired: false });
});

it('does not pass the personal device setting on to the next session', () => {
  arrangeSession();
  usePreferencesStore.getState().setIsPersonalDevice(true);

  endSession();

  expect(usePreferencesStore.getState().isPersonalDevice).toBe(false);
});
