// Stage 7: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { foodCalled } from '../catalogue.js';
import { BASES, CUTS, FILLED_DISHES, GROUPS, SETS } from '../lexicon/dishes.js';
import { hasAny, termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { includes, isDish, isFood, leadsWithAmount, totalOf } from './contents.js';
import { hasPortion } from './weights.js';

const ADDED = termSet('extra another more side added double');

// Parts that come to this share of a dish's figures are the dish, spelt out.
const SPELT_OUT = { one: 0.9, several: 0.55, nutrient: 0.45 };
const MIN_SHARE_OF_ENERGY = 0.15;

const isIngredient = (part) =>
  isFood(part) && (GROUPS.ingredient.has(part.food.group) || part.food.own);

const isSubstantial = (part) => GROUPS.main.has(part.food.group) || isDish(part);

const baseOf = ({ terms, food }) => BASES.get(terms.join(' ')) ?? BASES.get(food.name);

const isSameKind = (part, { food, nouns }, link) =>
  nouns.includes(part.head) || (link === 'colon' && food.group === part.food.group);

/** "2 tacos chicken and steak" says which tacos they were. */
const namesItsFilling = (dish, { food, nouns, head, amount }) =>
  hasAny(FILLED_DISHES, dish.terms) &&
  /meat|fish/.test(food.group) &&
  (nouns.length === 1 || CUTS.has(head)) &&
  food.portions[0].grams > food.servingGrams / 2 &&
  !amount;

/** Cooking fat goes unsaid, but a list that lacks a dish's bread or its meat is not all of it. */
function spellOut(parts, dish) {
  const [kcal, share] = [totalOf([dish], 'kcal'), parts.length > 1 ? 'several' : 'one'];
  const isAccountedFor = (figure) =>
    4 * totalOf([dish], figure) < MIN_SHARE_OF_ENERGY * kcal ||
    totalOf(parts, figure) >= SPELT_OUT.nutrient * totalOf([dish], figure);
  return (
    totalOf(parts, 'kcal') >= SPELT_OUT[share] * kcal &&
    ['proteinG', 'carbsG'].every(isAccountedFor)
  );
}

/** The foods that stand before a dish as its fillings: "ham, brie and pickle roll". */
function fillingsBefore(parts, at) {
  const isBread = baseOf(parts[at])?.isFilled;
  let from = at;
  for (; !leadsWithAmount(parts[from]); from -= 1) {
    const [part, { link }] = [parts[from - 1], parts[from]];
    const isNearest = from === at && !link;
    const isPutIn =
      /salad/i.test(part?.food?.name) || (isBread && /dish|snack/.test(part?.food?.group));
    if (part?.type === 'unread' && isNearest) continue;
    if (!isIngredient(part) && !(isFood(part) && isPutIn)) break;
    const isListed = from < at && [link, link === 'comma' && parts[from + 1].link].includes('and');
    const isApart =
      !isListed || part.isPlural || GROUPS.staple.has(part.food.group) || isDish(part);
    if ((link && !isNearest && isApart) || (part.amount && !leadsWithAmount(part))) break;
  }
  return parts.slice(from, at).filter(isFood);
}

/** The foods that follow a dish as what is in it or on it: "a wrap with tuna, corn and mayo". */
function fillingsAfter(parts, at) {
  const [dish, link] = [parts[at], parts[at + 1]?.link];
  const goesOn = /and|comma/.test(link) && dish.innerLink === 'with';
  if (!/^(?:with|colon|)$/.test(link) && !goesOn) return [];
  const isIn = (part) => {
    if (!isFood(part) || part.link === 'stop') return false;
    if (link === 'colon') return part.link !== 'colon' || part === parts[at + 1];
    if (part.food === dish.food) return part.link === 'with';
    if (part.link === 'line') return false;
    const isPouredIn = link && [part, dish].every(({ food }) => GROUPS.drink.has(food.group));
    // "Rice and beans" is a dish of its own, but here it may be two of this one's parts.
    const isItsParts = part.nouns.every((head) => includes(dish, { ...part, head }));
    return isIngredient(part) || isPouredIn || (part.head && isItsParts);
  };
  let to = at + 1;
  while (isIn(parts[to])) to += 1;
  // With no word to join them, one food after a dish is only the next on her list.
  const isOneName =
    dish.head === parts[at + 1].head || (to > at + 1 && namesItsFilling(dish, parts[at + 1]));
  return link || to > at + 2 || isOneName ? parts.slice(at + 1, to) : [];
}

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function buildFromBase(dish, fillings, { base, unless, bare, isFilled }) {
  const [first] = fillings;
  // A leading "2" or "half a" is for the dish, though it stands before the first filling.
  const isForDish = first.start < dish.start && !dish.link && !(first.amount?.count > 2);
  if (isForDish && !dish.amount) [dish.amount, first.amount] = [first.amount];
  const { count = 1, share = 1, unit } = dish.amount ?? {};
  const ownBase = fillings.find(({ food }) => unless.has(food.group));
  for (const part of fillings) {
    const role = isFilled && (part === ownBase ? 'bread' : 'filling');
    Object.assign(part, { whole: dish, times: unit ? 1 : count * share, role });
  }
  const food = foodCalled(ownBase ? (bare ?? '') : base);
  Object.assign(dish, { terms: [], isPlural: false, isGuess: false, whole: dish });
  Object.assign(dish, food ? { food, title: food.name } : { isCounted: true });
}

/** Leaves out the parts that a dish already includes, or the dish if its parts spell it out. */
function countPartsOnce(dish, fillings) {
  const [{ link, joiner }] = fillings;
  // From "extra bacon" on, all is extra.
  const extra = fillings.findIndex(({ amount, lead }) => hasAny(ADDED, [...lead, amount?.unit]));
  const isApart = ({ amount, head, food }) =>
    (isExact(dish.amount) && isExact(amount)) || (!link && isStated(amount) && head !== food.group);
  // Tea has none of its milk until she adds it, nor have dry oats or a chicken breast.
  const { group, per100g } = dish.food;
  const isPlain =
    per100g.kcal < 10 ||
    (/meat|fish|powder|fruit|vegetable/.test(group) && !isDish(dish) && dish.head !== 'salad') ||
    (group === 'cereal' && per100g.kcal > 300);
  const isMadeWith =
    !isPlain && (joiner === 'madewith' || (isExact(dish.amount) && link === 'and'));
  const included = fillings
    .slice(0, extra < 0 ? undefined : extra)
    .filter(
      (part) =>
        isMadeWith || includes(dish, part) || (link !== 'with' && namesItsFilling(dish, part)),
    )
    .filter((part) => !isApart(part));

  // "Meal deal: a wrap, crisps and a Coke", "porridge with 50 g oats and 200 ml milk".
  const stated = fillings.filter(({ amount }) => isStated(amount));
  const isWeighed = included.some(({ amount }) => isExact(amount));
  const isListed =
    (link === 'colon' || group === 'shake') &&
    (fillings.length > 1 || isDish(fillings[0])) &&
    (stated.length > 0 || included.length < fillings.length || fillings.some(isDish));
  const listed =
    isListed || isWeighed ? fillings : stated.filter((part) => included.includes(part));
  const isAHeading =
    stated.length > (included.length > 0 ? 1 : 2) || fillings[0].food.group === dish.head;
  const isSpeltOut = spellOut(listed, dish) || (link === 'colon' && isAHeading);

  // "Cheese omelette (3 eggs)".
  const eggs =
    group === 'egg' &&
    hasPortion(dish.food, 'egg') &&
    included.find(({ nouns, amount }) => nouns[0] === 'egg' && amount?.count && !amount.unit);
  if (eggs) Object.assign(dish, { amount: eggs.amount, countsEggs: true });
  for (const part of isSpeltOut && !isStated(dish.amount) ? [dish] : included)
    part.isCounted = true;
}

export function withDishes(parts) {
  parts.forEach((dish, at) => {
    if (!isFood(dish) || dish.food.own) return;
    const [base, { group }, next] = [baseOf(dish), dish.food, parts[at + 1]];
    if (!base && !isDish(dish) && !GROUPS.mixed.has(group) && next?.joiner !== 'madewith') return;
    // "BLT bagel", "chopped cheese on a hero".
    const isItsBread = isFood(next) && /^(?:on|in|)$/.test(next.joiner) && baseOf(next)?.isFilled;
    if (group === 'sandwich' && isItsBread && !isStated(next.amount) && !base) {
      next.isCounted = true;
      return;
    }
    if (isFood(next) && /^(?:with|)$/.test(next.link) && SETS.has(dish.head) && !isIngredient(next))
      next.link = 'colon';
    const after = fillingsAfter(parts, at);
    const before = fillingsBefore(parts, at);
    // "Yogurt bowl: 150 g skyr and granola" has one yogurt.
    for (const part of base && next?.link ? before : [])
      part.isCounted = !part.amount && after.some((other) => isSameKind(part, other, next.link));
    const fillings = [...before.filter(isFood), ...after];
    // "Baguette with butter" is bread and butter, and "2 slices of baguette with ham" is not a whole one.
    const isFilled = before.length > 1 || fillings.some(isSubstantial);
    const isPlainBread = group === 'bread' && (dish.amount?.unit || !isFilled);
    const hasFilling = fillings.some(({ food }) => food.group !== 'potato');
    if (base && hasFilling && !isPlainBread && !isExact(dish.amount))
      return buildFromBase(dish, fillings, base);
    if (after.length > 0) countPartsOnce(dish, after);
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
