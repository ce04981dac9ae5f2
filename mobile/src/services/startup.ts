import { focusManager, onlineManager } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { isAxiosError, isCancel } from 'axios';
import { AppState } from 'react-native';

import type { Connectivity, DeviceServices, SecureStorage } from '../device/types';
import { useCelebrationStore } from '../stores/celebrationStore';
import { useChecklistStore } from '../stores/checklistStore';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useReminderStore } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { startBackgroundLock } from './backgroundLock';
import { httpClient } from './client';
import { queryClient } from './queryClient';
import { persistOptions } from './queryPersistence';
import { startRecentsPreviewGuard } from './recentsPreview';
import { startRevocationSender, useRevocationStore } from './sessionRevocation';

type Unsubscribe = () => void;

/** Loads the tokens, every persisted store and the offline cache. */
export async function restoreStoredState(secureStorage: SecureStorage): Promise<void> {
  // Unreadable storage counts as empty: the user signs in again, and the cache is refetched.
  await Promise.allSettled([
    secureStorage.readSessionToken().then((sessionToken) => useSessionStore.setState({ sessionToken })),
    secureStorage.readTokensToRevoke().then((tokens) => useRevocationStore.setState({ tokens })),
    usePreferencesStore.persist.rehydrate(),
    useReminderStore.persist.rehydrate(),
    useSubmissionQueueStore.persist.rehydrate(),
    useCelebrationStore.persist.rehydrate(),
    useChecklistStore.persist.rehydrate(),
    persistQueryClientRestore(persistOptions),
  ]);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

function mirrorSessionToken(secureStorage: SecureStorage): Unsubscribe {
  return useSessionStore.subscribe(({ sessionToken }, previous) => {
    if (sessionToken !== previous.sessionToken) {
      void (sessionToken ? secureStorage.writeSessionToken(sessionToken) : secureStorage.deleteSessionToken());
    }
  });
}

function trackConnectivity(connectivity: Connectivity): Unsubscribe {
  // Replaces React Query's default listener, which is written for browsers.
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  const interceptorId = httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (!isCancel(error) && isAxiosError(error) && !error.response) {
      connectivity.refresh();
    }
    throw error;
  });
  return () => httpClient.interceptors.response.eject(interceptorId);
}

function trackFocus(connectivity: Connectivity): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') {
      connectivity.refresh();
    }
  });
  return () => subscription.remove();
}

/** Connects the HTTP client, the stores and React Query to the device. */
export function connectDevice(apiUrl: string, device: DeviceServices): Unsubscribe {
  httpClient.defaults.baseURL = apiUrl;
  const subscriptions = [
    mirrorSessionToken(device.secureStorage),
    startRevocationSender(device.secureStorage),
    persistQueryClientSubscribe(persistOptions),
    trackConnectivity(device.connectivity),
    startRecentsPreviewGuard(device),
    // Registered before trackFocus, so that no refetch uses a parent token that has timed out.
    startBackgroundLock(),
    trackFocus(device.connectivity),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
