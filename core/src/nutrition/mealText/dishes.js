// Stage 5: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { foodCalled } from '../catalogue.js';
import { BASES, GROUPS, SETS } from '../lexicon/dishes.js';
import { hasAny, termSet } from '../words.js';
import { isExact, isNumbered } from './amounts.js';
import { includes, isDish, isFood, leadsWithAmount, totalOf } from './contents.js';

const ADDED = termSet('extra another more side added double');
// Parts that come to this share of a dish's energy and carbohydrate are the dish, spelt out.
const SPELT_OUT = { kcal: 0.55, carbsG: 0.4 };
// "On rye" leaves a sandwich its own bread, where a naan takes the place of it.
const MAX_SLICE_GRAMS = 55;
const MEAT_PROTEIN = 15;

const isIngredient = (part) =>
  isFood(part) && (GROUPS.ingredient.has(part.food.group) || part.food.own);

const baseOf = ({ terms, food }) => BASES.get(terms.join(' ')) ?? BASES.get(food.name);

/** The foods that stand before a dish as its fillings: "ham, brie and pickle roll". */
function fillingsBefore(parts, at) {
  let from = at;
  for (; from > 0 && !leadsWithAmount(parts[from]); from -= 1) {
    const [part, { link }] = [parts[from - 1], parts[from]];
    if (part.amount && !leadsWithAmount(part)) break;
    if (from === at && !link && !GROUPS.drink.has(part.food?.group)) continue;
    const isListed = from < at && (link === 'comma' ? parts[from + 1].link : link) === 'and';
    if (!isIngredient(part) || (link && (!isListed || part.isPlural))) break;
  }
  return parts.slice(from, at).filter(isFood);
}

/** Those of the `later` foods that are in a dish or on it: "a wrap with tuna, corn and mayo". */
function fillingsAfter(dish, later) {
  const [{ link } = {}, second] = later;
  const isItsPart = (part) => isFood(part) && includes(dish, part);
  // "Avocado toast, half an avocado on sourdough" says the same thing twice.
  const isRestated =
    isItsPart(later[0]) &&
    (second?.link === 'with' || (isItsPart(second) && second.link !== 'comma'));
  const goesOn = dish.innerLink === 'with' || (link === 'comma' && isRestated);
  if (/and|comma/.test(link) && !goesOn) return [];
  const end = later.findIndex((part, at) => {
    if (!isFood(part) || part.link === 'stop') return true;
    if (link === 'colon') return part.link === 'colon' && at > 0;
    if (part.link === 'line' || part.food === dish.food) return part.link !== 'with';
    const isPouredIn = link && [part, dish].every(({ food }) => GROUPS.drink.has(food.group));
    return later[0].joiner !== 'madewith' && !isIngredient(part) && !isPouredIn && !isItsPart(part);
  });
  return end < 0 ? later : later.slice(0, end);
}

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function buildFromBase(dish, fillings, { base, unless, bare, isFilled }) {
  const [first] = fillings;
  // A leading "2" or "half a" is for the dish, though it stands before the first filling.
  if (first.start < dish.start && !dish.amount && !(first.amount?.count > 2))
    [dish.amount, first.amount] = [first.amount];
  const times = (dish.share ?? 1) * ((!dish.amount?.unit && dish.amount?.count) || 1);
  const isABase = ({ food, amount }) => amount || !isFilled || food.servingGrams > MAX_SLICE_GRAMS;
  const ownBase = fillings.find((part) => unless.has(part.food.group) && isABase(part));
  for (const part of fillings) {
    const isCounted = !ownBase && unless.has(part.food.group);
    Object.assign(
      part,
      { whole: dish, isFilling: isFilled, isCounted },
      !part.amount && { share: times },
    );
  }
  const food = foodCalled(ownBase ? (bare ?? '') : base);
  Object.assign(dish, { terms: [], isPlural: false, isGuess: false, whole: dish });
  Object.assign(dish, food ? { food, title: food.name } : { isCounted: true });
}

