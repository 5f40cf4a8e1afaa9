// Stage 6: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { sort, sum } from 'd3-array';
import { foodCalled } from '../catalogue.js';
import { GROUPS, SETS } from '../lexicon/dishes.js';
import { hasAny, termSet } from '../words.js';
import { isExact, isNumbered, isStated } from './amounts.js';
import { baseOf, includes, isASpirit, isDish, isPlain, mayInclude, totalOf } from './contents.js';
import { hasPortion } from './weights.js';

const ADDED = termSet('extra more side added double');
// Parts that come to this share of a dish's energy and carbohydrate are the dish, spelt out.
const SPELT_OUT = { kcal: 0.55, carbsG: 0.4 };
const COATING_SHARE = 0.25;
const MIXER_GRAMS = 150;

const isAdded = ({ talk, notes, amount }) => hasAny(ADDED, [...talk, ...notes, amount?.unit]);

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function builtFromBase(dish, parts, { base, unless, bare, isFilled }) {
  const times = (dish.share ?? 1) * ((!dish.amount?.unit && dish.amount?.count) || 1);
  // "On rye" leaves a sandwich its own bread, where "2 slices of rye" take the place of it.
  const hasOwnBase = parts.some(
    ({ food, amount }) => unless.has(food.group) && (amount || !isFilled),
  );
  const fillings = parts
    .filter(({ food }) => hasOwnBase || !unless.has(food.group))
    .map((part) => ({ ...part, isFilling: isFilled, ...(!part.amount && { share: times }) }));
  const food = foodCalled(hasOwnBase ? (bare ?? '') : base);
  const made = { ...dish, food, title: food?.name, terms: [], isPlural: false, isGuess: false };
  return food ? [made, ...fillings] : fillings;
}

/** "Meal deal: a wrap, crisps and a Coke", "porridge with 50 g oats and 200 ml milk". */
function isSpeltOut(dish, all) {
  const parts = all.filter((part) => !part.isInName && !isAdded(part));
  const measured = parts.filter(({ amount }) => isStated(amount) && amount.unit !== 'slice');
  if (isNumbered(dish.amount) || (isPlain(dish) && !parts.some((part) => includes(dish, part))))
    return false;
  const inUnits = measured.filter(({ amount }) => amount.unit).length;
  const isListed =
    hasAny(SETS, [dish.head, ...dish.notes]) ||
    (parts.length > 1 && (measured.length > 1 || inUnits > 0));
  const addsUp = ([figure, share]) => totalOf(parts, figure) >= share * totalOf([dish], figure);
  return (
    measured.length > 2 || inUnits > 1 || (isListed && Object.entries(SPELT_OUT).every(addsUp))
  );
}

/** Divides a weight that is for several foods: "a 300 g glass of rum with cola". */
function sharingAWeight(foods) {
  const amount = { ...foods[0].amount, isGuess: true };
  const weights = GROUPS.drink.has(foods[0].food.group)
    ? foods.map(({ food }) => Math.min(food.servingGrams, MIXER_GRAMS))
    : foods.map((_, at) => (at > 0 ? COATING_SHARE : 1 - COATING_SHARE));
  return foods.map((each, at) => ({ ...each, amount, share: weights[at] / sum(weights) }));
}

