import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { queryClient } from './queryClient';
import { persistOptions } from './queryPersistence';

function runQuery(name, queryFn, isPersisted = true) {
  return queryClient.query({ queryKey: [name], queryFn, staleTime: 0, meta: { topics: [], isPersisted } });
}

async function restartApp() {
  await persistQueryClientSave(persistOptions);
  queryClient.clear();
  await persistQueryClientRestore(persistOptions);
}

it('restores only the queries that opted in', async () => {
  await runQuery('today', () => 'today');
  await runQuery('feed', () => 'feed', false);

  await restartApp();

  expect(queryClient.getQueriesData({})).toEqual([[['today'], 'today']]);
});

it('restores data whose last refetch failed', async () => {
  await runQuery('today', () => 'today');
  await expect(runQuery('today', () => Promise.reject(new Error('offline')))).rejects.toThrow();

  await restartApp();

  expect(queryClient.getQueryState(['today'])).toMatchObject({ data: 'today', status: 'success', error: null });
});

it('omits an oversized query and keeps the others', async () => {
  await runQuery('today', () => 'today');
  await runQuery('oversized', () => 'x'.repeat(700_000));

  await restartApp();

  expect(queryClient.getQueriesData({})).toEqual([[['today'], 'today']]);
});
