export const CalorieCard = () => null;
