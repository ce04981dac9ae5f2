import type { ArtKey } from '../../../theme';
import type { AchievementId } from '../../../types';

export const medalArt: Record<AchievementId, ArtKey> = {
  tasks_1: 'seedling',
  tasks_10: 'medal',
  tasks_50: 'gold-medal',
  tasks_100: 'trophy',
  streak_3: 'fire',
  streak_7: 'lightning',
  streak_30: 'gem',
  level_5: 'rocket',
  level_10: 'crown',
};
