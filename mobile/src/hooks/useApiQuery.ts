import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { RequestOptions } from '../services/client';
import type { QueryScope, Topic } from '../services/queryClient';
import { useProfileStore } from '../stores/profileStore';
import { useSessionStore } from '../stores/sessionStore';
import type { Page } from '../types';

interface QueryDefinition {
  /** The cache key is `[scope, ...queryKey]`. */
  queryKey: QueryKey;
  /** The query is refetched when a mutation or a live event names one of these. */
  topics: readonly Topic[];
  /** Keeps the result across restarts. Has no effect in the parent scope. */
  isPersisted?: boolean;
  /** Defaults to the scope of the open profile. */
  scope?: QueryScope;
  enabled?: boolean;
}

interface ApiQueryOptions<Data, Selected>
  extends
    QueryDefinition,
    Pick<
      UseQueryOptions<Data, Error, Selected>,
      'select' | 'placeholderData' | 'refetchInterval' | 'staleTime' | 'retryOnMount'
    > {
  queryFn: (options: RequestOptions) => Promise<Data>;
}

interface PagedQueryOptions<Item> extends Omit<QueryDefinition, 'isPersisted'> {
  queryFn: (cursor: string | undefined, options: RequestOptions) => Promise<Page<Item>>;
}

interface ScopedQuery {
  options: { queryKey: QueryKey; meta: QueryMeta; enabled: boolean; gcTime?: number };
  getToken: () => string;
}

const TOKEN_FIELDS = { session: 'sessionToken', parent: 'parentToken' } as const;

export function useQueryScope(): QueryScope {
  return useProfileStore(({ profile }) => (profile?.role === 'parent' ? 'parent' : 'session'));
}

/** A refetch can start after the token was dropped and before React has disabled the query. */
function requireToken(scope: QueryScope): string {
  const token = useSessionStore.getState()[TOKEN_FIELDS[scope]];
  if (token === null) {
    throw new Error(`No token for query scope "${scope}"`);
  }
  return token;
}

function useScopedQuery(definition: QueryDefinition): ScopedQuery {
  const profileScope = useQueryScope();
  const { queryKey, topics, scope = profileScope, enabled = true } = definition;
  const hasToken = useSessionStore((session) => session[TOKEN_FIELDS[scope]] !== null);
  const isPersisted = scope === 'session' && definition.isPersisted === true;
  return {
    options: {
      queryKey: [scope, ...queryKey],
      meta: { topics, isPersisted },
      enabled: enabled && hasToken,
      // Garbage collection would also remove the query from the persisted cache.
      ...(isPersisted && { gcTime: Infinity }),
    },
    getToken: () => requireToken(scope),
  };
}

/** `useQuery` with the key, the token and the persistence of the query's scope. */
export function useApiQuery<Data, Selected = Data>(
  definition: ApiQueryOptions<Data, Selected>,
): UseQueryResult<Selected> {
  const { options, getToken } = useScopedQuery(definition);
  const { topics, isPersisted, scope, queryFn, ...queryOptions } = definition;
  return useQuery({ ...queryOptions, ...options, queryFn: ({ signal }) => queryFn({ token: getToken(), signal }) });
}

/** Reads an unbounded list page by page. `data` holds the items of all loaded pages. */
export function usePagedApiQuery<Item>(definition: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const { options, getToken } = useScopedQuery(definition);
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam, signal }) => definition.queryFn(pageParam, { token: getToken(), signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}
