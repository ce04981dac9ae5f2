import { act } from '@testing-library/react-native';

import { sendRequest } from '../services/client';
import { apiStub, renderHookWithProviders, setOnline } from '../testing';
import { useApiMutation } from './useApiMutation';

const ROUTE = 'POST /adjustments';

/** Returns a function that runs the mutation and resolves to its result or its error. */
async function renderMutation(options = {}) {
  const mutationFn = (data, requestOptions) => sendRequest('POST', '/adjustments', { ...requestOptions, data });
  const { result } = await renderHookWithProviders(() => useApiMutation({ mutationFn, ...options }));
  return (input) => act(() => result.current.mutateAsync(input).catch((error) => error));
}

function countDistinctKeys() {
  return new Set(apiStub.getRequests(ROUTE).map((request) => request.idempotencyKey)).size;
}

it('keeps the idempotency key when the same input is retried after a timeout', async () => {
  const mutate = await renderMutation();
  apiStub.fail(ROUTE, 'timeout');

  await mutate({ amount: 5 });
  await mutate({ amount: 5 });

  const [first, second] = apiStub.getRequests(ROUTE);
  expect(first.idempotencyKey).toEqual(expect.any(String));
  expect(second.idempotencyKey).toBe(first.idempotencyKey);
});

it('changes the key with the input', async () => {
  const mutate = await renderMutation();
  apiStub.fail(ROUTE, 'timeout');

  await mutate({ amount: 5 });
  await mutate({ amount: 6 });

  expect(countDistinctKeys()).toBe(2);
});

it('changes the key after a success', async () => {
  const mutate = await renderMutation();
  apiStub.respond(ROUTE, {});

  await mutate({ amount: 5 });
  await mutate({ amount: 5 });

  expect(countDistinctKeys()).toBe(2);
});

it('keeps the key when only a part outside the identity changes', async () => {
  const mutate = await renderMutation({ getIdentity: (input) => input.amount });
  apiStub.fail(ROUTE, 'timeout');

  await mutate({ amount: 5, token: 'first' });
  await mutate({ amount: 5, token: 'second' });

  expect(countDistinctKeys()).toBe(1);
});

it('fails without a request while offline', async () => {
  const mutate = await renderMutation();
  await setOnline(false);

  expect(await mutate({ amount: 5 })).toMatchObject({ code: 'network' });
  expect(apiStub.getRequests(ROUTE)).toEqual([]);
});
