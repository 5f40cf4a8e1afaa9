// Tells a food that only names the flavour or kind of the next from one that was eaten beside it.
import { FLAVOURS_BY_GROUP, MAIN_FILLINGS } from '../lexicon/dishes.js';
import { FILLED_DISHES, FLAVOURS, SEASONINGS } from '../lexicon/foodWords.js';
import { foodById } from '../table.js';
import { termSet } from '../words.js';
import { isExact, isNumbered } from './amounts.js';
import { isDishWord } from './foodMatch.js';
import { isQualifier } from './tokens.js';
import { suits, weigh } from './weights.js';

export const EATEN_BESIDE = termSet(
  'toast bread rice pita naan chips fries mash coffee wine beer edamame coleslaw',
);
const NIBBLES = termSet('chips crisps crackers granola');
const LIKELY_SERVINGS = { least: 0.15, most: 8 };
// "100 g chicken fried rice" is likelier the weight of the chicken.
const LEAST_HELPING = { any: 0.3, weighedDish: 0.5 };

export const couldFlavour = (part) =>
  part?.type === 'food' &&
  !part.isPlural &&
  !part.entry.own &&
  !part.terms.some((term) => FILLED_DISHES.has(term) || term === 'with') &&
  !isDishWord(part.terms.at(-1)) &&
  !EATEN_BESIDE.has(part.terms.at(-1));

export const isSeasoning = (part, before) =>
  couldFlavour(part) &&
  SEASONINGS.has(part.terms[0]) &&
  (part.terms.length === 1 || /^(?:pepper|lime|herb)$/.test(part.terms.at(-1))) &&
  before?.type !== 'amount';

/** "2 blueberry waffles", "3 cups butter popcorn": nobody has that amount of the first food. */
export function isOnlyItsFlavour(part, before) {
  if (!couldFlavour(part) || !isNumbered(before?.amount) || isExact(before.amount)) return false;
  if (!FLAVOURS.has(part.terms.join()) && !/topping|dish/.test(part.entry.kind)) return false;
  const food = foodById(part.entry.id);
  const servings = weigh(before.amount, { ...part, food }).grams / food.servingGrams;
  return (
    servings > LIKELY_SERVINGS.most ||
    (!before.amount.unit && part.entry.kind !== 'dish' && servings < LIKELY_SERVINGS.least)
  );
}

/** "Bacon syrup" and "hot dog chips" come from lists, for no syrup or chip is made of those. */
export function isNextOnAList(part, dish) {
  if (part?.type !== 'food' || dish.terms.length > 1) return false;
  const { group, kind } = part.entry;
  if (NIBBLES.has(dish.terms[0]))
    return /dish|alcohol|brew/.test(kind) || part.terms.includes('tuna');
  const isTopped =
    /meat|cured|bread|cereal|snack|dish/.test(group) || part.terms.join() === 'butter';
  return isTopped && dish.entry.kind === 'topping' && dish.terms[0] !== 'sauce';
}

function fillsADish(part, dish) {
  const isASpread =
    part.entry.kind === 'topping' || /^(?:chicken|tuna|egg),salad$/.test(part.terms.join());
  if (/^(?:sandwich|wrap|sub)$/.test(dish.terms.join())) return isASpread;
  const hasItsMeat = dish.terms.some((term) => MAIN_FILLINGS.has(term));
  const isAFilling =
    MAIN_FILLINGS.has(part.terms[0]) || /meat|cured|cheese|vegetable/.test(part.entry.group);
  return (
    isAFilling &&
    !hasItsMeat &&
    part.terms.length === 1 &&
    !FILLED_DISHES.has(part.terms[0]) &&
    !EATEN_BESIDE.has(part.terms[0])
  );
}

function goesInto(part, dish) {
  const { group, kind } = dish.entry;
  if (kind === 'dish') return fillsADish(part, dish);
  if (part.terms.every(isQualifier)) return /snack|bread|cereal|sweet/.test(group);
  if (part.entry.kind === 'milk')
    return part.terms.length > 1 && (group === 'yogurt' || dish.terms.join() === 'hot,chocolate');
  const isAFlavour = FLAVOURS_BY_GROUP.get(group)?.has(
    part.terms.find((term) => !isQualifier(term)),
  );
  return isAFlavour && (couldFlavour(part) || part.terms.at(-1) === 'chip');
}

function couldMeasure(amount, dish) {
  const mention = { ...dish, food: foodById(dish.entry.id) };
  const servings = weigh(amount, mention).grams / mention.food.servingGrams;
  const isWeighedDish = dish.entry.kind === 'dish' && isExact(amount);
  return suits(amount, mention) && servings >= LEAST_HELPING[isWeighedDish ? 'weighedDish' : 'any'];
}

/** "Peach Chobani", "beef fried rice", but not "1 tsp honey Chobani", too little for a yogurt. */
export const namesItsKind = (part, before, dish) =>
  part?.type === 'food' &&
  !part.isPlural &&
  !part.entry.own &&
  !dish.entry.own &&
  goesInto(part, dish) &&
  (!before?.amount?.unit || couldMeasure(before.amount, dish));
