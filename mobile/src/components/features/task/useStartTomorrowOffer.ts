import { addMinutes, differenceInMinutes, isBefore, startOfMinute } from 'date-fns';

import { useServerMinute } from '../../../hooks/useServerMinute';
import { useToday } from '../../../hooks/useToday';
import { parseLocalTime } from '../../../utils/format';
import { canStartTomorrow, type TaskValues } from './taskForm';

/** True if a new task with `values` would be overdue at once. The family's time decides, not the device's. */
export function useStartTomorrowOffer(values: TaskValues): boolean {
  const today = useToday().data;
  const now = useServerMinute();
  if (!today) return false;

  const familyTime = addMinutes(parseLocalTime(today.time), differenceInMinutes(now, startOfMinute(today.now)));
  return !isBefore(familyTime, parseLocalTime(values.dueTime)) && canStartTomorrow(values, today.date);
}
