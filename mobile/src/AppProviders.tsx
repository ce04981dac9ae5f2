import './i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceContext } from './device/DeviceContext';
import type { DeviceServices } from './device/types';
import { queryClient } from './services/queryClient';
import { usePreferencesStore } from './stores/preferencesStore';
import { ThemeProvider } from './theme/ThemeProvider';

export function AppProviders({ device, children }: { device: DeviceServices; children: ReactNode }): ReactElement {
  const theme = usePreferencesStore((preferences) => preferences.theme);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider preference={theme}>{children}</ThemeProvider>
            </QueryClientProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
