import { useEffect } from 'react';

import { markCelebrationsSeen } from '../services/achievements';
import { useCelebrationStore } from '../stores/celebrationStore';
import type { Celebrations } from '../types';
import { useApiMutation } from './useApiMutation';
import { useToday } from './useToday';

const NO_CELEBRATIONS: Celebrations = { achievementIds: [] };

function subtractSeen({ achievementIds, level }: Celebrations, seen: Celebrations): Celebrations {
  return {
    achievementIds: achievementIds.filter((id) => !seen.achievementIds.includes(id)),
    level: level !== undefined && level > (seen.level ?? 0) ? level : undefined,
  };
}

function countCelebrations({ achievementIds, level }: Celebrations): number {
  return achievementIds.length + (level === undefined ? 0 : 1);
}

/** Medals come first. The medal for a level also stands for that level, which would repeat its title. */
function selectFirst({ achievementIds, level }: Celebrations): Celebrations | undefined {
  const [medalId] = achievementIds;
  if (medalId) return { achievementIds: [medalId], level: medalId === `level_${level}` ? level : undefined };
  return level === undefined ? undefined : { achievementIds: [], level };
}

/** Returns the next medal or level to celebrate, and reports to the server those that the child has dismissed. */
export function useNextCelebration(childId: string): Celebrations | undefined {
  const { data: today, dataUpdatedAt } = useToday();
  const seen = useCelebrationStore(({ seenByChildId }) => seenByChildId[childId] ?? NO_CELEBRATIONS);
  const { mutate: reportSeen } = useApiMutation({
    mutationFn: (celebrations: Celebrations, options) => markCelebrationsSeen(childId, celebrations, options),
  });

  const listed = today?.children.find(({ id }) => id === childId)?.celebrations ?? NO_CELEBRATIONS;
  const unseen = subtractSeen(listed, seen);
  const hasUnreported = countCelebrations(unseen) < countCelebrations(listed);

  // dataUpdatedAt repeats a failed report after each later response that still lists the celebration.
  useEffect(() => {
    if (hasUnreported) reportSeen(seen);
  }, [hasUnreported, seen, reportSeen, dataUpdatedAt]);

  return selectFirst(unseen);
}
