import { useEffect, useState } from 'react';

const SETTLE_MS = 500;

/** True for a moment after `itemCount` decreases. */
export function useHasJustShrunk(itemCount: number): boolean {
  const [settledCount, setSettledCount] = useState(itemCount);
  if (itemCount > settledCount) setSettledCount(itemCount);

  useEffect(() => {
    if (itemCount === settledCount) return undefined;
    const timeoutId = setTimeout(() => setSettledCount(itemCount), SETTLE_MS);
    return () => clearTimeout(timeoutId);
  }, [itemCount, settledCount]);

  return itemCount < settledCount;
}
