import { useSessionStore } from '../stores/sessionStore';
import { apiStub, arrangeSession, buildPage, PARENT_TOKEN, SESSION_TOKEN } from '../testing';
import { fetchAllPages, httpClient, sendRequest } from './client';
import { queryClient } from './queryClient';

describe('bearer token', () => {
  it.each([
    ['child', undefined, SESSION_TOKEN],
    ['parent', undefined, PARENT_TOKEN],
    ['child', 'single-use', 'single-use'],
    ['signedOut', undefined, undefined],
  ])('with profile %s and override %s is %s', async (profile, token, expected) => {
    arrangeSession({ profile });
    apiStub.respond('GET /tasks', {});

    await sendRequest('GET', '/tasks', { token });

    expect(apiStub.getRequests('GET /tasks')[0].token).toBe(expected);
  });
});

describe('errors', () => {
  it('times out after 15 seconds', () => {
    expect(httpClient.defaults.timeout).toBe(15_000);
  });

  it('converts a problem body to an ApiError', async () => {
    const errors = [{ field: 'title', code: 'too_long' }];
    apiStub.refuse('POST /tasks', 400, 'validation_failed', { errors });

    const expected = { code: 'validation_failed', status: 400, fieldErrors: errors, isTransient: false };
    await expect(sendRequest('POST', '/tasks')).rejects.toMatchObject(expected);
  });

  it.each(['network', 'timeout'])('reports a %s failure as transient', async (code) => {
    apiStub.fail('GET /tasks', code);

    await expect(sendRequest('GET', '/tasks')).rejects.toMatchObject({ code, isTransient: true });
  });

  it('reports a response without a problem code as service_unavailable', async () => {
    apiStub.refuse('GET /tasks', 502, undefined);

    await expect(sendRequest('GET', '/tasks')).rejects.toMatchObject({ code: 'service_unavailable', status: 502 });
  });
});

describe('refusals', () => {
  async function sendRefusedRequest(status, code, options) {
    apiStub.refuse('GET /tasks', status, code);
    await expect(sendRequest('GET', '/tasks', options)).rejects.toMatchObject({ code });
  }

  it('ends the session on session_expired', async () => {
    arrangeSession({ profile: 'parent' });

    await sendRefusedRequest(401, 'session_expired');

    expect(useSessionStore.getState()).toEqual({ sessionToken: null, parentToken: null, hasExpired: true });
  });

  it('clears the cache on session_expired', async () => {
    arrangeSession({ profile: 'parent' });

    await sendRefusedRequest(401, 'session_expired');

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  it('drops only the parent token on parent_required', async () => {
    arrangeSession({ profile: 'parent' });

    await sendRefusedRequest(403, 'parent_required');

    expect(useSessionStore.getState()).toMatchObject({ sessionToken: SESSION_TOKEN, parentToken: null });
  });

  it('keeps the parent token when another token is refused', async () => {
    arrangeSession({ profile: 'parent' });

    await sendRefusedRequest(403, 'parent_required', { token: SESSION_TOKEN });

    expect(useSessionStore.getState().parentToken).toBe(PARENT_TOKEN);
  });
});

it('reads every page of a list', async () => {
  apiStub.respond('GET /tasks', ({ params }) =>
    params.cursor === 'next' ? buildPage([3]) : buildPage([1, 2], 'next'),
  );

  expect(await fetchAllPages('/tasks')).toEqual([1, 2, 3]);
});
