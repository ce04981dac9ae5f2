import { arrangeSession, FakeWebSocket, PARENT_TOKEN, SESSION_TOKEN } from '../testing';
import { httpClient } from './client';
import { startLiveUpdates } from './liveUpdates';
import { queryClient } from './queryClient';

let stopLiveUpdates;

function getSocket() {
  return FakeWebSocket.instances.at(-1);
}

function cacheQuery(topic) {
  const query = queryClient.getQueryCache().build(queryClient, { queryKey: [topic], meta: { topics: [topic] } });
  query.setData([]);
  return query;
}

/** Closes the socket and returns the time until the next one opens. */
function measureRetryDelayMs() {
  const closedAt = Date.now();
  getSocket().onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  httpClient.defaults.baseURL = 'https://api.example.com/v1';
  arrangeSession({ profile: 'child' });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  stopLiveUpdates = startLiveUpdates();
});

afterEach(() => {
  stopLiveUpdates();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('opens a secure socket for an HTTPS server', () => {
  expect(getSocket().url).toBe('wss://api.example.com/v1/events');
});

it('sends the session token as the first message', () => {
  getSocket().onopen();

  expect(getSocket().send.mock.calls).toEqual([[JSON.stringify({ token: SESSION_TOKEN })]]);
});

it('sends the parent token while there is one', () => {
  arrangeSession({ profile: 'parent' });

  getSocket().onopen();

  expect(getSocket().send).toHaveBeenCalledWith(JSON.stringify({ token: PARENT_TOKEN }));
});

it("invalidates only the event's topic", () => {
  const queries = [cacheQuery('rewards'), cacheQuery('tasks')];

  getSocket().receiveEvent('rewards');

  expect(queries.map((query) => query.state.isInvalidated)).toEqual([true, false]);
});

it('invalidates every topic once connected, because events may have been missed', () => {
  const queries = [cacheQuery('rewards'), cacheQuery('tasks')];

  getSocket().receiveEvent('ready');

  expect(queries.map((query) => query.state.isInvalidated)).toEqual([true, true]);
});

it('ignores an unknown event type', () => {
  const query = cacheQuery('tasks');

  getSocket().receiveEvent('added_in_a_later_version');

  expect(query.state.isInvalidated).toBe(false);
});

it('doubles the retry delay up to 30 seconds', () => {
  const actualDelays = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(actualDelays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the retry delay after a successful connection', () => {
  measureRetryDelayMs();
  measureRetryDelayMs();

  getSocket().receiveEvent('ready');

  expect(measureRetryDelayMs()).toBe(1000);
});

it('does not reconnect once stopped', () => {
  getSocket().onclose();

  stopLiveUpdates();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
