import type { DeviceServices } from '../device/types';
import { usePreferencesStore } from '../stores/preferencesStore';
import { useSessionStore } from '../stores/sessionStore';

/**
 * Hides the preview while a parent token exists on a shared device. A personal device is exempt, so that its owner can
 * take screenshots. Returns the unsubscribe function.
 */
export function startRecentsPreviewGuard(device: Pick<DeviceServices, 'setRecentsPreviewHidden'>): () => void {
  function updatePreview(): void {
    const hasParentToken = useSessionStore.getState().parentToken !== null;
    device.setRecentsPreviewHidden(hasParentToken && !usePreferencesStore.getState().isPersonalDevice);
  }

  const subscriptions = [useSessionStore.subscribe(updatePreview), usePreferencesStore.subscribe(updatePreview)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
