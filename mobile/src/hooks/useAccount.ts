import type { UseQueryResult } from '@tanstack/react-query';

import { fetchAccount } from '../services/account';
import type { Account } from '../types';
import { useApiQuery } from './useApiQuery';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount(): UseQueryResult<Account> {
  return useApiQuery({ queryKey: ACCOUNT_QUERY_KEY, topics: [], scope: 'parent', queryFn: fetchAccount });
}
