import type { UseQueryResult } from '@tanstack/react-query';

import { fetchStats, type StatsWindow } from '../services/stats';
import type { Stats } from '../types';
import { useApiQuery } from './useApiQuery';

export function useStats(childId: string, days: StatsWindow): UseQueryResult<Stats> {
  return useApiQuery({
    queryKey: ['stats', childId, days],
    topics: ['tasks', 'instances', 'stars'],
    queryFn: (options) => fetchStats(childId, days, options),
  });
}
