// Stage 6: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { difference, sort, sum } from 'd3-array';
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
  const isMadeOfThem = !isPlain(dish) || parts.some((part) => includes(dish, part));
  if (isNumbered(dish.amount) || !isMadeOfThem) return false;
  // A count says less than a measure does.
  const measured = sum(
    parts,
    ({ amount }) => isStated(amount) && amount.unit !== 'slice' && (amount.unit ? 1 : 2 / 3),
  );
  const isListed = hasAny(SETS, [dish.head, ...dish.notes]) || (parts.length > 1 && measured >= 1);
  const addsUp = ([figure, share]) => totalOf(parts, figure) >= share * totalOf([dish], figure);
  return measured >= 2 || (isListed && Object.entries(SPELT_OUT).every(addsUp));
}

/** Divides a weight that is for several foods: "a 300 g glass of rum with cola". */
function sharingAWeight(dish, others) {
  const [foods, isADrink] = [[dish, ...others], GROUPS.drink.has(dish.food.group)];
  const isApart = ({ amount, food }) => amount || (!isADrink && /drink|fat/.test(food.group));
  const isAList = others.length === 0 || /and|comma/.test(others[0].link);
  if (!isExact(dish.amount) || isAList || others.some(isApart)) return foods;
  const weights = isADrink
    ? foods.map(({ food }) => Math.min(food.servingGrams, MIXER_GRAMS))
    : foods.map((each) => (each === dish ? 1 - COATING_SHARE : COATING_SHARE));
  const amount = { ...dish.amount, isGuess: true };
  return foods.map((each, at) => ({ ...each, amount, share: weights[at] / sum(weights) }));
}

function isInside(dish, part) {
  const areBothWeighed = isExact(dish.amount) && isExact(part.amount);
  if (isAdded(part) || areBothWeighed || (dish.food === part.food && part.amount && dish.amount))
    return false;
  return (
    includes(dish, part) || (isNumbered(part.amount) ? part.isIngredient : mayInclude(dish, part))
  );
}

/** The eggs of an omelette say how large it is, as does a weight that she gives last of all. */
function sizeFrom(inside, dish) {
  const isItsSize = ({ amount, head, food, words }) =>
    isExact(amount)
      ? amount.start > words[0].start && 2 * amount.count >= dish.food.servingGrams
      : /egg|bread/.test(food.group) && hasPortion(dish.food, amount.unit ?? head);
  const part = inside.find((each) => isNumbered(each.amount) && isItsSize(each));
  return part && !isStated(dish.amount)
    ? { ...part.amount, unit: part.amount.unit ?? part.head }
    : dish.amount;
}

/** The table's dish, and beside it those of its parts that it cannot include. */
function withOtherParts(dish, parts) {
  // Foods between bare commas are her list, "sushi, salmon", but for several that the dish has.
  const isBare = ({ link, talk, words }) =>
    /comma|line/.test(link) && talk.length === 0 && !words.slice(1).some((word) => word.link);
  const known = parts.filter((part) => includes(dish, part));
  const ofAList = known.length > 1 ? known : [];
  const possible = parts.every(isBare) ? ofAList : parts;
  const inside = possible.filter((part) => isInside(dish, part));
  // What is only supposed to be in the dish stays in its name, so that she sees where it went.
  const supposed = inside.filter((part) => !part.isInName && !includes(dish, part));
  const isAsTyped = inside.some(({ isInName }) => isInName);
  const whole = {
    ...dish,
    amount: sizeFrom(inside, dish),
    title: isAsTyped ? undefined : dish.title,
    order: [...(dish.order ?? []), ...supposed.map(({ food }) => food.name.toLowerCase())],
    isGuess: dish.isGuess || isAsTyped || supposed.length > 0,
  };
  return sharingAWeight(whole, [...difference(parts, inside)]);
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
  if (!isWith || isAdded(each)) return false;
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
