export const recipeFunctions = () => ({});
