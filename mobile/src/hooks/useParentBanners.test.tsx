import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { FakeWebSocket, renderWithProviders } from '../testing';
import { useLiveUpdates } from './useLiveUpdates';
import { useParentBanners } from './useParentBanners';

const Stack = createNativeStackNavigator();

function ParentScreens({ routeName }) {
  useLiveUpdates();
  useParentBanners();
  return (
    <Stack.Navigator>
      <Stack.Screen name={routeName}>{() => null}</Stack.Screen>
    </Stack.Navigator>
  );
}

async function receiveEventOnRoute(type, routeName) {
  await renderWithProviders(<ParentScreens routeName={routeName} />, { profile: 'parent' });
  await act(() => FakeWebSocket.instances.at(-1).receiveEvent(type));
}

it('shows a banner for a new review', async () => {
  await receiveEventOnRoute('review_pending', 'Tasks');

  expect(screen.getByText('A finished task is ready for review')).toBeOnTheScreen();
});

it('shows no banner for a new review on the Review tab', async () => {
  await receiveEventOnRoute('review_pending', 'Review');

  expect(screen.queryByText('A finished task is ready for review')).toBeNull();
});

it('shows a banner for a new device on the Review tab', async () => {
  await receiveEventOnRoute('device_joined', 'Review');

  expect(screen.getByText('A new device joined your family')).toBeOnTheScreen();
});
