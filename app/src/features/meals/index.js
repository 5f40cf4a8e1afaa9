export { CalorieCard } from './components/CalorieCard';
export { MealShortcuts } from './components/MealShortcuts';
export { mealCopy } from './copy';
export { mealRoutes } from './routes';
export { saveMeal } from './saveMeal';
