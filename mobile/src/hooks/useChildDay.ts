import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateTopics, TOPICS } from '../services/queryClient';
import { useSubmissionQueueStore } from '../stores/submissionQueueStore';
import { buildChildDay, type ChildDay } from '../utils/childDay';
import { useActiveProfile } from './useActiveProfile';
import { useCurrentMinute } from './useCurrentMinute';
import { useSchedule } from './useSchedule';
import { useToday } from './useToday';

interface ChildDayQuery extends Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching' | 'refetch'> {
  data: ChildDay | undefined;
}

/** The open profile's day, from the server or the cache, with the queued submissions and withdrawals applied. */
export function useChildDay(): ChildDayQuery {
  const childId = useActiveProfile().id;
  const { data: today, error, isPaused, isFetching, refetch } = useToday();
  const { data: schedule } = useSchedule();
  const submissions = useSubmissionQueueStore((state) => state.submissions);
  const withdrawals = useSubmissionQueueStore((state) => state.withdrawals);
  const nowMs = useCurrentMinute(today?.clockOffsetMs);
  const hasDayEnded = today !== undefined && nowMs >= Date.parse(today.dayEndsAt);

  useEffect(() => {
    if (hasDayEnded) void invalidateTopics(TOPICS);
  }, [hasDayEnded]);

  const data = today && buildChildDay({ today, schedule, submissions, withdrawals, childId, nowMs });
  return { data, error, isPaused, isFetching, refetch };
}
