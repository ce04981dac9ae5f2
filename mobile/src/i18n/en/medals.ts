import type { AchievementId } from '../../types';

export const medals = {
  title: 'Medals',
  progress: '{{current}} of {{total}}',
  earned: 'Earned',
  level: 'Level {{level}}',
  starsEarned_one: '{{count, number}} star earned',
  starsEarned_other: '{{count, number}} stars earned',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  longestStreak: 'Longest streak',
  catalog: {
    tasks_1: { title: 'First task', hint: 'Finish your first task.', praise: 'Your very first task is done.' },
    tasks_10: { title: '10 tasks', hint: 'Finish 10 tasks.', praise: 'Ten tasks, all done.' },
    tasks_50: { title: '50 tasks', hint: 'Finish 50 tasks.', praise: 'Fifty tasks is a lot of helping.' },
    tasks_100: { title: '100 tasks', hint: 'Finish 100 tasks.', praise: 'One hundred tasks, all by you.' },
    streak_3: {
      title: '3-day streak',
      hint: 'Finish all your tasks 3 days in a row.',
      praise: 'Every task, three days in a row.',
    },
    streak_7: {
      title: '7-day streak',
      hint: 'Finish all your tasks 7 days in a row.',
      praise: 'Every task, every day, for a whole week.',
    },
    streak_30: {
      title: '30-day streak',
      hint: 'Finish all your tasks 30 days in a row.',
      praise: 'Every task, every day, for a whole month.',
    },
    level_5: { title: 'Level 5', hint: 'Earn stars until you reach level 5.', praise: 'You zoomed up to level 5.' },
    level_10: { title: 'Level 10', hint: 'Earn stars until you reach level 10.', praise: 'The crown is yours.' },
  } satisfies Record<AchievementId, { title: string; hint: string; praise: string }>,
  celebration: {
    newMedal: 'New medal',
    newLevel: 'New level',
    title: '{{title}}!',
    levelPraise: 'All those stars added up.',
    message: '{{praise}} Way to go, {{name}}!',
    dismiss: 'Hooray!',
  },
} as const;
