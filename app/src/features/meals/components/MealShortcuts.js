export const MealShortcuts = () => null;
