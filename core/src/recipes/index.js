export { dietOf, isHighProtein } from './diet.js';
export { filterRecipes, ownRecipe, RECIPES } from './library.js';
export { rankByChips } from './matching.js';
export { leavesFoodOut } from './search.js';
export { kitchenMeasure, likelyMealType, mealItemOf, scaleRecipe, servingsOf } from './servings.js';
