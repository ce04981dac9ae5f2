import { addMilliseconds, isBefore } from 'date-fns';

import { useNow } from '../../../hooks/useNow';
import { useToday } from '../../../hooks/useToday';
import { parseLocalTime } from '../../../utils/format';
import { canStartTomorrow, type TaskValues } from './taskForm';

/** True if a new task with `values` would be overdue at once. The family's time decides, not the device's. */
export function useStartTomorrowOffer(values: TaskValues): boolean {
  const { data: today, dataUpdatedAt } = useToday();
  const elapsedMs = Math.max(useNow().getTime() - dataUpdatedAt, 0);
  if (!today) return false;

  const familyTime = addMilliseconds(parseLocalTime(today.time), elapsedMs);
  return !isBefore(familyTime, parseLocalTime(values.dueTime)) && canStartTomorrow(values, today.date);
}
