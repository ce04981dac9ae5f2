import { useEffect } from 'react';

import { useDevice } from '../device/DeviceContext';
import { registerDeviceToken } from '../services/devices';
import { useActiveProfile } from './useActiveProfile';
import { useIsOnline } from './useIsOnline';
import { useMe } from './useMe';

/** Registers this device's push token for the open profile. Repeating it also delivers a token that has changed. */
export function usePushRegistration(): void {
  const { notifications } = useDevice();
  const { id: memberId, role } = useActiveProfile();
  const isOnline = useIsOnline();
  const isJoinedByCode = useMe().data?.device.joinedByCode === true;
  // A parent's visit must not make a child's own device receive the parents' notifications.
  const shouldRegister = isOnline && !(role === 'parent' && isJoinedByCode);

  useEffect(() => {
    if (!shouldRegister) return;
    notifications
      .getPushToken()
      .then((pushToken) => registerDeviceToken({ ...pushToken, memberId }))
      // Push is optional, and the next opening of the profile tries again.
      .catch(() => {});
  }, [notifications, memberId, shouldRegister]);
}
