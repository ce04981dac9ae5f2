import type { DayEntry } from '../../../utils/childDay';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

const PERIODS: DayPeriod[] = ['morning', 'afternoon', 'evening'];

function getDayPeriod(dueTime: string): DayPeriod {
  if (dueTime < '12:00') return 'morning';
  return dueTime < '17:00' ? 'afternoon' : 'evening';
}

/** Orders by due time and not by status, because a child who cannot read finds a task by its position. */
export function groupByDayPeriod(entries: DayEntry[]): { period: DayPeriod; entries: DayEntry[] }[] {
  const sorted = [...entries].sort(
    ({ instance: first }, { instance: second }) =>
      first.dueTime.localeCompare(second.dueTime) || first.taskId.localeCompare(second.taskId),
  );
  return PERIODS.map((period) => ({
    period,
    entries: sorted.filter(({ instance }) => getDayPeriod(instance.dueTime) === period),
  })).filter((group) => group.entries.length > 0);
}
