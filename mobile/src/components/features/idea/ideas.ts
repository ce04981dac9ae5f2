import { i18n } from '../../../i18n';
import type { Member, RewardInput } from '../../../types';
import { formatWeekday } from '../../../utils/format';
import { parseLocalDate, shiftDate } from '../../../utils/localDate';
import { occursOn } from '../../../utils/recurrence';
import { getNewTaskValues, type TaskValues } from '../task/taskForm';
import type { RewardIdea, TaskIdea } from './catalog';

const YOUNGEST_AGE = 2;
const OLDEST_AGE = 18;
const NEXT_WEEK_OFFSETS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the age that `child` reaches in the year of `today`, within the ages that the catalog covers. */
export function getCatalogAge(child: Member | undefined, today: string): number | undefined {
  if (child?.birthYear === undefined) return undefined;
  return Math.min(Math.max(parseLocalDate(today).getFullYear() - child.birthYear, YOUNGEST_AGE), OLDEST_AGE);
}

export function isSuitableForAge({ ages: [youngest, oldest] }: TaskIdea | RewardIdea, age: number): boolean {
  return youngest <= age && age <= oldest;
}

/** `startsTomorrow` takes effect only where `useOverdueCheck` holds. */
export function getTaskIdeaValues({ id, icon, stars, dueTime, days }: TaskIdea): TaskValues {
  return {
    ...getNewTaskValues([]),
    title: i18n.t(`ideas.tasks.${id}`),
    icon,
    stars,
    dueTime,
    repeat: Array.isArray(days) ? 'weekly' : days,
    repeatDays: Array.isArray(days) ? days : [],
    startsTomorrow: true,
  };
}

export function buildRewardIdeaInput({ id, icon, cost }: RewardIdea): RewardInput {
  return { title: i18n.t(`ideas.rewards.${id}`), icon, cost, handover: true };
}

/** Returns "Starts tomorrow", or names the weekday if a task with `values` does not occur tomorrow. */
export function describeLaterStart(values: TaskValues, today: string): string {
  const nextDates = NEXT_WEEK_OFFSETS.map((offset) => shiftDate(today, offset));
  const firstDate = nextDates.find((date) => occursOn({ ...values, startDate: today }, date));
  return firstDate && firstDate !== nextDates[0]
    ? i18n.t('ideas.startsOn', { weekday: formatWeekday(firstDate) })
    : i18n.t('ideas.startsTomorrow');
}
