import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import {
  clearGoal,
  createReward,
  deleteReward,
  fetchGoal,
  fetchRewards,
  setGoal,
  updateReward,
} from '../services/rewards';
import type { Goal, Reward, RewardInput } from '../types';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

function sortByCost(rewards: Reward[]): Reward[] {
  return [...rewards].sort((first, second) => first.cost - second.cost);
}

/** The active rewards, cheapest first. With `childId`, only those that are offered to that child. */
export function useRewards(childId?: string): UseQueryResult<Reward[]> {
  return useApiQuery({
    queryKey: ['rewards', childId ?? 'all'],
    topics: ['rewards'],
    isPersisted: true,
    queryFn: (options) => fetchRewards(childId, options),
    select: sortByCost,
  });
}

/** Creates a reward when `rewardId` is undefined. */
export function useSaveReward(rewardId: string | undefined): UseMutationResult<Reward, Error, RewardInput> {
  return useApiMutation({
    mutationFn: (input: RewardInput, options) =>
      rewardId ? updateReward(rewardId, input, options) : createReward(input, options),
    topics: ['rewards'],
  });
}

export function useDeleteReward(): UseMutationResult<void, Error, string> {
  return useApiMutation({ mutationFn: deleteReward, topics: ['rewards'] });
}

export function useGoal(childId: string): UseQueryResult<Goal> {
  return useApiQuery({
    queryKey: ['goal', childId],
    topics: ['rewards', 'stars'],
    scope: 'session',
    isPersisted: true,
    queryFn: (options) => fetchGoal(childId, options),
  });
}

/** Takes the ID of the reward to pin, or null to unpin. */
export function useChangeGoal(childId: string): UseMutationResult<Goal, Error, string | null> {
  return useApiMutation({
    mutationFn: (rewardId: string | null, options) =>
      rewardId ? setGoal(childId, rewardId, options) : clearGoal(childId, options),
    topics: ['rewards'],
    onSuccess: (goal) => queryClient.setQueryData(['session', 'goal', childId], goal),
  });
}
