export const membershipFunctions = () => ({});
