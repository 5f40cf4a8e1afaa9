export const suggestionFunctions = () => ({});
