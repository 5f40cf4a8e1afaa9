// All that Home needs of the recipes. It loads neither their methods nor the nutrition table.
import { MENU } from './menu.generated.js';

export { MENU };

export const dishById = (id) => MENU.find((dish) => dish.id === id);

export const suitsDiet = ({ contains }, exclusions) =>
  !contains.some((kind) => exclusions.includes(kind));

const MACROS = ['proteinG', 'carbsG', 'fatG'];
// Room for rounding, and for corrections to the nutrition table since she logged it.
const MAX_SHARE_GAP = 0.06;

const shareOf = (food, macro) => food[macro] / MACROS.reduce((sum, name) => sum + food[name], 0);

/** Whether a logged item is some amount of a recipe. Two recipes can share a title, but not a balance too. */
export const isServingOf = (item, recipe) =>
  item.foodId
    ? item.foodId === recipe.id
    : item.name === recipe.title &&
      MACROS.every(
        (macro) => Math.abs(shareOf(item, macro) - shareOf(recipe, macro)) <= MAX_SHARE_GAP,
      );
