import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
// Polling also notices a changed clock and a return from the background, which one long timeout would miss.
const POLL_INTERVAL_MS = 1000;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the start of the current minute, in milliseconds, on a clock that is `offsetMs` ahead of the phone's. */
export function useCurrentMinute(offsetMs = 0): number {
  return useSyncExternalStore(subscribeToClock, () => Math.floor((Date.now() + offsetMs) / MINUTE_MS) * MINUTE_MS);
}
