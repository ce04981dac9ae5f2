import { useCurrentMinute } from './useCurrentMinute';
import { useToday } from './useToday';

/** Returns the start of the current minute on the server's clock. */
export function useServerMinute(): Date {
  return new Date(useCurrentMinute(useToday().data?.clockOffsetMs));
}
