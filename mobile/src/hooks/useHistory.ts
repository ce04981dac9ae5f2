import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchFeedPage, fetchTransactionPage } from '../services/history';
import type { FeedEvent, StarTransaction } from '../types';
import { usePagedApiQuery } from './useApiQuery';

/** The whole family's events when `childId` is undefined. */
export function useFeed(childId: string | undefined): UseInfiniteQueryResult<FeedEvent[]> {
  return usePagedApiQuery({
    queryKey: ['feed', { childId }],
    topics: ['family', 'stars', 'rewards'],
    queryFn: (cursor, options) => fetchFeedPage({ childId, cursor }, options),
  });
}

export function useStarHistory(childId: string): UseInfiniteQueryResult<StarTransaction[]> {
  return usePagedApiQuery({
    queryKey: ['transactions', childId],
    topics: ['stars'],
    queryFn: (cursor, options) => fetchTransactionPage(childId, cursor, options),
  });
}
