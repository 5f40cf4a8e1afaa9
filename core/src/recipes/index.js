export { dietOf, filterRecipes, ownRecipe, RECIPES } from './library.js';
export { rankByChips } from './matching.js';
export { kitchenMeasure, likelyMealType, mealItemOf, scaleRecipe, servingsOf } from './servings.js';
