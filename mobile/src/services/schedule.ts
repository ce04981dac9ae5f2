import type { Day, Instance } from '../types';
import { fetchAllPages, fetchPages, type RequestOptions } from './client';

// About 250 kB, which leaves most of the persisted cache to the other queries.
const MAX_INSTANCE_COUNT = 500;

/** Today and the next days, for the offline rollover and the reminders. */
export interface Schedule {
  /** Only the days all of whose instances are in `instances`. */
  days: Day[];
  instances: Instance[];
}

export async function fetchSchedule(familyId: string, options: RequestOptions): Promise<Schedule> {
  const days = await fetchAllPages<Day>(`/families/${familyId}/days`, options);
  const config = { ...options, params: { from: days[0]?.date } };
  const { items: instances, nextCursor } = await fetchPages<Instance>('/instances', config, MAX_INSTANCE_COUNT);

  const truncatedDate = nextCursor && instances.at(-1)?.date;
  return { days: days.filter(({ date }) => !truncatedDate || date < truncatedDate), instances };
}
