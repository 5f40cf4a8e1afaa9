import { cataloguesWith } from './catalogue.js';
import { DESCRIPTORS } from './lexicon/foodWords.js';
import { isFoodInDoubt } from './mealText/items.js';
import { mealFoods } from './mealText/read.js';
import { normalised } from './words.js';

const BASIC = /^(?:cheese|meat|fish|egg|cured|nut|bean|fruit|vegetable|fat|sugar|sauce|spice)$/;

/**
 * What the table knows of a name that a model gave. `nearest` is the first food in it, if any, and
 * `food` is there only if the name is plainly that one food.
 */
export function lookUpName(name) {
  const { foods: parts } = mealFoods(normalised(name), cataloguesWith());
  const foods = parts.flatMap(({ food }) => food ?? []);
  const isPlain =
    parts.length === 1 &&
    foods.length === 1 &&
    !isFoodInDoubt(parts[0]) &&
    parts[0].notes.every((term) => DESCRIPTORS.has(term) || term[0] === '-');
  return {
    nearest: foods[0],
    food: isPlain ? foods[0] : undefined,
    isBasic: isPlain && BASIC.test(foods[0].group),
    hasAlcohol: foods.some(({ group }) => group === 'alcohol'),
  };
}
