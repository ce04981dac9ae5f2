export const feed = {
  title: 'Family feed',
  filter: 'Show the news of',
  everyone: 'Everyone',
  emptyTitle: 'No news yet',
  emptyMessage: 'Finished tasks, medals and prizes appear here.',
  nextPageError: "The older ones didn't load.",
  medalEarned: '{{name}} earned a medal',
  // <child/> is the child's name, and <subject/> the title of the task or the prize.
  sentence: {
    completion: '<child/> finished <subject/>',
    purchase: '<child/> bought <subject/>',
    bonus: '<child/> got a bonus',
    penalty: '<child/> got a penalty',
  },
  history: {
    title: 'Star history',
    balanceOf: "{{name}}'s stars",
    balanceAfter: 'Total {{balance}}',
    emptyTitle: 'No stars yet',
    emptyMessage: 'Every star earned or spent will be listed here.',
    kind: { task: 'Task', bonus: 'Bonus', penalty: 'Penalty', purchase: 'Prize', refund: 'Refund', reversal: 'Undone' },
  },
} as const;
