import type { Achievement, Celebrations } from '../types';
import { fetchAllPages, sendRequest, type RequestOptions } from './client';

export function fetchAchievements(childId: string, options: RequestOptions): Promise<Achievement[]> {
  return fetchAllPages(`/members/${childId}/achievements`, options);
}

export function markCelebrationsSeen(childId: string, data: Celebrations, options: RequestOptions): Promise<void> {
  return sendRequest('POST', `/members/${childId}/celebrations/seen`, { ...options, data });
}
