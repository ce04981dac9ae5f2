import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { startLiveUpdates } from '../services/liveUpdates';
import { useSessionStore } from '../stores/sessionStore';
import { useIsOnline } from './useIsOnline';
import { useMe } from './useMe';

/** Holds the WebSocket while the app is in the foreground, online and in a family. */
export function useLiveUpdates(): void {
  const familyId = useMe().data?.family?.id;
  const isSignedIn = useSessionStore((session) => session.sessionToken !== null);
  const parentToken = useSessionStore((session) => session.parentToken);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const shouldConnect = isSignedIn && familyId !== undefined && isOnline && isInForeground;

  // The server fixes a socket's family and rights when it authenticates, so a change of either needs a new one.
  useEffect(() => (shouldConnect ? startLiveUpdates() : undefined), [shouldConnect, familyId, parentToken]);
}
