import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';

import { useDevice } from '../device/DeviceContext';
import type { PermissionState } from '../device/types';

interface NotificationPermission {
  /** Null until the first check completes. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
}

// Shared, so that a grant on one screen reaches every other user of the hook.
const usePermissionStore = create<{ permission: PermissionState | null }>(() => ({ permission: null }));

function storePermission(permission: PermissionState): PermissionState {
  usePermissionStore.setState({ permission });
  return permission;
}

/** Checks again on every return to the foreground, because the system settings can change the permission. */
export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useDevice();
  const permission = usePermissionStore((state) => state.permission);

  useEffect(() => {
    const checkPermission = (): void => void notifications.getPermission().then(storePermission);
    checkPermission();
    return focusManager.subscribe(checkPermission);
  }, [notifications]);

  return { permission, requestPermission: () => notifications.requestPermission().then(storePermission) };
}
