import { useState } from 'react';

import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { findEntry, type ChildDay, type DayEntry } from '../utils/childDay';
import { getInstanceStatus, isSubmittable } from '../utils/instanceStatus';

/** Follows an instance also after it leaves `day`, which happens when its date ends or when it is sent late. */
export function useDayEntry(day: ChildDay | undefined, instanceId: string): DayEntry | undefined {
  const [lastEntry, setLastEntry] = useState<DayEntry>();
  const isRefused = useSubmissionQueueStore(({ refusals }) =>
    refusals.some(({ instance }) => instance.id === instanceId),
  );
  const entry = day && findEntry(day, instanceId);

  if (entry && (entry.instance !== lastEntry?.instance || entry.status !== lastEntry.status)) setLastEntry(entry);
  if (entry || !day || !lastEntry) return entry;
  if (isRefused) {
    setLastEntry(undefined);
    return undefined;
  }

  const { instance } = lastEntry;
  const status = lastEntry.status === 'queued' ? 'pending' : getInstanceStatus(instance, day);
  // An instance that left the day although it could be submitted was removed by a parent.
  return isSubmittable(status) ? undefined : { instance, status };
}
