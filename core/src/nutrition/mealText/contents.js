// What a dish is made of, for the stages that need to know.
import { scaled } from '../items.js';
import { COMES_WITH, CUTS, FILLED_DISHES, GROUPS } from '../lexicon/dishes.js';
import { termsOf } from '../words.js';
import { weigh } from './weights.js';

// A serving with more grams of carbohydrate than this has come with its rice.
const PLATE_CARBS = 65;

export const isFood = (part) => part?.type === 'food' && !part.isCounted;

export const isDish = ({ food, head, nouns }) =>
  GROUPS.composite.has(food.group) ||
  FILLED_DISHES.has(head) ||
  (head === 'salad' && nouns.length > 1);

export const leadsWithAmount = ({ amount, start }) => amount?.start <= start;

/** Whether a food goes by a more general one's name: cheddar is cheese, and a gummy is a sweet. */
export function isAKindOf({ food }, general) {
  const words = [food.group, ...food.parts, ...termsOf(food.names.slice(0, 12).join(' '))];
  return general.terms.every((term) => words.includes(term));
}

/** How much energy, or how much of another figure, these foods have between them. */
export const totalOf = (parts, figure = 'kcal') =>
  parts.reduce((sum, part) => {
    const grams = part.amount ? weigh(part.amount, part).grams : part.food.servingGrams;
    return sum + scaled(part.food.per100g, grams / 100)[figure];
  }, 0);

/** Whether a dish's figures already include this part. */
export function includes(dish, { food, nouns, head }) {
  const hasItsRice =
    dish.food.group === 'dish' && totalOf([{ food: dish.food }], 'carbsG') > PLATE_CARBS;
  if (food === dish.food || (hasItsRice && String(nouns) === 'rice')) return true;
  const words = [
    ...[...dish.nameTerms, dish.food.group].flatMap((term) => COMES_WITH.get(term) ?? []),
    // Strawberry yogurt with strawberries has more on top, where a recipe lists all that it has.
    ...(isDish(dish) || dish.food.id[0] === 'r' || dish.food.group === 'alcohol'
      ? [...dish.nameTerms, ...dish.food.parts]
      : []),
  ];
  // Cheddar is cheese, but a curry's sauce is not ketchup, nor are its vegetables a salad.
  const isOfItsGroup =
    food.group !== 'sauce' &&
    head !== 'salad' &&
    (nouns.length === 1 || /bread|milk|cheese/.test(food.group));
  // A chicken breast is chicken, but chicken wings are a thing of their own.
  return [head, CUTS.has(head) && nouns[0], isOfItsGroup && food.group].some((word) =>
    words.includes(word),
  );
}
