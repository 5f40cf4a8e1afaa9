// A record of her `ownFoods` holds one serving's figures, or those of 100 g if it has no serving.
import { loggableGrams, MACROS, totalsOf, weightOf } from './items.js';

// Her records have UUIDs, and the table's foods have short ids.
const RECORD_ID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;
const SERVING = 'serving';

export const FIGURES = ['kcal', ...MACROS];

/** Kcal and macros `times` over, finely enough that figures per 100 g survive the round trip. */
export const scaledFigures = (figures, times, decimals = 4) =>
  Object.fromEntries(
    FIGURES.map((each) => [each, Number((figures[each] * times).toFixed(decimals))]),
  );

export const per100gOf = (food) => scaledFigures(food, 100 / food.grams, 2);

export const servingGramsOf = ({ grams, per }) =>
  per === '100g' && grams === 100 ? undefined : grams;

/** The MealItem for `grams` of her food, or else for one serving. */
export function itemOfOwnFood(food, grams = food.grams) {
  const isServing = servingGramsOf(food) && Number.isInteger((2 * grams) / food.grams);
  return {
    name: food.name,
    grams,
    ...totalsOf([food], grams / food.grams),
    foodId: food.id,
    basis: { grams: food.grams, ...scaledFigures(food, 1) },
    ...(isServing && { portion: { label: SERVING, grams: food.grams } }),
  };
}

/** How many servings a saved recipe makes. With only a cooked weight, each is 100 g. */
export const servingCountOf = ({ servings, cookedGrams }) =>
  servings ?? (cookedGrams ? cookedGrams / 100 : 1);

/** A recipe in the shape of an `ownFoods` record. */
export const foodOfRecipe = (recipe) => ({
  id: recipe.id,
  date: recipe.date,
  name: recipe.title,
  grams: Math.max(
    1,
    Math.round((recipe.cookedGrams ?? weightOf(recipe.ingredients)) / servingCountOf(recipe)),
  ),
  ...scaledFigures(recipe, 1),
  per: recipe.cookedGrams && !recipe.servings ? '100g' : 'serving',
  isRecipe: true,
  // Cooking adds or drives off water, so then only its servings are known, and not what they weigh.
  isWeighedRaw: !recipe.cookedGrams,
});

export const isOwnItem = ({ foodId = '' }) => RECORD_ID.test(foodId);

/**
 * Gives a function that brings items up to date with her `foods`, for logging them again. One whose
 * food she has corrected takes its new figures, and one whose food she has deleted is left out.
 */
export function withCurrentFoods(foods) {
  const byId = new Map(foods.map((food) => [food.id, food]));
  // Undo brings a deleted food back under a new id.
  const byName = new Map(foods.map((food) => [food.name, food]));

  function current(item) {
    const food = byId.get(item.foodId) ?? (isOwnItem(item) ? byName.get(item.name) : undefined);
    if (!food) return isOwnItem(item) ? [] : item;
    const servings = item.portion?.label === SERVING ? item.grams / item.portion.grams : NaN;
    return itemOfOwnFood(
      food,
      Number.isInteger(2 * servings) ? loggableGrams(servings * food.grams) : item.grams,
    );
  }
  return (items) => items.flatMap(current);
}
