import type { UseQueryResult } from '@tanstack/react-query';

import { fetchDaysOff } from '../services/daysOff';
import type { DayOff } from '../types';
import { useApiQuery } from './useApiQuery';

export function useDaysOff(): UseQueryResult<DayOff[]> {
  return useApiQuery({ queryKey: ['daysOff'], topics: ['instances', 'family'], queryFn: fetchDaysOff });
}
