import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 500;

/** True for DEBOUNCE_MS after `itemCount` decreases. */
export function useHasJustDecreased(itemCount: number): boolean {
  const [debouncedCount, setDebouncedCount] = useState(itemCount);
  if (itemCount > debouncedCount) setDebouncedCount(itemCount);

  useEffect(() => {
    if (itemCount === debouncedCount) return undefined;
    const timeoutId = setTimeout(() => setDebouncedCount(itemCount), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [itemCount, debouncedCount]);

  return itemCount < debouncedCount;
}
