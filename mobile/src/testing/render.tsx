import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager } from '@tanstack/react-query';
import { act, render, renderHook, type RenderHookResult } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '../AppProviders';
import { ME_QUERY_KEY } from '../hooks/useMe';
import { useFlow } from '../navigation/flow';
import { FlowContainer } from '../navigation/FlowContainer';
import { queryClient } from '../services/queryClient';
import { openChildProfile, openParentProfile, startSession } from '../services/session';
import type { Me, Role } from '../types';
import { apiStub } from './apiStub';
import { createFakeDevice } from './fakeDevice';
import { buildMe, PARENT_TOKEN } from './fixtures';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export interface RenderOptions {
  /** A role opens the profile of the first member with that role. "none" is signed in with no profile open. */
  profile?: Role | 'none' | 'signedOut';
  me?: Me;
  device?: FakeDevice;
}

const Stack = createNativeStackNavigator();

/** Sets the stores, the cache and `GET /me` to the state after a sign-in. */
export function arrangeSession({ profile = 'child', me = buildMe() }: RenderOptions = {}): void {
  if (profile === 'signedOut') return;
  const { sessionToken, ...sessionInfo } = me;
  startSession({ sessionToken, parentToken: me.family ? undefined : PARENT_TOKEN });
  apiStub.respond('GET /me', me);
  queryClient.setQueryData(['session', ...ME_QUERY_KEY], sessionInfo);

  const member = me.members.find(({ role }) => role === profile);
  if (member?.role === 'child') openChildProfile(member.id);
  if (member?.role === 'parent') openParentProfile(member.id, PARENT_TOKEN);
}

/** Unmounts its children when the open profile closes, as the app does. */
function TestScreen({ hasProfile, children }: { hasProfile: boolean; children: ReactNode }): ReactNode {
  const flow = useFlow();
  if (hasProfile && !flow.activeProfile) return null;
  return (
    <FlowContainer flow={flow}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </FlowContainer>
  );
}

function createWrapper(
  device: FakeDevice,
  { profile = 'child' }: RenderOptions,
): (props: { children: ReactNode }) => ReactElement {
  return function Wrapper({ children }) {
    return (
      <AppProviders device={device}>
        <TestScreen hasProfile={profile === 'child' || profile === 'parent'}>{children}</TestScreen>
      </AppProviders>
    );
  };
}

/** Renders a component, a screen or a whole navigator inside the app's providers. Mia's profile is open by default. */
export async function renderWithProviders(
  ui: ReactElement,
  options: RenderOptions = {},
): Promise<{ device: FakeDevice }> {
  const { device = createFakeDevice() } = options;
  arrangeSession(options);
  await render(ui, { wrapper: createWrapper(device, options) });
  return { device };
}

export function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
): Promise<RenderHookResult<Result, unknown>> {
  const { device = createFakeDevice() } = options;
  arrangeSession(options);
  return renderHook(useHook, { wrapper: createWrapper(device, options) });
}

export function setOnline(isOnline: boolean): Promise<void> {
  return act(() => onlineManager.setOnline(isOnline));
}
