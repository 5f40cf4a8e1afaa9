// Stage 7: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { foodCalled } from '../catalogue.js';
import { BASES, GROUPS, SETS } from '../lexicon/dishes.js';
import { termSet } from '../words.js';
import { isExact, isStated } from './amounts.js';
import { includes, isDish, isFood, leadsWithAmount } from './contents.js';
import { weigh } from './weights.js';

const ADDED = termSet('extra another more side added double');
// Parts that come to this share of a dish's energy are the dish, spelt out.
const SPELT_OUT = { one: 0.9, several: 0.55 };

const isIngredient = (part) =>
  isFood(part) && (GROUPS.ingredient.has(part.food.group) || part.food.own);

const energyOf = (part) =>
  (part.amount ? weigh(part.amount, part).grams : part.food.servingGrams) * part.food.per100g.kcal;

/** The foods that stand before a dish as its fillings: "ham, brie and pickle roll". */
function fillingsBefore(parts, at) {
  let from = at;
  for (; !leadsWithAmount(parts[from]); from -= 1) {
    const [part, { link }] = [parts[from - 1], parts[from]];
    if (!isIngredient(part) && !(isFood(part) && /salad/i.test(part.food.name))) break;
    const isListed = from < at && [link, link === 'comma' && parts[from + 1].link].includes('and');
    const isApart = link && (!isListed || part.isPlural || GROUPS.staple.has(part.food.group));
    if (isApart || (part.amount && !leadsWithAmount(part))) break;
  }
  return parts.slice(from, at);
}

/** The foods that follow a dish as what is in it or on it: "a wrap with tuna, corn and mayo". */
function fillingsAfter(parts, at) {
  const [dish, link] = [parts[at], parts[at + 1]?.link];
  if (!/^(?:with|colon|)$/.test(link) && !(link === 'and' && dish.innerLink === 'with')) return [];
  const isIn = (part) => {
    if (!isFood(part) || part.link === 'stop' || link === 'colon')
      return isFood(part) && part.link !== 'stop';
    // "And an apple" was eaten beside it.
    if (
      part.link === 'line' ||
      (part.link === 'and' &&
        part.amount?.isArticle &&
        !part.amount.unit &&
        part.food.group === 'fruit')
    )
      return false;
    const isPouredIn = link && [part, dish].every(({ food }) => GROUPS.drink.has(food.group));
    // "Rice and beans" is a dish of its own, but here it is two of this one's parts.
    return isIngredient(part) || isPouredIn || (part.innerLink === 'and' && includes(dish, part));
  };
  let to = at + 1;
  while (isIn(parts[to])) to += 1;
  // With no word to join them, one food after a dish is only the next on her list.
  return link || to > at + 2 || dish.head === parts[at + 1].head ? parts.slice(at + 1, to) : [];
}

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function buildFromBase(dish, fillings, { base, unless, bare, isFilled }) {
  const [first] = fillings;
  // A leading "2" or "half a" is for the dish, though it stands before the first filling.
  if (first.start < dish.start && !dish.amount) [dish.amount, first.amount] = [first.amount];
  const { count = 1, share = 1, unit } = dish.amount ?? {};
  const ownBase = fillings.find(({ food }) => unless.has(food.group));
  for (const part of fillings) {
    const role = isFilled && (part === ownBase ? 'bread' : 'filling');
    Object.assign(part, { whole: dish, times: unit ? 1 : count * share, role });
  }
  const food = foodCalled(ownBase ? (bare ?? '') : base);
  Object.assign(
    dish,
    food
      ? { food, title: food.name, terms: [], isPlural: false, isGuess: false, whole: dish }
      : { isCounted: true },
  );
}

/** Leaves out the parts that a dish already includes, or the dish if its parts spell it out. */
function countPartsOnce(dish, fillings) {
  const [{ link, joiner }] = fillings;
  // From "extra bacon" on, all is extra.
  const extra = fillings.findIndex(({ amount, lead }) =>
    [...lead, amount?.unit].some(ADDED.has, ADDED),
  );
  const isApart = ({ amount, head, food }) =>
    (isExact(dish.amount) && isExact(amount)) || (!link && isStated(amount) && head !== food.group);
  // Tea has none of its milk until she adds it, nor have dry oats or a chicken breast.
  const { group, per100g } = dish.food;
  const isPlain =
    per100g.kcal < 10 ||
    (/meat|fish|powder/.test(group) && !isDish(dish)) ||
    (group === 'cereal' && per100g.kcal > 300);
  const isMadeWith = joiner === 'madewith' && !isPlain;
  const included = fillings
    .slice(0, extra < 0 ? undefined : extra)
    .filter((part) => (isMadeWith || includes(dish, part)) && !isApart(part));

  // "Meal deal: a wrap, crisps and a Coke", "porridge with 50 g oats and 200 ml milk".
  const stated = fillings.filter(({ amount }) => isStated(amount));
  const isWeighed = included.some(({ amount }) => isExact(amount));
  const isHeading = link === 'colon' && isDish(dish) && fillings.some(isDish);
  const listed = isHeading
    ? fillings
    : stated.filter((part) => isWeighed || included.includes(part));
  const share = listed.reduce((sum, part) => sum + energyOf(part), 0) / energyOf(dish);
  const isSpeltOut =
    share >= (listed.length > 1 ? SPELT_OUT.several : SPELT_OUT.one) ||
    (link === 'colon' &&
      ((stated.length > 1 && included.length > 0) || fillings[0].food.group === dish.head));

  // "Cheese omelette (3 eggs)".
  const eggs =
    dish.food.group === 'egg' &&
    included.find(({ nouns, amount }) => nouns[0] === 'egg' && amount?.count && !amount.unit);
  if (eggs) Object.assign(dish, { amount: eggs.amount, countsEggs: true });
  for (const part of isSpeltOut && !isStated(dish.amount) ? [dish] : included)
    part.isCounted = true;
}

export function withDishes(parts) {
  parts.forEach((dish, at) => {
    if (!isFood(dish) || dish.food.own) return;
    const [base, { group }] = [BASES.get(dish.terms.join(' ')), dish.food];
    const next = parts[at + 1];
    if (!base && !isDish(dish) && !GROUPS.mixed.has(group) && next?.joiner !== 'madewith') return;
    if (isFood(next) && /^(?:with|)$/.test(next.link) && SETS.has(dish.head) && !isIngredient(next))
      next.link = 'colon';
    const after = fillingsAfter(parts, at);
    const fillings = [...fillingsBefore(parts, at), ...after];
    // "Baguette with butter" is bread and butter, and "2 slices of baguette with ham" is not a whole one.
    const isPlainBread =
      group === 'bread' &&
      (dish.amount?.unit ||
        !fillings.some((part) => GROUPS.main.has(part.food.group) || isDish(part)));
    if (base && fillings.length > 0 && !isPlainBread && !isExact(dish.amount))
      return buildFromBase(dish, fillings, base);
    if (group === 'sandwich')
      for (const part of fillings) part.role = part.food.group !== 'potato' && 'filling';
    if (after.length > 0) countPartsOnce(dish, after);
  });
  return parts.filter(({ isCounted }) => !isCounted);
}
