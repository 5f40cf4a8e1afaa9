// What a dish is made of, for the stages that need to know.
import { sum } from 'd3-array';
import { BASES, COMES_WITH, CUTS, FLAVOURS, GROUPS, MAY_HOLD } from '../lexicon/dishes.js';
import { isStated } from './amounts.js';
import { hasPortion, weigh } from './weights.js';

// A dish of no more than this, such as a plain prata, has no room for the egg that she has with it.
const MAX_SNACK_KCAL = 300;
const MAX_SPIRIT_GRAMS = 100;

export const baseOf = ({ terms, food }) => BASES.get(terms.join(' ')) ?? BASES.get(food.name);

export const isDish = ({ food, head, terms }) =>
  GROUPS.composite.has(food.group) || (/^(?:salad|omelette)$/.test(head) && terms.length > 1);

/** An ingredient, as against something that is made of ingredients. */
export const isPlain = (each) =>
  !(isDish(each) || baseOf(each) || GROUPS.made.has(each.food.group));

export const isASpirit = ({ food }) =>
  food.group === 'alcohol' && food.servingGrams < MAX_SPIRIT_GRAMS && food.id[0] !== 'r';

/** How much energy, or how much of another figure, these foods have between them. */
export const totalOf = (foods, figure = 'kcal') =>
  sum(foods, (each) => {
    const grams = each.amount ? weigh(each.amount, each).grams : each.food.servingGrams;
    return (each.food.per100g[figure] * grams) / 100;
  });

/** Whether a dish's figures are known to include this part. */
export function includes(dish, { food, terms, head }) {
  const usual = [...dish.nameTerms, dish.food.group].flatMap((term) => COMES_WITH.get(term) ?? []);
  const contents = [...usual, ...dish.nameTerms, ...dish.food.parts];
  // Cheddar is cheese and a chicken breast chicken, but a curry's sauce is not ketchup.
  const group = !/sauce|grain/.test(food.group) && head !== 'salad' && food.group;
  const names = [head, group, CUTS.has(head) && terms.at(-2)];
  return food === dish.food || names.some((word) => contents.includes(word));
}

const isASnack = (dish) => !dish.amount && totalOf([dish]) <= MAX_SNACK_KCAL;

const mayHold = (dish, { food }) =>
  MAY_HOLD.get(isDish(dish) ? 'dish' : dish.food.group)?.has(food.group);

/** Whether a food in a dish's name is only its flavour or form: "lemon chicken", "bison patty". */
function isItsSort(dish, part) {
  const { food, head, link } = part;
  const isAFlavour = food.group === dish.food.group ? CUTS.has(dish.head) : FLAVOURS.has(head);
  if (isAFlavour || hasPortion(dish.food, head)) return true;
  const isAFilling = isDish(dish) && isASnack(dish) && GROUPS.main.has(food.group);
  return !/and|comma/.test(link) && !isAFilling && mayHold(dish, part);
}

/** Whether a part is likely in its dish, though the table does not say so. */
export function mayInclude(dish, part) {
  const { group, per100g } = dish.food;
  // Tea has none of its milk until she adds it, nor have dry oats, nor rum its cola.
  const isUnmade =
    per100g.kcal < 10 || isASpirit(dish) || (/cereal|powder/.test(group) && per100g.kcal > 300);
  if (isUnmade && part.link === 'with') return false;
  if (part.food.group === 'spice' || part.isIngredient || part.notes.includes('flavored'))
    return true;
  if (part.isInName) return isItsSort(dish, part);
  // A chain sells its extras apart.
  if (part.isSold || !mayHold(dish, part)) return false;
  if (!isDish(dish)) return !isStated(part.amount);
  return part.link !== 'with' || isDish(part) || !isASnack(dish);
}
