import type { UseQueryResult } from '@tanstack/react-query';

import { fetchSchedule, type Schedule } from '../services/schedule';
import { useReminderStore } from '../stores/reminderStore';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

export const SCHEDULE_QUERY_KEY = ['schedule'];

/** Whether a child's profile has been opened on this device. */
export function useIsChildDevice(): boolean {
  return useReminderStore(({ isEnabledByChildId }) => Object.keys(isEnabledByChildId).length > 0);
}

/** It spans several pages, so a submission or a review does not refetch it. `useToday` has those changes. */
export function useSchedule(): UseQueryResult<Schedule> {
  const familyId = useMe().data?.family?.id ?? '';
  const isChildDevice = useIsChildDevice();
  return useApiQuery({
    queryKey: [...SCHEDULE_QUERY_KEY, familyId],
    topics: ['tasks', 'family'],
    scope: 'session',
    isPersisted: true,
    staleTime: Infinity,
    enabled: isChildDevice && familyId !== '',
    queryFn: (options) => fetchSchedule(familyId, options),
  });
}
