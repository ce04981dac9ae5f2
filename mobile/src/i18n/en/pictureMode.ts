export const pictureMode = {
  title: 'Picture mode',
  hint: "Big pictures and tasks read aloud, for a child who can't read yet.",
  listen: 'Listen',
  readAloud: 'Read aloud: {{text}}',
  periods: {
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
  },
} as const;
