import { foodById, itemOf } from '../../src/nutrition/index.js';
import { COOKBOOK } from '../../src/recipes/cookbook/index.js';
import { totalsOf } from '../../src/recipes/totals.js';
import { foodKindsIn } from '../../src/tone/index.js';

/** Each recipe without its method, and with all that follows from its ingredients. */
export const computeMenu = () =>
  COOKBOOK.map(({ ingredients, steps, blurb, ...dish }) => ({
    ...dish,
    ...totalsOf(ingredients.map(({ foodId, grams }) => itemOf(foodById(foodId), grams))),
    contains: foodKindsIn(ingredients.map(({ name }) => name).join('; ')),
    hasIron: ingredients.some(({ grams, ironFrom = Infinity }) => grams >= ironFrom),
  }));
