import type { Achievement } from '../../../types';

/** Returns 0 to 1. An earned medal is complete even when a broken streak has since lowered its progress. */
export function getMedalCompletion({ earnedAt, progress, threshold }: Achievement): number {
  return earnedAt ? 1 : progress / threshold;
}
