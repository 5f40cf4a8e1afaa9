export const mealCopy = {};
