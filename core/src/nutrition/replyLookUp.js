import { DOUBTFUL_MISFIT } from './mealText/context.js';
import { mealParts } from './mealText/read.js';

/**
 * What the table knows of a name that a model gave. `nearest` is the first food in it, if any, and
 * `food` is there only if the name is plainly that one food.
 */
export function lookUpName(name) {
  const parts = mealParts(name);
  const foods = parts.filter(({ type }) => type === 'food');
  const isPlain =
    foods.length === 1 &&
    !foods[0].isDoubtful &&
    !foods[0].hasFilling &&
    foods[0].misfit <= DOUBTFUL_MISFIT &&
    !parts.some(({ type }) => type === 'unknown' || type === 'variant');
  return {
    nearest: foods[0]?.food,
    food: isPlain ? foods[0].food : undefined,
    isBasic: isPlain && /ingredient|topping/.test(foods[0].entry.kind),
    hasAlcohol: foods.some(({ entry }) => entry.kind === 'alcohol'),
  };
}
