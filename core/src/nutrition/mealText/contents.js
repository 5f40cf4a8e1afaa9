// What a dish is made of, for the stages that need to know.
import { scaled } from '../items.js';
import {
  BASES,
  COMES_WITH,
  CUTS,
  FILLED_DISHES,
  FLAVOURS,
  GROUPS,
  MAY_HOLD,
} from '../lexicon/dishes.js';
import { isExact, isStated } from './amounts.js';
import { weigh } from './weights.js';

// A serving with more grams of carbohydrate than this has come with its rice.
const PLATE_CARBS = 65;
// A dish of no more than this, such as a plain prata, has no room for the egg that she lists with it.
const MAX_SNACK_KCAL = 300;
const MAX_SPIRIT_GRAMS = 100;

export const baseOf = ({ terms, food }) => BASES.get(terms.join(' ')) ?? BASES.get(food.name);

export const isDish = ({ food, head, nouns }) =>
  GROUPS.composite.has(food.group) ||
  (FILLED_DISHES.has(head) && food.group !== 'sweet') ||
  (head === 'salad' && nouns.length > 1);

/** An ingredient, as against something that is made of ingredients. */
export const isPlain = (each) =>
  !(isDish(each) || baseOf(each) || GROUPS.made.has(each.food.group));

export const isASpirit = ({ group, servingGrams }) =>
  group === 'alcohol' && servingGrams < MAX_SPIRIT_GRAMS;

/** Tea has none of its milk until she adds it, nor have dry oats, nor rum its cola. */
const isMadeUp = (food) =>
  food.per100g.kcal > 10 &&
  !isASpirit(food) &&
  !(/cereal|powder/.test(food.group) && food.per100g.kcal > 300);

/** How much energy, or how much of another figure, these foods have between them. */
export const totalOf = (foods, figure = 'kcal') =>
  foods.reduce((sum, each) => {
    const grams = each.amount ? weigh(each.amount, each).grams : each.food.servingGrams;
    return sum + scaled(each.food.per100g, grams / 100)[figure];
  }, 0);

/** Whether a dish's figures are known to include this part. */
export function includes(dish, { food, nouns, head }) {
  const hasItsRice =
    dish.food.group === 'dish' && totalOf([{ food: dish.food }], 'carbsG') > PLATE_CARBS;
  if (food === dish.food || (hasItsRice && head === 'rice')) return true;
  const words = [
    ...[...dish.nameTerms, dish.food.group].flatMap((term) => COMES_WITH.get(term) ?? []),
    ...dish.nameTerms,
    ...dish.food.parts,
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

/** Whether a part is likely only what its dish is made of or tastes of: "lemon chicken". */
export function mayInclude(dish, part) {
  const [{ group }, { isInName, isIngredient, link, head, amount }] = [part.food, part];
  if (group === 'spice' || (isInName && FLAVOURS.has(head))) return true;
  if (!isMadeUp(dish.food) && (link === 'with' || /milk|sugar|fat/.test(group))) return false;
  if (isIngredient) return true;
  if (!MAY_HOLD.get(isDish(dish) ? 'dish' : dish.food.group)?.has(group)) return false;
  if (!isDish(dish)) return !isStated(amount);
  const isFilling = GROUPS.main.has(group) || (!isInName && !isDish(part));
  return (
    !isFilling ||
    dish.amount ||
    (dish.food.id[0] === 'r' && !isInName && link !== 'with') ||
    totalOf([dish]) > MAX_SNACK_KCAL
  );
}
