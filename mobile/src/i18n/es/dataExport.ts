export const dataExport = {
  stars: {},
  data: {},
};
