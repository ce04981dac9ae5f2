import { useAchievements } from './useAchievements';
import { useActiveProfile } from './useActiveProfile';
import { useGoal, useRewards } from './useRewards';

/** Caches the data of Shop and Medals before their tabs mount, so that a first visit also works offline. */
export function usePreloadChildTabs(): void {
  const { id } = useActiveProfile();
  useRewards(id);
  useGoal(id);
  useAchievements(id);
}
