import type { UseQueryResult } from '@tanstack/react-query';

import { fetchChildInstances } from '../services/reviews';
import type { Instance } from '../types';
import { shiftDate } from '../utils/format';
import { useApiQuery } from './useApiQuery';

/** How many days back the server lets a parent change an instance. */
const EARLIER_DAY_COUNT = 7;

/** Returns `today` and the earlier dates that a parent can still change, oldest first. */
export function listRecentDates(today: string): string[] {
  return Array.from({ length: EARLIER_DAY_COUNT + 1 }, (_, index) => shiftDate(today, index - EARLIER_DAY_COUNT));
}

/** A child's instances of the dates of `listRecentDates` before `today`. */
export function useEarlierInstances(childId: string, today: string): UseQueryResult<Instance[]> {
  const params = { childId, from: shiftDate(today, -EARLIER_DAY_COUNT), to: shiftDate(today, -1) };
  return useApiQuery({
    queryKey: ['earlierInstances', params],
    topics: ['instances'],
    queryFn: (options) => fetchChildInstances(params, options),
  });
}
