export const medals = {
  title: 'Medaillen',
  progress: '{{current}} von {{total}}',
  earned: 'Geschafft',
  level: 'Level {{level}}',
  starsEarned_one: '{{count, number}} Stern verdient',
  starsEarned_other: '{{count, number}} Sterne verdient',
  days_one: '{{count}} Tag',
  days_other: '{{count}} Tage',
  longestStreak: 'Längste Serie',
  catalog: {
    tasks_1: {
      title: 'Erste Aufgabe',
      hint: 'Erledige deine erste Aufgabe.',
      praise: 'Deine allererste Aufgabe ist geschafft.',
    },
    tasks_10: { title: '10 Aufgaben', hint: 'Erledige 10 Aufgaben.', praise: 'Zehn Aufgaben, alle geschafft.' },
    tasks_50: {
      title: '50 Aufgaben',
      hint: 'Erledige 50 Aufgaben.',
      praise: 'Fünfzig Aufgaben sind eine riesige Hilfe.',
    },
    tasks_100: { title: '100 Aufgaben', hint: 'Erledige 100 Aufgaben.', praise: 'Hundert Aufgaben, alle von dir.' },
    streak_3: {
      title: '3 Tage in Folge',
      hint: 'Erledige 3 Tage in Folge alle Aufgaben.',
      praise: 'Jede Aufgabe, drei Tage in Folge.',
    },
    streak_7: {
      title: '7 Tage in Folge',
      hint: 'Erledige 7 Tage in Folge alle Aufgaben.',
      praise: 'Jede Aufgabe, eine ganze Woche lang.',
    },
    streak_30: {
      title: '30 Tage in Folge',
      hint: 'Erledige 30 Tage in Folge alle Aufgaben.',
      praise: 'Jede Aufgabe, einen ganzen Monat lang.',
    },
    level_5: {
      title: 'Level 5',
      hint: 'Sammle Sterne, bis du Level 5 erreichst.',
      praise: 'Du bist auf Level 5 gedüst.',
    },
    level_10: { title: 'Level 10', hint: 'Sammle Sterne, bis du Level 10 erreichst.', praise: 'Die Krone gehört dir.' },
  },
  celebration: {
    newMedal: 'Neue Medaille',
    newLevel: 'Neues Level',
    title: '{{title}}!',
    levelPraise: 'Jeder Stern hat gezählt.',
    message: '{{praise}} Super, {{name}}!',
    dismiss: 'Hurra!',
  },
};
