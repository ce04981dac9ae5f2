export const rewardChildren = {
  title: 'Who can buy it',
  everyone: 'Everyone',
  only: 'Only {{names}}',
  chooseAgain: 'A child you chose is no longer in the family. Please choose again.',
} as const;
