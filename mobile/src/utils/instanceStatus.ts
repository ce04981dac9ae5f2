import type { Instance, InstanceState } from '../types';

/**
 * An instance's state, refined by the current time, the offline queue, an excuse and a sibling's claim.
 * "rejected" can be resubmitted. "unclaimed" is a first-to-finish instance whose day has closed.
 */
export type InstanceStatus =
  InstanceState | 'overdue' | 'queued' | 'finallyRejected' | 'excused' | 'claimed' | 'unclaimed';

export interface FamilyTime {
  /** The family's current date. */
  date: string;
  nowMs: number;
}

/** True if the child may leave `instance` undone without breaking a streak. */
export function isOptional({ excuse, assignmentMode }: Instance): boolean {
  return excuse !== undefined || assignmentMode === 'first_to_finish';
}

export function getInstanceStatus(instance: Instance, { date, nowMs }: FamilyTime, isQueued = false): InstanceStatus {
  // The server has the submission even if its response was lost.
  if (instance.state === 'pending' || instance.state === 'approved') return instance.state;
  if (isQueued) return 'queued';
  if (instance.excuse) return 'excused';
  if (instance.claimedBy) return 'claimed';

  const isClosed = instance.lastSubmitDate < date;
  if (instance.state === 'rejected') return isClosed ? 'finallyRejected' : 'rejected';
  if (instance.state === 'missed' || isClosed) return isOptional(instance) ? 'unclaimed' : 'missed';
  return Date.parse(instance.dueAt) <= nowMs && !isOptional(instance) ? 'overdue' : 'open';
}

export function isSubmittable(status: InstanceStatus): boolean {
  return status === 'open' || status === 'overdue' || status === 'rejected';
}

export function isSubmitted(status: InstanceStatus): boolean {
  return status === 'queued' || status === 'pending' || status === 'approved';
}
