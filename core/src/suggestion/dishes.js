import { MENU, suitsDiet } from '../recipes/menu/index.js';
import { namesExcludedFood } from '../tone/foods.js';
import { BOUGHT_MEALS } from './boughtMeals.generated.js';

export const MEAL_MODES = ['cooking', 'buying', 'usuals'];

/** The dishes that ship with the app, for 'cooking' or 'buying'. */
export const shippedDishes = (mode) => (mode === 'buying' ? BOUGHT_MEALS : MENU);

/** The dishes of a mode that hold nothing which she does not eat. */
export function dishesFor(mode, { usuals, exclusions }) {
  if (mode !== 'usuals') return shippedDishes(mode).filter((dish) => suitsDiet(dish, exclusions));
  // She may have given a food up since she last had it.
  return exclusions.length === 0
    ? usuals
    : usuals.filter(({ items }) => !items.some((item) => isExcluded(item, exclusions)));
}

function isExcluded({ name }, exclusions) {
  const recipe = MENU.find(({ title }) => title === name);
  return recipe ? !suitsDiet(recipe, exclusions) : namesExcludedFood(name, exclusions);
}
