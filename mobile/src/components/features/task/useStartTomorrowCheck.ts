import { useFamilyTime } from '../../../hooks/useFamilyTime';
import { useToday } from '../../../hooks/useToday';
import { canStartTomorrow, type TaskValues } from './taskForm';

/** Returns a check of whether a new task would be overdue at once. The family's time decides, not the device's. */
export function useStartTomorrowCheck(): (values: TaskValues) => boolean {
  const today = useToday().data;
  const familyTime = useFamilyTime();
  if (!today || !familyTime) return () => false;

  return (values) => familyTime >= values.dueTime && canStartTomorrow(values, today.date);
}
