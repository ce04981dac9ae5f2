import { useEffect } from 'react';
import { create } from 'zustand';

const DEFAULT_LOCKOUT_SECONDS = 60;
const TICK_INTERVAL_MS = 500;

interface LockoutState {
  now: number;
  endTimesByParentId: Record<string, number>;
}

// The server enforces the lockout. It is kept outside components so that reopening the sheet resumes the countdown.
const useLockoutStore = create<LockoutState>(() => ({ now: 0, endTimesByParentId: {} }));

export function startPinLockout(parentId: string, seconds = DEFAULT_LOCKOUT_SECONDS): void {
  const now = Date.now();
  useLockoutStore.setState(({ endTimesByParentId }) => ({
    now,
    endTimesByParentId: { ...endTimesByParentId, [parentId]: now + seconds * 1000 },
  }));
}

export function clearPinLockout(parentId: string): void {
  startPinLockout(parentId, 0);
}

function updateCurrentTime(): void {
  useLockoutStore.setState({ now: Date.now() });
}

/** Returns the seconds until the parent's PIN is accepted again, or 0. */
export function usePinLockoutSeconds(parentId: string): number {
  const remainingSeconds = useLockoutStore(({ now, endTimesByParentId }) =>
    Math.max(0, Math.ceil(((endTimesByParentId[parentId] ?? 0) - now) / 1000)),
  );
  const isLockedOut = remainingSeconds > 0;

  useEffect(() => {
    if (!isLockedOut) return;
    updateCurrentTime();
    const intervalId = setInterval(updateCurrentTime, TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isLockedOut]);

  return remainingSeconds;
}
