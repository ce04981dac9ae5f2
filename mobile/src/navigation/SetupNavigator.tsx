import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { FamilySetupScreen } from '../screens/auth/FamilySetupScreen';
import type { SetupStackParams } from './types';

const Stack = createNativeStackNavigator<SetupStackParams>();

/** The screens of an account that has no family. */
export function SetupNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
    </Stack.Navigator>
  );
}
