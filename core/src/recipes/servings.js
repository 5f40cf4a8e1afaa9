import { RANGES } from '../input/index.js';
import { mealTypeAt } from '../meals/index.js';
import { totalsOf, weightOf } from './totals.js';

const SERVINGS = [0.5, 1, 1.5, 2];
const TEASPOONS_IN_TABLESPOON = 3;

/** The servings that she can log: those whose weight a meal can hold. */
export const servingsOf = ({ ingredients }) =>
  SERVINGS.filter((servings) => weightOf(ingredients) * servings <= RANGES.grams.max);

export const scaleRecipe = (recipe, servings) => ({
  ...recipe,
  ...totalsOf([recipe], servings),
  ingredients: recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    grams: ingredient.grams * servings,
  })),
});

/** The recipe as one MealItem. */
export const mealItemOf = (recipe) => ({
  name: recipe.title,
  grams: Math.max(RANGES.grams.min, Math.round(weightOf(recipe.ingredients))),
  ...totalsOf([recipe]),
});

/** The meal that a recipe is likeliest to be at `clock`. A main dish is no snack between mealtimes. */
export function likelyMealType({ mealType }, clock) {
  const due = mealTypeAt(clock);
  return mealType === 'snack' || due === 'snack' ? mealType : due;
}

const toHalves = (count) => Math.round(count * 2) / 2;

/** An ingredient's weight as a cook would measure it, `{ count, unit }` to the nearest half, or null. */
export function kitchenMeasure({ grams, each, teaspoon }) {
  const count = toHalves(grams / (each ?? teaspoon));
  if (!count) return null;
  if (each) return { count, unit: 'each' };
  return count % TEASPOONS_IN_TABLESPOON === 0 || count > 2 * TEASPOONS_IN_TABLESPOON
    ? { count: toHalves(count / TEASPOONS_IN_TABLESPOON), unit: 'tablespoon' }
    : { count, unit: 'teaspoon' };
}
