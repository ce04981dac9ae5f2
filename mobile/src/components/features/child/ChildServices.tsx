import { useReminderScheduler } from '../../../hooks/useReminders';
import { useSubmissionSender } from '../../../hooks/useSubmissionQueue';

/** Runs the offline queue and the reminders. As a component of its own, its updates re-render no screen. */
export function ChildServices(): null {
  useSubmissionSender();
  useReminderScheduler();
  return null;
}
