import type { Achievement } from '../../../types';

/** Returns 0 to 1. An earned medal is complete even when a broken streak has since lowered its progress. */
export function getMedalCompletion({ kind, earnedAt, progress, threshold }: Achievement): number {
  if (earnedAt) return 1;
  // Every child starts at level 1.
  const initialProgress = kind === 'level' ? 1 : 0;
  return (progress - initialProgress) / (threshold - initialProgress);
}
