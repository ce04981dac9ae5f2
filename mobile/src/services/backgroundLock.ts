import { AppState } from 'react-native';

import { usePreferencesStore } from '../stores/preferencesStore';
import { lockParentAccess } from './session';

const SHARED_DEVICE_TIMEOUT_MS = 30_000;
const PERSONAL_DEVICE_TIMEOUT_MS = 15 * 60_000;

function hasTimedOut(elapsedMs: number): boolean {
  const { isPersonalDevice } = usePreferencesStore.getState();
  const timeoutMs = isPersonalDevice ? PERSONAL_DEVICE_TIMEOUT_MS : SHARED_DEVICE_TIMEOUT_MS;
  // A negative duration means that the phone's clock was set back.
  return elapsedMs < 0 || elapsedMs >= timeoutMs;
}

/** Compares timestamps on return, because timers do not run in the background. Returns the unsubscribe function. */
export function startBackgroundLock(): () => void {
  let backgroundedAt: number | null = null;
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') {
      backgroundedAt ??= Date.now();
      return;
    }
    if (backgroundedAt !== null && hasTimedOut(Date.now() - backgroundedAt)) {
      lockParentAccess();
    }
    backgroundedAt = null;
  });
  return () => subscription.remove();
}