/** Whether a filling only describes its dish, given how the `first` of them is joined to it. */
function describes(dish, part, first) {
  const [{ amount, food, terms }, { group, per100g }] = [part, dish.food];
  const isMeasuredApart = first.link
    ? isExact(dish.amount) && isExact(amount)
    : isNumbered(dish.amount) && amount;
  if (isMeasuredApart || (!first.link && isExact(amount))) return false;
  // Tea has none of its milk until she adds it, nor have dry oats.
  const isMadeUp = per100g.kcal > 10 && !(/cereal|powder/.test(group) && per100g.kcal > 300);
  // In "200 g sangria made with wine and fruit", the dish's name has taken the "made with wine".
  const joiners = [first.joiner, isExact(dish.amount) && !amount && dish.innerJoiner];
  if (joiners.includes('madewith') && isMadeUp) return true;
  if (first.link === 'colon' && SETS.has(dish.head) && !GROUPS.afters.has(food.group)) return true;
  // "2 tacos chicken and steak" says which tacos they were.
  const isAMeat = /meat|fish/.test(food.group) && terms.length === 1 && !part.isPlural && !amount;
  const hasMeat = isDish(dish) && group !== 'egg' && totalOf([dish], 'proteinG') > MEAT_PROTEIN;
  return includes(dish, part) || (!first.link && isAMeat && hasMeat);
}

/** Leaves out the parts that a dish already includes, or the dish if its parts spell it out. */
function countOnce(dish, fillings) {
  // From "extra bacon" on, all is extra.
  const extra = fillings.findIndex(({ amount, lead }) => hasAny(ADDED, [...lead, amount?.unit]));
  const included = fillings.filter(
    (part, at) => (extra < 0 || at < extra) && describes(dish, part, fillings[0]),
  );
  // "Meal deal: a wrap, crisps and a Coke", "porridge with 50 g oats and 200 ml milk".
  const isListed =
    fillings[0].link === 'colon' && (included.length < fillings.length || fillings.some(isDish));
  const isMeasured = included.some(({ amount }) => amount?.unit && amount.unit !== 'slice');
  const isHerRecipe =
    fillings[0].joiner === 'madewith' && fillings.filter(({ amount }) => amount).length > 1;
  const addsUp = ([figure, share]) =>
    totalOf(isListed ? fillings : included, figure) >= share * totalOf([dish], figure);
  const isSpeltOut =
    !isNumbered(dish.amount) &&
    (isHerRecipe || ((isListed || isMeasured) && Object.entries(SPELT_OUT).every(addsUp)));
  // "Cheese omelette (3 eggs)".
  const eggs = included.find(({ head, amount }) => head === 'egg' && amount && !amount.unit);
  if (eggs && dish.food.portions.some(({ label }) => label === '1 egg'))
    Object.assign(dish, { amount: eggs.amount, nameTerms: ['egg'] });
  for (const part of isSpeltOut ? [dish] : included) part.isCounted = true;
}

export function withDishes(parts) {
  parts.forEach((dish, at) => {
    if (!isFood(dish) || dish.food.own) return;
    const [base, { group }, next] = [baseOf(dish), dish.food, parts[at + 1]];
    if (!base && !isDish(dish) && !GROUPS.mixed.has(group) && next?.joiner !== 'madewith') return;
    // A set meal is whatever dishes she lists after it.
    const isAList =
      next?.link === '' ||
      (next?.link === 'with' && !isIngredient(next)) ||
      (/comma|stop/.test(next?.link) &&
        dish.terms.length < 3 &&
        parts.slice(at + 1).filter(isFood).length > 2);
    if (SETS.has(dish.head) && isAList) next.link = 'colon';
    const after = fillingsAfter(dish, parts.slice(at + 1));
    // With no word to join them, one food after a wrap is only the next on her list.
    const fillings = [
      ...fillingsBefore(parts, at),
      ...(next?.link || after.length > 1 ? after : []),
    ];
    // "Baguette with butter" is bread and butter, and "2 slices of baguette with ham" is not a whole one.
    const isMain = (part) =>
      !dish.amount?.unit && (GROUPS.main.has(part.food.group) || isDish(part));
    const isFilled = fillings.some(
      group === 'bread' ? isMain : ({ food }) => !/potato|grain/.test(food.group),
    );
    if (base && isFilled && !isExact(dish.amount)) buildFromBase(dish, fillings, base);
    else if (after.length > 0) countOnce(dish, after);
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
