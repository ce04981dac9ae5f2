import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '../components/layout';
import { useParentBanners } from '../hooks/useParentBanners';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { usePendingCount } from '../hooks/useReviews';
import { FamilyCreatedScreen } from '../screens/auth/FamilyCreatedScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { AddChildScreen } from '../screens/parent/AddChildScreen';
import { ChildDayScreen } from '../screens/parent/ChildDayScreen';
import { DayOffEditorScreen } from '../screens/parent/DayOffEditorScreen';
import { DaysOffScreen } from '../screens/parent/DaysOffScreen';
import { IdeasScreen } from '../screens/parent/IdeasScreen';
import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { RewardEditorScreen } from '../screens/parent/RewardEditorScreen';
import { RewardsScreen } from '../screens/parent/RewardsScreen';
import { SettingsScreen } from '../screens/parent/SettingsScreen';
import { StatsScreen } from '../screens/parent/StatsScreen';
import { TaskEditorScreen } from '../screens/parent/TaskEditorScreen';
import { TasksScreen } from '../screens/parent/TasksScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { ChangePinScreen } from '../screens/settings/ChangePinScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DeleteFamilyScreen } from '../screens/settings/DeleteFamilyScreen';
import { DevicesScreen } from '../screens/settings/DevicesScreen';
import { EditChildScreen } from '../screens/settings/EditChildScreen';
import { EditDeviceScreen } from '../screens/settings/EditDeviceScreen';
import { ExportScreen } from '../screens/settings/ExportScreen';
import { FamilyNameScreen } from '../screens/settings/FamilyNameScreen';
import { InviteCodeScreen } from '../screens/settings/InviteCodeScreen';
import { MembersScreen } from '../screens/settings/MembersScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { OwnProfileScreen } from '../screens/settings/OwnProfileScreen';
import { TimezoneScreen } from '../screens/settings/TimezoneScreen';
import { StarHistoryScreen } from '../screens/StarHistoryScreen';
import { useProfileStore } from '../stores/profileStore';
import type { ParentStackParams, ParentTabParams } from './types';
import { useStackScreenOptions } from './useStackScreenOptions';

const Tab = createBottomTabNavigator<ParentTabParams>();
const Stack = createNativeStackNavigator<ParentStackParams>();

function ParentTabs(): ReactElement {
  const { t } = useTranslation();
  const pendingCount = usePendingCount();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Review"
        component={ParentHomeScreen}
        options={{
          title: t('shell.tabs.review'),
          tabBarIcon: createTabIcon('checkmark-circle'),
          tabBarBadge: pendingCount || undefined,
        }}
      />
      <Tab.Screen
        name="Tasks"
        component={TasksScreen}
        options={{ title: t('shell.tabs.tasks'), tabBarIcon: createTabIcon('list') }}
      />
      <Tab.Screen
        name="Rewards"
        component={RewardsScreen}
        options={{ title: t('shell.tabs.rewards'), tabBarIcon: createTabIcon('gift') }}
      />
      <Tab.Screen
        name="Feed"
        component={FeedScreen}
        options={{ title: t('shell.tabs.feed'), tabBarIcon: createTabIcon('newspaper') }}
      />
      <Tab.Screen
        name="Stats"
        component={StatsScreen}
        options={{ title: t('shell.tabs.stats'), tabBarIcon: createTabIcon('stats-chart') }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('shell.tabs.settings'), tabBarIcon: createTabIcon('settings') }}
      />
    </Tab.Navigator>
  );
}

export function ParentNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  const editorOptions = useStackScreenOptions('slide_from_bottom');
  const isNewFamily = useProfileStore(({ profile }) => profile?.isNewFamily);
  useParentBanners();
  usePushRegistration();

  return (
    <Stack.Navigator initialRouteName={isNewFamily ? 'FamilyCreated' : 'ParentTabs'} screenOptions={screenOptions}>
      <Stack.Screen name="ParentTabs" component={ParentTabs} />
      <Stack.Screen name="StarHistory" component={StarHistoryScreen} />
      <Stack.Screen name="FamilyCreated" component={FamilyCreatedScreen} />
      <Stack.Screen name="ChildDay" component={ChildDayScreen} />
      <Stack.Screen name="DaysOff" component={DaysOffScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="OwnProfile" component={OwnProfileScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="EditDevice" component={EditDeviceScreen} />
      <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      <Stack.Screen name="FamilyName" component={FamilyNameScreen} />
      <Stack.Screen name="Timezone" component={TimezoneScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="ChangePin" component={ChangePinScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeleteFamily" component={DeleteFamilyScreen} />
      <Stack.Group screenOptions={editorOptions}>
        <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
        <Stack.Screen name="DayOffEditor" component={DayOffEditorScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="Ideas" component={IdeasScreen} />
        <Stack.Screen name="AddChild" component={AddChildScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
