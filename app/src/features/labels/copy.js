export const labelCopy = {};
