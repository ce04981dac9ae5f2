import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';

import { parseLocalTime, serializeLocalTime } from '../utils/localDate';
import { useServerMinute } from './useServerMinute';
import { useToday } from './useToday';

/** The current "HH:mm" in the family's time zone, whatever the device's. Undefined until today is loaded. */
export function useFamilyTime(): string | undefined {
  const today = useToday().data;
  const now = useServerMinute();
  if (!today) return undefined;

  return serializeLocalTime(addMinutes(parseLocalTime(today.time), differenceInMinutes(now, startOfMinute(today.now))));
}
