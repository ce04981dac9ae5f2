export const pictureMode = {
  periods: {},
};
