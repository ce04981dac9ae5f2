import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChildServices } from '../components/features/child/ChildServices';
import { PrivacyCover } from '../components/features/PrivacyCover';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useReminderTapListener } from '../hooks/useReminderTaps';
import { FamilyLoadingScreen } from '../screens/auth/FamilyLoadingScreen';
import { LockScreen } from '../screens/auth/LockScreen';
import { ProfilePickerScreen } from '../screens/auth/ProfilePickerScreen';
import { DeviceChildrenScreen } from '../screens/join/DeviceChildrenScreen';
import { clearProfile, leaveProfile } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { AuthNavigator } from './AuthNavigator';
import { ChildNavigator } from './ChildNavigator';
import { useFlow, type Flow } from './flow';
import { FlowContainer } from './FlowContainer';
import { ParentNavigator } from './ParentNavigator';
import { SetupNavigator } from './SetupNavigator';

const componentsByFlow: Record<Flow['name'], ComponentType> = {
  auth: AuthNavigator,
  loading: FamilyLoadingScreen,
  setup: SetupNavigator,
  deviceChildren: DeviceChildrenScreen,
  picker: ProfilePickerScreen,
  child: ChildNavigator,
  parent: ParentNavigator,
};

export function RootNavigator(): ReactElement {
  const flow = useFlow();
  const hasParentToken = useSessionStore((session) => session.parentToken !== null);
  const isLocked = !hasParentToken && (flow.name === 'parent' || flow.name === 'setup');
  const FlowComponent = componentsByFlow[flow.name];
  useLiveUpdates();

  // The server's data can also select these flows: after a sign-in, or when the member or the family was deleted.
  useEffect(() => {
    if (flow.name === 'picker') leaveProfile();
    if (flow.name === 'setup') clearProfile();
  }, [flow.name]);
  // After the effect above, which would otherwise close the profile that a cold start's tap opens.
  useReminderTapListener();

  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} className="flex-1">
        <FlowContainer flow={flow}>
          <FlowComponent />
        </FlowContainer>
      </View>
      <ChildServices />
      {isLocked && <LockScreen parent={flow.activeProfile?.member} />}
      {flow.name === 'parent' && <PrivacyCover />}
    </>
  );
}
