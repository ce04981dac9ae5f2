import { useEffect } from 'react';

import { useDevice } from '../device/DeviceContext';
import { registerDeviceToken } from '../services/devices';
import { useActiveProfile } from './useActiveProfile';
import { useIsOnline } from './useIsOnline';

/** Registers this device's push token for the open profile. Repeating it also delivers a token that has changed. */
export function usePushRegistration(): void {
  const { notifications } = useDevice();
  const memberId = useActiveProfile().id;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    notifications
      .getPushToken()
      .then((pushToken) => registerDeviceToken({ ...pushToken, memberId }))
      // Push is optional, and the next opening of the profile tries again.
      .catch(() => {});
  }, [notifications, memberId, isOnline]);
}
