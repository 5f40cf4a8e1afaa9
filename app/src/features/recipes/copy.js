export const recipeCopy = {};
