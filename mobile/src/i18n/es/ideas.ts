export const ideas = {
  counts: {},
  tasks: {},
  rewards: {},
};
