import type { LiveEvent, LiveEventType } from '../types';
import { buildApiUrl, getBearerToken } from './client';
import { invalidateTopics, TOPICS, type Topic } from './queryClient';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

const topicsByEventType: Record<LiveEventType, readonly Topic[]> = {
  // Events that were published while no socket was open are lost.
  ready: TOPICS,
  // Refetches `GET /me`. Only its 401 ends the session.
  session_ended: ['family'],
  family: ['family'],
  tasks: ['tasks'],
  instances: ['instances'],
  stars: ['stars'],
  rewards: ['rewards'],
  review_pending: ['instances'],
  purchase_to_deliver: ['rewards'],
  device_joined: ['family'],
  join_requested: ['family'],
  pin_locked: [],
  child_deleted: TOPICS,
};

type LiveEventListener = (type: LiveEventType) => void;

const listeners = new Set<LiveEventListener>();

export function subscribeToLiveEvents(listener: LiveEventListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function dispatchLiveEvent(type: LiveEventType): void {
  // A newer server can send a type that this version does not know.
  void invalidateTopics(topicsByEventType[type] ?? []);
  listeners.forEach((listener) => listener(type));
}

/** The random factor keeps phones from reconnecting together after a server restart. */
function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Keeps one WebSocket open until the returned function is called. */
export function startLiveUpdates(): () => void {
  let socket: WebSocket;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function openSocket(): void {
    socket = new WebSocket(buildApiUrl('/events').replace(/^http/, 'ws'));
    // The token is sent as a message because a URL ends up in proxy logs.
    socket.onopen = () => socket.send(JSON.stringify({ token: getBearerToken() }));
    socket.onmessage = ({ data }) => {
      const { type }: LiveEvent = JSON.parse(String(data));
      if (type === 'ready') failureCount = 0;
      dispatchLiveEvent(type);
    };
    socket.onclose = () => {
      retryTimeoutId = setTimeout(openSocket, calculateRetryDelayMs(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(retryTimeoutId);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
