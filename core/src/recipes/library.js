import { foodKindsIn } from '../tone/index.js';
import { COOKBOOK } from './cookbook/index.js';
import { isHighProtein } from './diet.js';
import { dishById, suitsDiet } from './menu/index.js';
import { matcherFor } from './search.js';

export const RECIPES = COOKBOOK.map((recipe) => ({
  ...recipe,
  ...dishById(recipe.id),
  origin: 'library',
}));

/** A fridge recipe, drafted or saved, with the fields that the library's have. */
export const ownRecipe = (recipe) => ({
  ...recipe,
  origin: 'ai',
  contains: foodKindsIn(recipe.ingredients.map(({ name }) => name).join('; ')),
});

/** The recipes that pass every filter given. */
export function filterRecipes(
  recipes,
  { query = '', mealType, highProtein, maxKcal = Infinity, exclusions = [] },
) {
  const matchesQuery = matcherFor(query, RECIPES);
  return recipes.filter(
    (recipe) =>
      (!mealType || recipe.mealType === mealType) &&
      (!highProtein || isHighProtein(recipe)) &&
      recipe.kcal <= maxKcal &&
      suitsDiet(recipe, exclusions) &&
      matchesQuery(recipe),
  );
}
