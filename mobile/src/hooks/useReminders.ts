import { useEffect, useRef } from 'react';

import { useDevice } from '../device/DeviceContext';
import type { Reminder } from '../device/types';
import { useReminderStore } from '../stores/reminderStore';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { planReminders } from '../utils/reminders';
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
  const withdrawals = useSubmissionQueueStore((state) => state.withdrawals);
  const isEnabledByChildId = useReminderStore((state) => state.isEnabledByChildId);
  const nowMs = useCurrentMinute();

  if (!isChildDevice) return [];
  if (!today || permission === null) return undefined;
  if (permission !== 'granted') return [];
  return planReminders({ today, schedule, submissions, withdrawals, isEnabledByChildId, nowMs });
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
