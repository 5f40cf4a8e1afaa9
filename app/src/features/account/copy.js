export const accountCopy = {};
