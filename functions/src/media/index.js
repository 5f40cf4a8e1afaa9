export const mediaFunctions = () => ({});
