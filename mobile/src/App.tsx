import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/features/ErrorBoundary';
import type { DeviceServices } from './device/types';
import { useDeviceLanguage } from './hooks/useDeviceLanguage';
import { RootNavigator } from './navigation/RootNavigator';
import { connectDevice, restoreStoredState } from './services/startup';
import { useAppFonts } from './theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  device: DeviceServices;
}

export function App({ apiUrl, device }: AppProps): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const [isRestored, setIsRestored] = useState(false);
  const isReady = areFontsLoaded && isRestored;
  useDeviceLanguage();

  useEffect(() => {
    const connection = restoreStoredState(device.secureStorage).then(() => {
      const disconnect = connectDevice(apiUrl, device);
      setIsRestored(true);
      return disconnect;
    });
    return () => void connection.then((disconnect) => disconnect());
  }, [apiUrl, device]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders device={device}>
      <ErrorBoundary onError={device.crashReporter.reportError}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
