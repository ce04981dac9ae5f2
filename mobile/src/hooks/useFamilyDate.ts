import { serializeLocalDate } from '../utils/localDate';
import { useToday } from './useToday';

/** The family's current date, or the device's until today is loaded. */
export function useFamilyDate(): string {
  return useToday().data?.date ?? serializeLocalDate(new Date());
}
