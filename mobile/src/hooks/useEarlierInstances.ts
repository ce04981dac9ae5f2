import type { UseQueryResult } from '@tanstack/react-query';

import { fetchChildInstances } from '../services/reviews';
import type { Instance } from '../types';
import { shiftDate } from '../utils/localDate';
import { getEarliestDate } from '../utils/recentDates';
import { useApiQuery } from './useApiQuery';

/** A child's instances of the dates of `listRecentDates` before `today`. */
export function useEarlierInstances(childId: string, today: string): UseQueryResult<Instance[]> {
  const params = { childId, from: getEarliestDate(today), to: shiftDate(today, -1) };
  return useApiQuery({
    queryKey: ['earlierInstances', params],
    topics: ['instances'],
    queryFn: (options) => fetchChildInstances(params, options),
  });
}
