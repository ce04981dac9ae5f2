export const undo = {
  withdraw: {
    action: 'Oops, not done yet',
    title: 'Take it back?',
    message: 'The task goes back on your list, so you can finish it.',
    photoMessage: 'The task goes back on your list, and you can take a new photo.',
    confirm: 'Take it back',
  },
  approved: {
    action: 'Undo approval',
    hint_one: 'Takes {{count}} star back from {{name}}. Medals stay.',
    hint_other: 'Takes {{count}} stars back from {{name}}. Medals stay.',
    done: 'Approval undone',
  },
  rejected: {
    action: 'Undo rejection',
    hint: 'Puts it back on your list to review.',
    done: 'Rejection undone',
  },
  spent_one: "You can't undo this approval: {{name}} no longer has the star from this task.",
  spent_other: "You can't undo this approval: {{name}} no longer has the {{count}} stars from this task.",
  expired: 'An approval can only be undone on the day you gave it.',
  changed: 'This task changed in the meantime. Please take another look.',
} as const;
