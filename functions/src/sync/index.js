export const syncFunctions = () => ({});
