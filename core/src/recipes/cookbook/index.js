import { BREAKFASTS } from './breakfasts.js';
import { DINNERS } from './dinners.js';
import { INGREDIENTS } from './ingredients.js';
import { LUNCHES } from './lunches.js';
import { SNACKS } from './snacks.js';

const CHAPTERS = { lunch: LUNCHES, breakfast: BREAKFASTS, dinner: DINNERS, snack: SNACKS };

/**
 * The recipes as written, each for one, with the chapters dealt in turn so that any screenful is a
 * mix. An `overnight` recipe has to be made the day before.
 */
export const COOKBOOK = Object.entries(CHAPTERS)
  .flatMap(([mealType, recipes]) => recipes.map((recipe, page) => ({ ...recipe, mealType, page })))
  .sort((a, b) => a.page - b.page)
  .map(({ grams, page, ...recipe }) => ({
    ...recipe,
    ingredients: Object.keys(grams).map((key) => ({ ...INGREDIENTS[key], grams: grams[key] })),
  }));
