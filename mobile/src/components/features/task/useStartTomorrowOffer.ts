import { useFamilyTime } from '../../../hooks/useFamilyTime';
import { useToday } from '../../../hooks/useToday';
import { canStartTomorrow, type TaskValues } from './taskForm';

/** True if a new task with `values` would be overdue at once. The family's time decides, not the device's. */
export function useStartTomorrowOffer(values: TaskValues): boolean {
  const today = useToday().data;
  const familyTime = useFamilyTime();
  if (!today || !familyTime) return false;

  return familyTime >= values.dueTime && canStartTomorrow(values, today.date);
}
