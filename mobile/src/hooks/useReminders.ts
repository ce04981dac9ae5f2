import { useEffect, useRef } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { useDevice } from '../device/DeviceContext';
import type { Reminder } from '../device/types';
import { openChildProfile } from '../services/session';
import { useReminderStore } from '../stores/reminderStore';
import { useSessionStore } from '../stores/sessionStore';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { planReminders } from '../utils/reminders';
import { useActiveProfile } from './useActiveProfile';
import { useCurrentMinute } from './useCurrentMinute';
import { useNotificationPermission } from './useNotificationPermission';
import { useIsChildDevice, useSchedule } from './useSchedule';
import { useToday } from './useToday';

/** Returns undefined while the data is loading, so that the scheduled reminders are left alone. */
function usePlannedReminders(): Reminder[] | undefined {
  const isChildDevice = useIsChildDevice();
  const { permission } = useNotificationPermission();
  const { data: today } = useToday({ scope: 'session', enabled: isChildDevice });
  const { data: schedule } = useSchedule();
  const submissions = useSubmissionQueueStore((state) => state.submissions);
  const isEnabledByChildId = useReminderStore((state) => state.isEnabledByChildId);
  const nowMs = useCurrentMinute();

  if (!isChildDevice) return [];
  if (!today || permission === null) return undefined;
  return permission === 'granted' ? planReminders({ today, schedule, submissions, isEnabledByChildId, nowMs }) : [];
}

/** Keeps the device's scheduled notifications equal to the plan. Mounted once. */
export function useReminderScheduler(): void {
  const { notifications } = useDevice();
  // Serialized, so that the effect runs only when the content changes.
  const serializedReminders = JSON.stringify(usePlannedReminders() ?? null);
  const lastUpdateRef = useRef(Promise.resolve());

  useEffect(() => {
    const reminders: Reminder[] | null = JSON.parse(serializedReminders);
    if (!reminders) return;
    // Updates run in order, also after a failed one, so that an older plan cannot overwrite a newer one.
    const applyPlan = (): Promise<void> => notifications.replaceReminders(reminders);
    lastUpdateRef.current = lastUpdateRef.current.then(applyPlan, applyPlan);
  }, [notifications, serializedReminders]);
}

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
