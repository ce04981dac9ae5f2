import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestOptions } from '../services/client';
import { fetchToday } from '../services/family';
import { TOPICS, type QueryScope } from '../services/queryClient';
import type { Today } from '../types';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

export const TODAY_QUERY_KEY = ['today'];

interface TodayWithClock extends Today {
  /** The server's time minus the phone's, so that a wrong clock on the phone does not change the day. */
  clockOffsetMs: number;
}

async function fetchTodayWithClock(familyId: string, options: RequestOptions): Promise<TodayWithClock> {
  const today = await fetchToday(familyId, options);
  return { ...today, clockOffsetMs: Date.parse(today.now) - Date.now() };
}

export function useToday({
  scope,
  enabled = true,
}: { scope?: QueryScope; enabled?: boolean } = {}): UseQueryResult<TodayWithClock> {
  const familyId = useMe().data?.family?.id ?? '';
  return useApiQuery({
    queryKey: [...TODAY_QUERY_KEY, familyId],
    topics: TOPICS,
    isPersisted: true,
    scope,
    enabled: enabled && familyId !== '',
    queryFn: (options) => fetchTodayWithClock(familyId, options),
  });
}
