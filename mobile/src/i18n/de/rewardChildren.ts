export const rewardChildren = {};
