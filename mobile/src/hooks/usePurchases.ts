import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchPurchasePage, type PurchaseFilter } from '../services/purchases';
import type { Purchase } from '../types';
import { usePagedApiQuery } from './useApiQuery';

export function usePurchases(filter: PurchaseFilter = {}): UseInfiniteQueryResult<Purchase[]> {
  return usePagedApiQuery({
    queryKey: ['purchases', filter],
    topics: ['rewards', 'family'],
    queryFn: (cursor, options) => fetchPurchasePage({ ...filter, cursor }, options),
  });
}
