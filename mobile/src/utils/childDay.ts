import type { Schedule } from '../services/schedule';
import type { QueuedSubmission, QueuedWithdrawal } from '../stores/submissionQueueStore';
import type { ChildToday, Instance, Today } from '../types';
import { getInstanceStatus, isOptional, isSubmitted, type FamilyTime, type InstanceStatus } from './instanceStatus';

export interface DayEntry {
  instance: Instance;
  status: InstanceStatus;
}

/** What Child Home shows. */
export interface ChildDay extends FamilyTime {
  child: ChildToday;
  today: DayEntry[];
  /** Instances of earlier dates that can be resubmitted or are waiting to be sent. */
  earlier: DayEntry[];
  comingUp: DayEntry[];
}

// What needs the child comes first.
const SORT_RANKS: Record<InstanceStatus, number> = {
  rejected: 0,
  overdue: 1,
  open: 1,
  queued: 2,
  pending: 3,
  approved: 4,
  finallyRejected: 5,
  missed: 5,
  excused: 5,
  claimed: 5,
  unclaimed: 5,
};

function compareEntries(first: DayEntry, second: DayEntry): number {
  return (
    SORT_RANKS[first.status] - SORT_RANKS[second.status] ||
    Number(isOptional(first.instance)) - Number(isOptional(second.instance)) ||
    Date.parse(first.instance.dueAt) - Date.parse(second.instance.dueAt)
  );
}

/** Keeps the last of several instances with one ID. */
function deduplicateInstances(instances: Instance[]): Instance[] {
  return [...new Map(instances.map((instance) => [instance.id, instance])).values()];
}

function listChildInstances(child: ChildToday): Instance[] {
  return [...child.resubmittable, ...child.instances, ...child.comingUp];
}

/** Returns the child's instances from both sources. `today` is refetched more often, so it decides its own date. */
export function mergeInstances(today: Today, child: ChildToday, schedule: Schedule | undefined): Instance[] {
  const later = schedule?.instances.filter(({ childId, date }) => childId === child.id && date > today.date) ?? [];
  return deduplicateInstances([...later, ...listChildInstances(child)]);
}

/** A withdrawal shows at once, unless a parent has reviewed the submission first. */
export function applyWithdrawal(instance: Instance, withdrawals: QueuedWithdrawal[]): Instance {
  if (instance.state !== 'pending') return instance;
  return withdrawals.find((withdrawal) => withdrawal.instance.id === instance.id)?.instance ?? instance;
}

interface ChildDaySources {
  today: Today;
  schedule: Schedule | undefined;
  submissions: QueuedSubmission[];
  withdrawals: QueuedWithdrawal[];
  childId: string;
  nowMs: number;
}

/** Rolls over to a day of `schedule` once `today` has ended. Returns undefined if neither covers `nowMs`. */
export function buildChildDay({
  today,
  schedule,
  submissions,
  withdrawals,
  childId,
  nowMs,
}: ChildDaySources): ChildDay | undefined {
  const child = today.children.find(({ id }) => id === childId);
  const hasEnded = nowMs >= Date.parse(today.dayEndsAt);
  const date = hasEnded ? schedule?.days.find(({ endsAt }) => nowMs < Date.parse(endsAt))?.date : today.date;
  if (!child || !date) return undefined;

  const known = hasEnded ? mergeInstances(today, child, schedule) : listChildInstances(child);
  const queued = submissions.map(({ instance }) => instance).filter((instance) => instance.childId === childId);
  const queuedIds = new Set(queued.map(({ id }) => id));
  const entries = deduplicateInstances([...queued, ...known])
    .map((instance) => applyWithdrawal(instance, withdrawals))
    .map((instance) => ({ instance, status: getInstanceStatus(instance, { date, nowMs }, queuedIds.has(instance.id)) }))
    .sort(compareEntries);

  return {
    child,
    date,
    nowMs,
    today: entries.filter(({ instance }) => instance.date === date),
    earlier: entries.filter(({ instance, status }) => instance.date < date && ['rejected', 'queued'].includes(status)),
    comingUp: entries.filter(({ instance }) => instance.date > date && instance.firstSubmitDate <= date),
  };
}

/** True if `entry` is part of the day's total, which an optional instance joins when it is submitted. */
export function isCounted({ instance, status }: DayEntry): boolean {
  return !isOptional(instance) || isSubmitted(status);
}

export function findEntry(day: ChildDay, instanceId: string): DayEntry | undefined {
  return [...day.earlier, ...day.today, ...day.comingUp].find(({ instance }) => instance.id === instanceId);
}
