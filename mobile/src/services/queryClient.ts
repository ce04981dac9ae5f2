import { QueryClient } from '@tanstack/react-query';

import type { LiveEventType } from '../types';
import { ApiError } from './apiError';

export const TOPICS = ['family', 'tasks', 'instances', 'stars', 'rewards'] as const satisfies LiveEventType[];
export type Topic = (typeof TOPICS)[number];

/** The token that a query is fetched with. It is the first element of every query key. */
export type QueryScope = 'session' | 'parent';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[]; isPersisted: boolean };
  }
}

/** A timeout is not retried, because the user has already waited 15 seconds. */
function shouldRetry(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.isTransient && error.code !== 'timeout';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetry, staleTime: 10_000, refetchOnWindowFocus: 'always', refetchOnReconnect: 'always' },
    // A paused mutation would run later without the user. Variables can hold a password, so they are not retained.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Marks the queries that declare any of `topics` as stale, and refetches those in use. */
export function invalidateTopics(topics: readonly Topic[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => topics.some((topic) => query.meta?.topics.includes(topic)),
  });
}
