import { useFamilyTime } from '../../../hooks/useFamilyTime';
import { useToday } from '../../../hooks/useToday';
import type { TaskValues } from './taskForm';
import { canStartTomorrow } from './taskInput';

/** Returns a check of whether a new task would be overdue on creation. The family's time decides, not the device's. */
export function useOverdueCheck(): (values: TaskValues) => boolean {
  const today = useToday().data;
  const familyTime = useFamilyTime();
  if (!today || !familyTime) return () => false;

  return (values) => familyTime >= values.dueTime && canStartTomorrow(values, today.date);
}
