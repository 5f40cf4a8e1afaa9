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

/** A recipe that she wrote or saved, or a fridge draft, with the fields that the library's have. */
export const ownRecipe = (recipe) => ({
  origin: 'ai',
  ...recipe,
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
      (recipe.origin === 'own' || suitsDiet(recipe, exclusions)) &&
      matchesQuery(recipe),
  );
}
