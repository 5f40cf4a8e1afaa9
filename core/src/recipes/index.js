export { dietOf, isHighProtein } from './diet.js';
export { filterRecipes, ownRecipe, RECIPES } from './library.js';
export { rankByChips } from './matching.js';
export { leavesFoodOut } from './search.js';
export {
  ingredientsFor,
  kitchenMeasure,
  likelyMealType,
  mealItemOf,
  servingsOf,
} from './servings.js';
