export const accountFunctions = () => ({});
