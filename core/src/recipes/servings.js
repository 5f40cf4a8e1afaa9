import { RANGES } from '../input/index.js';
import {
  foodOfRecipe,
  itemOfOwnFood,
  loggableGrams,
  mealTypeAt,
  servingCountOf,
} from '../meals/index.js';

const SERVINGS = [0.5, 1, 1.5, 2];
const TEASPOONS_IN_TABLESPOON = 3;

/** The servings that she can log: those whose weight a meal can hold. */
export const servingsOf = (recipe) =>
  SERVINGS.filter((servings) => foodOfRecipe(recipe).grams * servings <= RANGES.grams.max);

/** The ingredients for that many servings. */
export const ingredientsFor = (recipe, servings) =>
  recipe.ingredients.map((ingredient) => ({
    ...ingredient,
    grams: (ingredient.grams * servings) / servingCountOf(recipe),
  }));

/** Some servings as one MealItem. Only her own recipe is a food that the item can point to. */
export function mealItemOf(recipe, servings = 1) {
  const food = foodOfRecipe(recipe);
  const { foodId, ...item } = itemOfOwnFood(food, loggableGrams(servings * food.grams));
  return recipe.origin === 'own' ? { ...item, foodId } : item;
}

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
