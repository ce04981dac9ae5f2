import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressCelebration } from '../components/features/celebration/ProgressCelebration';
import { createTabIcon, TabBar } from '../components/layout';
import { usePreloadChildTabs } from '../hooks/usePreloadChildTabs';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { ChildHomeScreen } from '../screens/child/ChildHomeScreen';
import { MedalsScreen } from '../screens/child/MedalsScreen';
import { ShopScreen } from '../screens/child/ShopScreen';
import { TaskDetailScreen } from '../screens/child/TaskDetailScreen';
import { FeedScreen } from '../screens/FeedScreen';
import { StarHistoryScreen } from '../screens/StarHistoryScreen';
import type { ChildStackParams, ChildTabParams } from './types';
import { useStackScreenOptions } from './useStackScreenOptions';

const Tab = createBottomTabNavigator<ChildTabParams>();
const Stack = createNativeStackNavigator<ChildStackParams>();

function ChildTabs(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Today"
        component={ChildHomeScreen}
        options={{ title: t('shell.tabs.today'), tabBarIcon: createTabIcon('sunny') }}
      />
      <Tab.Screen
        name="Shop"
        component={ShopScreen}
        options={{ title: t('shell.tabs.shop'), tabBarIcon: createTabIcon('gift') }}
      />
      <Tab.Screen
        name="Medals"
        component={MedalsScreen}
        options={{ title: t('shell.tabs.medals'), tabBarIcon: createTabIcon('medal') }}
      />
      <Tab.Screen
        name="Family"
        component={FeedScreen}
        options={{ title: t('shell.tabs.family'), tabBarIcon: createTabIcon('people') }}
      />
    </Tab.Navigator>
  );
}

export function ChildNavigator(): ReactElement {
  const screenOptions = useStackScreenOptions();
  usePushRegistration();
  usePreloadChildTabs();

  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ChildTabs" component={ChildTabs} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen name="StarHistory" component={StarHistoryScreen} />
      </Stack.Navigator>
      <ProgressCelebration />
    </>
  );
}
