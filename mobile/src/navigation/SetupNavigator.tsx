import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';

import { useMe } from '../hooks/useMe';
import { FamilySetupScreen } from '../screens/auth/FamilySetupScreen';
import { JoinAsParentScreen } from '../screens/join/JoinAsParentScreen';
import { JoinRequestScreen } from '../screens/join/JoinRequestScreen';
import { setParentInviteCode, useParentInviteStore } from '../stores/parentInviteStore';
import type { OwnJoinRequest } from '../types';
import type { SetupStackParams } from './types';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<SetupStackParams>();

/** The screens of an account that has no family. */
export function SetupNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  const isJoining = useParentInviteStore(({ inviteCode }) => inviteCode !== null);
  const pendingRequest = useMe().data?.joinRequest;
  // Outlives the pending request, so that the screen can say that it was declined.
  const [shownRequest, setShownRequest] = useState<OwnJoinRequest>();
  if (pendingRequest && pendingRequest.id !== shownRequest?.id) setShownRequest(pendingRequest);

  useEffect(() => () => setParentInviteCode(null), []);

  if (shownRequest) {
    return <JoinRequestScreen request={shownRequest} onDismiss={() => setShownRequest(undefined)} />;
  }
  return (
    <Stack.Navigator initialRouteName={isJoining ? 'JoinAsParent' : 'FamilySetup'} screenOptions={screenOptions}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
      <Stack.Screen name="JoinAsParent" component={JoinAsParentScreen} />
    </Stack.Navigator>
  );
}
