export const checklist = {
  title: 'Steps',
  progress: '{{tickedCount}} of {{totalCount}}',
  remaining_one: '{{count}} step to go',
  remaining_other: '{{count}} steps to go',
  editor: {
    hint: 'Break the task into up to {{max}} steps. Done unlocks with the last one.',
    step: 'Step {{number}}',
    add: 'Add a step',
    remove: 'Remove step {{number}}',
  },
} as const;
