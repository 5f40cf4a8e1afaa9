// Stage 6: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { foodCalled } from '../catalogue.js';
import { BASES, GROUPS } from '../lexicon/dishes.js';
import { termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import {
  countIn,
  fillingsAfter,
  fillingsBefore,
  includes,
  isFilledDish,
  isFood,
  takeAmount,
} from './fillings.js';
import { weigh } from './weights.js';

const ADDED = termSet('extra another more side added double');
// Parts that come to this share of a dish's energy are the dish, spelt out.
const SPELT_OUT = { one: 0.9, several: 0.6 };

function kcalOf(part) {
  const grams = part.amount ? weigh(part.amount, part).grams : part.food.servingGrams;
  return (grams * part.food.per100g.kcal) / 100;
}

const shareOf = (dish, parts) => parts.reduce((sum, part) => sum + kcalOf(part), 0) / kcalOf(dish);

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function buildFromBase(parts, at, { base, unless, bare, isFilled }) {
  const dish = parts[at];
  const before = fillingsBefore(parts, at);
  const fillings = [...before, ...fillingsAfter(parts, at)];
  // "Baguette with butter" is bread and butter, and "2 slices of baguette with ham" is not a whole one.
  const isPlainBread =
    dish.food.group === 'bread' &&
    (dish.amount?.unit ||
      !fillings.some(({ food }) => GROUPS.main.has(food.group) || food.group === 'dish'));
  if (fillings.length === 0 || isPlainBread || isExact(dish.amount)) return false;

  takeAmount(dish, before[0]);
  const { count = 1, share = 1, unit } = dish.amount ?? {};
  for (const part of fillings)
    Object.assign(part, { times: unit ? 1 : count * share, isFilling: isFilled });
  const ownBase = fillings.find(({ food }) => unless.has(food.group));
  if (ownBase) Object.assign(ownBase, { isFilling: false, isSandwichBread: isFilled });
  if (ownBase && !bare) countIn(ownBase, dish);
  else {
    const food = foodCalled(ownBase ? bare : base);
    Object.assign(dish, {
      food,
      title: food.name,
      terms: [],
      isPlural: false,
      isGuess: false,
      isBase: true,
    });
  }
  return true;
}

/** "Meal deal: a wrap, crisps and a Coke", "fruit: apple, pear". */
function isHeading(parts, at) {
  const dish = parts[at];
  if (parts[at + 1]?.link !== 'colon' || isStated(dish.amount)) return false;
  const end = parts.findIndex(
    (part, place) => place > at && (!isFood(part) || part.link === 'stop'),
  );
  const listed = parts.slice(at + 1, end < 0 ? undefined : end);
  if (listed[0]?.food.group === dish.head) return true;
  const isSpeltOut =
    listed.filter(({ amount }) => isStated(amount)).length > 1 &&
    listed.some((part) => includes(dish, part));
  return (
    isSpeltOut ||
    (isFilledDish(dish) &&
      listed.length > 1 &&
      listed.some(isFilledDish) &&
      shareOf(dish, listed) >= SPELT_OUT.several)
  );
}

/** Leaves out the parts that a dish already includes, or the dish if those parts spell it out. */
function countPartsOnce(parts, at) {
  const dish = parts[at];
  const fillings = fillingsAfter(parts, at);
  if (!isFilledDish(dish) && !GROUPS.mixed.has(dish.food.group)) return;
  // Strawberry yogurt "with strawberries" has more on top, unless it was "made with" them.
  const isInside = (part) =>
    includes(dish, part) &&
    (isFilledDish(dish) ||
      fillings[0].joiner === 'madewith' ||
      !dish.nameTerms.includes(part.head));
  const isApart = ({ amount, lead }) =>
    (isExact(dish.amount) && isExact(amount)) ||
    (isStated(amount) && !fillings[0].link && dish.amount) ||
    [...lead, amount?.unit].some((term) => ADDED.has(term));
  const included = fillings.filter((part) => isInside(part) && !isApart(part));

  const stated = included.filter(({ amount }) => isStated(amount));
  // "Cheese omelette (3 eggs)".
  const eggs =
    dish.food.group === 'egg' &&
    stated.find(({ food, amount }) => food.group === 'egg' && !amount.unit);
  const measured = stated.some(({ amount }) => isExact(amount))
    ? fillings.filter(({ amount }) => isStated(amount))
    : stated;
  const isSpeltOut =
    measured.length > 1
      ? shareOf(dish, measured) >= SPELT_OUT.several
      : !eggs && shareOf(dish, stated) >= SPELT_OUT.one;
  if (isSpeltOut && !isStated(dish.amount)) return countIn(stated[0], dish);
  if (eggs) Object.assign(dish, { amount: eggs.amount, terms: ['egg', ...dish.terms] });
  for (const part of included)
    if (fillings[0].link || !isStated(part.amount) || part.head === part.food.group)
      countIn(dish, part);
}

export function withDishes(parts) {
  parts.forEach((dish, at) => {
    if (!isFood(dish) || dish.food.own) return;
    const base = BASES.get(dish.terms.join(' '));
    if (base && buildFromBase(parts, at, base)) return;
    if (isHeading(parts, at)) return countIn(parts[at + 1], dish);
    if (dish.food.group === 'sandwich')
      for (const part of [...fillingsBefore(parts, at), ...fillingsAfter(parts, at)])
        part.isFilling = part.food.group !== 'potato';
    countPartsOnce(parts, at);
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
