import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';

const MAX_QUERY_COUNT = 100;
// Android cannot read an AsyncStorage entry above 2 MB, and a UTF-16 code unit takes up to three bytes.
const MAX_SERIALIZED_LENGTH = 650_000;

/** Keeps the most recently updated queries that fit the limits. */
function serializeCache(cache: PersistedClient): string {
  const newestQueries = [...cache.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);

  const queries: typeof newestQueries = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of newestQueries) {
    const length = JSON.stringify(query).length;
    if (length <= remainingLength) {
      // A failed refetch leaves usable data, and its error does not apply to the next launch.
      queries.push({ ...query, state: { ...query.state, status: 'success', error: null, fetchFailureReason: null } });
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

export const queryPersister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'tidystar.queryCache',
  serialize: serializeCache,
  throttleTime: 250,
});

export const persistOptions: PersistQueryClientOptions = {
  queryClient,
  persister: queryPersister,
  maxAge: Infinity,
  // Increment when the shape of a persisted response changes.
  buster: '1',
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};