/** The table's dish, and beside it those of its parts that it cannot include. */
function withOtherParts(dish, parts) {
  const isInside = (part) =>
    isExact(part.amount) || (part.amount && isPlain(dish))
      ? !(isPlain(dish) ? dish.amount : isExact(dish.amount)) &&
        (part.isIngredient || includes(dish, part))
      : includes(dish, part) || mayInclude(dish, part);
  // "Sushi, salmon" and "sushi, rice, cake" are lists.
  const isAList =
    parts[0]?.link === 'comma' &&
    isDish(dish) &&
    isPlain(parts[0]) &&
    (parts.length === 1 ||
      parts.some((part) => GROUPS.afters.has(part.food.group) && !isInside(part)));
  const inside = parts.filter((part) => !isAList && !isAdded(part) && isInside(part));
  const others = parts.filter((part) => !inside.includes(part));
  // What is only supposed to be in the dish stays in its name, so that she sees where it went.
  const supposed = inside.filter((part) => part.isInName || !includes(dish, part));
  const listed = supposed
    .filter(({ isInName }) => !isInName)
    .map(({ food, title = food.name }) => title.toLowerCase());
  const whole = {
    ...dish,
    isGuess: dish.isGuess || supposed.length > 0,
    order: [...(dish.order ?? []), ...listed],
  };
  if (listed.length < supposed.length) whole.title = undefined;
  // The eggs of an omelette say how large it is, as does a weight that she gives last of all.
  const isItsSize = ({ amount, head, food, words }) =>
    isExact(amount)
      ? amount.start > words[0].start && amount.count >= dish.food.servingGrams / 2
      : isNumbered(amount) &&
        /egg|bread/.test(food.group) &&
        hasPortion(dish.food, amount.unit ?? head);
  const size = !isStated(dish.amount) && inside.find(isItsSize);
  if (size) whole.amount = { ...size.amount, unit: size.amount.unit ?? size.head };

  const sharesIt = ({ amount, food }) =>
    !amount && (GROUPS.drink.has(dish.food.group) || !/drink|fat/.test(food.group));
  const isOneWeight =
    isExact(dish.amount) &&
    others.length > 0 &&
    !/and|comma/.test(others[0].link) &&
    others.every(sharesIt);
  return isOneWeight ? sharingAWeight([whole, ...others]) : [whole, ...others];
}

function counted(dish, all) {
  // "Banana smoothie with one banana" has one.
  const isSaidAgain = ({ head }) =>
    all.some((other) => !other.isInName && other.terms.includes(head));
  const parts = all.filter((part) => !part.isInName || !isSaidAgain(part));
  const base =
    !isExact(dish.amount) && parts.some(({ food }) => food.group !== 'potato') && baseOf(dish);
  if (base) return builtFromBase(dish, parts, base);
  return isSpeltOut(dish, parts) ? parts : withOtherParts(dish, parts);
}

/** Some foods are parts however she puts it: "nasi lemak with egg", "300 g of rum with cola". */
function mustBePartOf({ dish, parts }, each, isWith) {
  const isItsBase = isStated(each.amount) && baseOf(dish)?.unless.has(each.food.group);
  if (isItsBase && parts.some(({ amount }) => amount)) return true;
  if (!isWith) return false;
  if (baseOf(dish) && isDish(dish) && GROUPS.main.has(each.food.group)) return true;
  if (isAdded(each)) return false;
  if (isASpirit(dish)) return isExact(dish.amount) && dish.amount.count >= MIXER_GRAMS;
  return isDish(dish) && !isDish(each) && includes(dish, each);
}

export function withDishes(foods) {
  const dishes = [];
  // A "with" or a "made with" goes on over the list that follows it.
  let [host, joiners] = [];
  for (const each of foods) {
    const isAPart = each.role === 'part';
    if (each.link === 'with') joiners = each.joiners ?? [];
    else if (!isAPart && each.link !== 'and') joiners = undefined;
    const owner = isAPart ? dishes.findLast(({ dish }) => dish.food) : host;
    const canHold = each.food && owner && !owner.dish.food.own && !each.food.own;
    if (canHold && (isAPart || mustBePartOf(owner, each, joiners)))
      owner.parts.push({ ...each, isIngredient: joiners?.includes('madewith') });
    else dishes.push({ dish: each, parts: [] });
    if (each.food && !isAPart && !joiners) host = dishes.at(-1);
  }
  return dishes.flatMap(({ dish, parts }) =>
    parts.length > 0 ? sort(counted(dish, parts), ({ named }) => named[0].start) : dish,
  );
}
