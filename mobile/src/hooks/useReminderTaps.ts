import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { useDevice } from '../device/DeviceContext';
import type { Reminder } from '../device/types';
import { openChildProfile } from '../services/session';
import { useSessionStore } from '../stores/sessionStore';
import { useActiveProfile } from './useActiveProfile';

const reminderDataSchema = z.object({ type: z.literal('reminder'), childId: z.string(), instanceId: z.string() });

// Holds a tap until the child's screens have mounted.
const useTapStore = create<{ tap: Reminder['data'] | null }>(() => ({ tap: null }));

/** Opens the profile that a tapped reminder names. Mounted once. */
export function useReminderTapListener(): void {
  const { notifications } = useDevice();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const tap = reminderDataSchema.safeParse(data).data;
        if (!tap || !useSessionStore.getState().sessionToken) return;
        useTapStore.setState({ tap });
        openChildProfile(tap.childId);
      }),
    [notifications],
  );
}

/** Calls `openTask` once for a tapped reminder of the open profile. */
export function useTappedReminder(openTask: (instance: { id: string }) => void): void {
  const childId = useActiveProfile().id;
  const tap = useTapStore((state) => state.tap);

  useEffect(() => {
    if (tap?.childId !== childId) return;
    useTapStore.setState({ tap: null });
    openTask({ id: tap.instanceId });
  }, [tap, childId, openTask]);
}
