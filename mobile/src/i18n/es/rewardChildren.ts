export const rewardChildren = {
  title: 'Quién puede comprarlo',
  everyone: 'Todos',
  only: 'Solo {{names}}',
  chooseAgain: 'Un niño que elegiste ya no está en la familia. Elige de nuevo.',
};
