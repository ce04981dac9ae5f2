import type { UseQueryResult } from '@tanstack/react-query';

import { fetchAchievements } from '../services/achievements';
import type { Achievement } from '../types';
import { useApiQuery } from './useApiQuery';

export function useAchievements(childId: string): UseQueryResult<Achievement[]> {
  return useApiQuery({
    queryKey: ['achievements', childId],
    topics: ['instances', 'stars'],
    isPersisted: true,
    queryFn: (options) => fetchAchievements(childId, options),
  });
}
