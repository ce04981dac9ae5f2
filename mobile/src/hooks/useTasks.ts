import type { UseQueryResult } from '@tanstack/react-query';

import { fetchTasks } from '../services/tasks';
import type { Task } from '../types';
import { useApiQuery } from './useApiQuery';

export function useTasks(): UseQueryResult<Task[]> {
  return useApiQuery({ queryKey: ['tasks'], topics: ['tasks', 'family'], queryFn: fetchTasks });
}
