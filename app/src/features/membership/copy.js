export const membershipCopy = {};
