import { act, waitFor } from '@testing-library/react-native';

import { sendRequest } from '../services/client';
import { invalidateTopics, queryClient } from '../services/queryClient';
import { lockParentAccess } from '../services/session';
import { apiStub, buildMe, buildPage, PARENT_TOKEN, renderHookWithProviders, SESSION_TOKEN } from '../testing';
import { useApiQuery, usePagedApiQuery } from './useApiQuery';

async function renderRewardsQuery(profile, overrides = {}) {
  apiStub.respond('GET /rewards', buildPage([]));
  const queryFn = (options) => sendRequest('GET', '/rewards', options);
  const definition = { queryKey: ['rewards'], topics: ['rewards'], isPersisted: true, queryFn, ...overrides };
  const { result } = await renderHookWithProviders(() => useApiQuery(definition), { profile });
  await waitFor(() => expect(result.current.data).toBeDefined());
}

it.each([
  { profile: 'child', scope: undefined, expectedScope: 'session', token: SESSION_TOKEN, isPersisted: true },
  { profile: 'parent', scope: undefined, expectedScope: 'parent', token: PARENT_TOKEN, isPersisted: false },
  { profile: 'parent', scope: 'session', expectedScope: 'session', token: SESSION_TOKEN, isPersisted: true },
])('uses the $expectedScope scope for profile $profile and scope option $scope', async (scenario) => {
  await renderRewardsQuery(scenario.profile, { scope: scenario.scope });

  const query = queryClient.getQueryCache().find({ queryKey: [scenario.expectedScope, 'rewards'] });
  expect(query.meta.isPersisted).toBe(scenario.isPersisted);
  expect(apiStub.getRequests('GET /rewards')[0].token).toBe(scenario.token);
});

it.each([
  ['rewards', 2],
  ['tasks', 1],
])('after invalidating the topic %s has sent %i requests', async (topic, expected) => {
  await renderRewardsQuery('child');

  await act(() => invalidateTopics([topic]));

  expect(apiStub.getRequests('GET /rewards')).toHaveLength(expected);
});

it('sends no request for a refetch that coincides with locking', async () => {
  await renderRewardsQuery('parent');

  await act(() => {
    lockParentAccess();
    return invalidateTopics(['rewards']);
  });

  expect(apiStub.getRequests('GET /rewards')).toHaveLength(1);
});

it('keeps the renewed session token out of the cache', async () => {
  await renderRewardsQuery('child');
  apiStub.respond('GET /me', buildMe({ sessionToken: 'renewed' }));

  await act(() => invalidateTopics(['family']));

  expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('renewed');
});

it('appends the items of the next page', async () => {
  const queryFn = async (cursor) => (cursor ? buildPage([3]) : buildPage([1, 2], 'next'));
  const { result } = await renderHookWithProviders(() => usePagedApiQuery({ queryKey: ['feed'], topics: [], queryFn }));
  await waitFor(() => expect(result.current.data).toEqual([1, 2]));

  await act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.data).toEqual([1, 2, 3]));
});
