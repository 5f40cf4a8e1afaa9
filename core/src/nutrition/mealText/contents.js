// What a dish is made of, for the three stages that need to know.
import { COMES_WITH, FILLED_DISHES, GROUPS } from '../lexicon/dishes.js';

export const isFood = (part) => part?.type === 'food' && !part.isCounted;

export const isDish = ({ food, head }) =>
  GROUPS.composite.has(food.group) || FILLED_DISHES.has(head);

export const leadsWithAmount = ({ amount, start }) => amount?.start <= start;

/** Whether a dish's figures already include this part. */
export function includes(dish, { food, nouns, head }) {
  const named = [...dish.nameTerms, dish.food.group];
  const words = [
    ...COMES_WITH.flatMap(({ dishes, parts }) => (named.some(dishes.has, dishes) ? parts : [])),
    // Strawberry yogurt with strawberries has more on top, where a recipe lists all that it has.
    ...(isDish(dish) || dish.food.id.startsWith('r_')
      ? [...dish.nameTerms, ...dish.food.parts]
      : []),
  ];
  // A chicken breast is chicken, but peanut butter is no peanut. Cheddar is cheese, but a curry's
  // sauce is not ketchup, nor are its vegetables a salad.
  const kinds = GROUPS.main.has(food.group) ? nouns : [head];
  const isOfItsGroup =
    food.group !== 'sauce' &&
    head !== 'salad' &&
    (nouns.length === 1 || /bread|milk|cheese/.test(food.group));
  return [...kinds, isOfItsGroup && food.group].some((word) => words.includes(word));
}
