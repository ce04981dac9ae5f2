import { AppState } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';
import { arrangeSession, PARENT_TOKEN } from '../testing';
import { startBackgroundLock } from './backgroundLock';

afterEach(() => jest.useRealTimers());

it.each([
  { isPersonalDevice: false, elapsedSeconds: 29, expected: PARENT_TOKEN },
  { isPersonalDevice: false, elapsedSeconds: 30, expected: null },
  { isPersonalDevice: true, elapsedSeconds: 899, expected: PARENT_TOKEN },
  { isPersonalDevice: true, elapsedSeconds: 900, expected: null },
  { isPersonalDevice: true, elapsedSeconds: -60, expected: null },
])(
  'leaves the parent token $expected after $elapsedSeconds s in the background (personal: $isPersonalDevice)',
  ({ isPersonalDevice, elapsedSeconds, expected }) => {
    jest.useFakeTimers();
    arrangeSession({ profile: 'parent' });
    usePreferencesStore.setState({ isPersonalDevice });
    startBackgroundLock();
    const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    changeAppState('background');
    jest.setSystemTime(Date.now() + elapsedSeconds * 1000);
    changeAppState('active');

    expect(useSessionStore.getState().parentToken).toBe(expected);
  },
);
