export const labelFunctions = () => ({});
