import type { PermissionState } from '../src/device/types';

type PermissionName = 'camera' | 'gallery' | 'notifications';

/** Set the localStorage key `tidystar.permission.<name>` to "denied" to simulate a refusal. */
function getStorageKey(name: PermissionName): string {
  return `tidystar.permission.${name}`;
}

export function getPermission(name: PermissionName): PermissionState {
  return (localStorage.getItem(getStorageKey(name)) as PermissionState | null) ?? 'undetermined';
}

export function requestPermission(name: PermissionName): PermissionState {
  if (getPermission(name) === 'undetermined') localStorage.setItem(getStorageKey(name), 'granted');
  return getPermission(name);
}
