import type { Day, Instance, Page } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

const PAGE_SIZE = 100;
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
  const instances: Instance[] = [];
  let cursor: string | undefined;
  do {
    const params = { from: days[0]?.date, cursor, limit: PAGE_SIZE };
    const page: Page<Instance> = await sendRequest('GET', '/instances', { ...options, params });
    instances.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && instances.length < MAX_INSTANCE_COUNT);

  const truncatedDate = cursor && instances.at(-1)?.date;
  return { days: days.filter(({ date }) => !truncatedDate || date < truncatedDate), instances };
}
