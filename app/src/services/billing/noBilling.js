export const noBilling = {};
