export const fakeBilling = {};
