import type { Instance, InstanceState } from '../types';

/** An instance's state, refined by the current time and by the offline queue. "rejected" can be resubmitted. */
export type InstanceStatus = InstanceState | 'overdue' | 'queued' | 'finallyRejected';

export interface FamilyTime {
  /** The family's current date. */
  date: string;
  nowMs: number;
}

export function getInstanceStatus(instance: Instance, { date, nowMs }: FamilyTime, isQueued = false): InstanceStatus {
  // The server has the submission even if its response was lost.
  if (instance.state === 'pending' || instance.state === 'approved') return instance.state;
  if (isQueued) return 'queued';

  const isClosed = instance.lastSubmitDate < date;
  if (instance.state === 'rejected') return isClosed ? 'finallyRejected' : 'rejected';
  if (instance.state === 'missed' || isClosed) return 'missed';
  return Date.parse(instance.dueAt) <= nowMs ? 'overdue' : 'open';
}

export function isSubmittable(status: InstanceStatus): boolean {
  return status === 'open' || status === 'overdue' || status === 'rejected';
}

export function isSubmitted(status: InstanceStatus): boolean {
  return status === 'queued' || status === 'pending' || status === 'approved';
}
