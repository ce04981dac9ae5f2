import type { UseQueryResult } from '@tanstack/react-query';

import { fetchToday } from '../services/family';
import { TOPICS } from '../services/queryClient';
import type { Today } from '../types';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

export const TODAY_QUERY_KEY = ['today'];

export function useToday(): UseQueryResult<Today> {
  const familyId = useMe().data?.family?.id ?? '';
  return useApiQuery({
    queryKey: [...TODAY_QUERY_KEY, familyId],
    topics: TOPICS,
    isPersisted: true,
    enabled: familyId !== '',
    queryFn: (options) => fetchToday(familyId, options),
  });
}
