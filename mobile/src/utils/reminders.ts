import type { Reminder } from '../device/types';
import { i18n } from '../i18n';
import type { Schedule } from '../services/schedule';
import { isInstanceQueued, type QueuedSubmission, type QueuedWithdrawal } from '../stores/submissionQueueStore';
import type { ChildToday, Instance, Today } from '../types';
import { applyWithdrawal, mergeInstances } from './childDay';
import { formatTime } from './format';

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

interface ReminderSources {
  today: Today;
  schedule: Schedule | undefined;
  submissions: QueuedSubmission[];
  withdrawals: QueuedWithdrawal[];
  isEnabledByChildId: Record<string, boolean>;
  nowMs: number;
}

function buildReminder(child: ChildToday, instance: Instance, fireAt: string): Reminder {
  return {
    id: instance.id,
    fireAt,
    title: i18n.t('child.reminders.notificationTitle', { name: child.displayName }),
    body: i18n.t('child.reminders.notificationBody', { title: instance.title, time: formatTime(instance.dueTime) }),
    data: { type: 'reminder', childId: child.id, instanceId: instance.id },
  };
}

/** Returns the soonest reminders of the open instances, in the order in which they fire. */
export function planReminders({
  today,
  schedule,
  submissions,
  withdrawals,
  isEnabledByChildId,
  nowMs,
}: ReminderSources): Reminder[] {
  return today.children
    .filter(({ id }) => isEnabledByChildId[id])
    .flatMap((child) =>
      mergeInstances(today, child, schedule)
        .map((instance) => applyWithdrawal(instance, withdrawals))
        .filter(({ id, state }) => state === 'open' && !isInstanceQueued(submissions, id))
        .flatMap((instance) => (instance.reminderAt ? buildReminder(child, instance, instance.reminderAt) : [])),
    )
    .filter(({ fireAt }) => Date.parse(fireAt) > nowMs)
    .sort((first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt))
    .slice(0, MAX_REMINDER_COUNT);
}
