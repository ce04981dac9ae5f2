import { useActiveProfile } from '../../../hooks/useActiveProfile';
import { useGoal, useRewards } from '../../../hooks/useRewards';
import { i18n } from '../../../i18n';
import type { Reward } from '../../../types';

export interface PinnedGoal {
  reward: Reward;
  progressPercent: number;
  missingStarCount: number;
}

/** The open child's goal. Undefined without one, and until the goal and the rewards have loaded. */
export function usePinnedGoal(): PinnedGoal | undefined {
  const child = useActiveProfile();
  const goal = useGoal(child.id).data;
  const reward = useRewards(child.id).data?.find(({ id }) => id === goal?.rewardId);
  if (!goal || !reward) return undefined;
  return { reward, progressPercent: goal.progressPercent, missingStarCount: reward.cost - child.starBalance };
}

export function describeGoalProgress({ reward, missingStarCount }: PinnedGoal): string {
  if (reward.stock === 0) return i18n.t('rewards.soldOut');
  if (missingStarCount <= 0) return i18n.t('shop.goal.reached');
  return i18n.t('shop.goal.missingStars', { count: missingStarCount });
}
