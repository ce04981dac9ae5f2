export const pictureMode = {
  title: 'Bildermodus',
  hint: 'Große Bilder und Vorlesen, für Kinder, die noch nicht lesen.',
  listen: 'Anhören',
  readAloud: 'Vorlesen: {{text}}',
  periods: { morning: 'Morgens', afternoon: 'Nachmittags', evening: 'Abends' },
};
