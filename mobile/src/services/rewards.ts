import type { Goal, Reward, RewardInput } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

export function fetchRewards(childId: string | undefined, options: RequestOptions): Promise<Reward[]> {
  return fetchAllPages('/rewards', { ...options, params: { childId } });
}

export function createReward(data: RewardInput, options: RequestOptions): Promise<Reward> {
  return sendRequest('POST', '/rewards', { ...options, data });
}

export function updateReward(rewardId: string, data: RewardInput, options: RequestOptions): Promise<Reward> {
  return sendRequest('PUT', `/rewards/${rewardId}`, { ...options, data });
}

export function deleteReward(rewardId: string, options: RequestOptions): Promise<void> {
  return sendRequest('DELETE', `/rewards/${rewardId}`, options);
}

export function fetchGoal(childId: string, options: RequestOptions): Promise<Goal> {
  return sendRequest('GET', `/members/${childId}/goal`, options);
}

export function setGoal(childId: string, rewardId: string, options: RequestOptions): Promise<Goal> {
  return sendRequest('PUT', `/members/${childId}/goal`, { ...options, data: { rewardId } });
}

export async function clearGoal(childId: string, options: RequestOptions): Promise<Goal> {
  await sendRequest('DELETE', `/members/${childId}/goal`, options);
  return { rewardId: null, progressPercent: 0 };
}
