export const settingsCopy = {};
