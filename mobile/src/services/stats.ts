import type { Stats } from '../types';
import { sendRequest, type RequestOptions } from './client';

export const STATS_WINDOWS = [7, 30] as const;
export type StatsWindow = (typeof STATS_WINDOWS)[number];

export function fetchStats(childId: string, days: StatsWindow, options: RequestOptions): Promise<Stats> {
  return sendRequest('GET', '/stats', { ...options, params: { childId, days } });
}
