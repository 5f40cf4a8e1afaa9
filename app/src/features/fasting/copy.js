export const fastingCopy = {};
