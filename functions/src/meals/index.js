export const mealFunctions = () => ({});
