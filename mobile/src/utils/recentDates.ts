import { shiftDate } from './localDate';

/** How many days back the server lets a parent excuse an instance or mark it done. */
const MAX_PAST_DAY_COUNT = 7;

export function getEarliestDate(today: string): string {
  return shiftDate(today, -MAX_PAST_DAY_COUNT);
}

/** Returns the dates from `getEarliestDate` through `today`. */
export function listRecentDates(today: string): string[] {
  return Array.from({ length: MAX_PAST_DAY_COUNT + 1 }, (_, index) => shiftDate(today, index - MAX_PAST_DAY_COUNT));
}
