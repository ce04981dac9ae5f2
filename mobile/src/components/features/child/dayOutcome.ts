import { isCounted, type ChildDay } from '../../../utils/childDay';
import { isSubmittable, isSubmitted } from '../../../utils/instanceStatus';

/** "optionalLeft" means that only optional instances can still be submitted. */
type DayOutcome = 'approved' | 'waiting' | 'optionalLeft';

/** Returns undefined until every counted instance is submitted, and for a day that counts none. */
export function getDayOutcome({ today, earlier }: Pick<ChildDay, 'today' | 'earlier'>): DayOutcome | undefined {
  const entries = [...earlier, ...today];
  const countedEntries = entries.filter(isCounted);

  if (!today.some(isCounted) || !countedEntries.every(({ status }) => isSubmitted(status))) return undefined;
  if (entries.some(({ status }) => isSubmittable(status))) return 'optionalLeft';
  return countedEntries.every(({ status }) => status === 'approved') ? 'approved' : 'waiting';
}
