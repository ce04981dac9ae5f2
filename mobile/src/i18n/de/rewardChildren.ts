export const rewardChildren = {
  title: 'Wer sie kaufen darf',
  everyone: 'Alle',
  only: 'Nur {{names}}',
  chooseAgain: 'Ein gewähltes Kind ist nicht mehr in der Familie. Bitte wähle neu.',
};
