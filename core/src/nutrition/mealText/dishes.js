// Stage 6: counts a dish and its parts once, and builds a dish that the table lacks from its parts.
import { foodCalled } from '../catalogue.js';
import { GROUPS, SETS } from '../lexicon/dishes.js';
import { hasAny, termSet } from '../words.js';
import { isExact, isNumbered, isStated } from './amounts.js';
import { baseOf, includes, isASpirit, isDish, mayInclude, totalOf } from './contents.js';
import { hasPortion } from './weights.js';

const ADDED = termSet('extra more side added double');
// Parts that come to this share of a dish's energy and carbohydrate are the dish, spelt out.
const SPELT_OUT = { kcal: 0.55, carbsG: 0.4 };
// "On rye" leaves a sandwich its own bread, where a naan takes the place of it.
const MAX_SLICE_GRAMS = 55;
const COATING_SHARE = 0.25;
const MIXER_GRAMS = 150;

const isAdded = ({ talk, notes, amount }) => hasAny(ADDED, [...talk, ...notes, amount?.unit]);

/** A bare "wrap" or "smoothie" becomes its base, and its fillings count beside it. */
function builtFromBase(dish, parts, { base, unless, bare, isFilled }) {
  const times = (dish.share ?? 1) * ((!dish.amount?.unit && dish.amount?.count) || 1);
  const isABase = ({ food, amount }) => amount || !isFilled || food.servingGrams > MAX_SLICE_GRAMS;
  const hasOwnBase = parts.some((part) => unless.has(part.food.group) && isABase(part));
  const fillings = parts
    .filter(({ food }) => hasOwnBase || !unless.has(food.group))
    .map((part) => ({ ...part, isFilling: isFilled, ...(!part.amount && { share: times }) }));
  const food = foodCalled(hasOwnBase ? (bare ?? '') : base);
  const made = { ...dish, food, title: food?.name, terms: [], isPlural: false, isGuess: false };
  return food ? [made, ...fillings] : fillings;
}

/** "Meal deal: a wrap, crisps and a Coke", "porridge with 50 g oats and 200 ml milk". */
function isSpeltOut(dish, parts) {
  const isASet = dish.isImplied || hasAny(SETS, [dish.head, ...dish.notes]);
  const measured = parts.filter(({ amount }) => isStated(amount) && amount.unit !== 'slice');
  const addsUp = ([figure, share]) => totalOf(parts, figure) >= share * totalOf([dish], figure);
  if (isNumbered(dish.amount) && !isASet) return false;
  if (isPlain(dish) && !parts.some((part) => includes(dish, part))) return false;
  if (measured.length > 1 && measured.length >= parts.length / 2) return true;
  return (
    (isASet || (parts.length > 1 && measured.some(({ amount }) => amount.unit))) &&
    Object.entries(SPELT_OUT).every(addsUp)
  );
}

/** Divides a weight that is for several foods: "a 300 g glass of rum with cola". */
function sharingAWeight(foods) {
  const [{ amount, food }] = foods;
  const grams = foods.map((each, at) => {
    if (GROUPS.drink.has(food.group)) return Math.min(each.food.servingGrams, MIXER_GRAMS);
    return at > 0 ? COATING_SHARE : 1 - COATING_SHARE;
  });
  const total = grams.reduce((sum, each) => sum + each);
  return foods.map((each, at) => ({
    ...each,
    amount: { ...amount, isGuess: true },
    share: grams[at] / total,
  }));
}

/** The table's dish, and beside it those of its parts that it cannot include. */
function withOtherParts(dish, parts) {
  const isApart = (part) =>
    isAdded(part) ||
    (isExact(part.amount) &&
      (isExact(dish.amount) || !(part.isIngredient || includes(dish, part))));
  const isDescribed =
    dish.food.id[0] === 'r' && parts.some((part) => !part.isInName && includes(dish, part));
  const inside = parts.filter(
    (part) =>
      !isApart(part) &&
      (includes(dish, part) ||
        mayInclude(dish, part) ||
        (isDescribed && !GROUPS.afters.has(part.food.group))),
  );
  const others = parts.filter((part) => !inside.includes(part));
  // The eggs of an omelette, or the slices of French toast, say how large it is.
  const pieces = inside.find(
    ({ amount, head, food }) =>
      isNumbered(amount) &&
      (food.group === 'milk'
        ? GROUPS.drink.has(dish.food.group) && isExact(amount)
        : /egg|bread/.test(food.group) && hasPortion(dish.food, amount.unit ?? head)),
  );
  const whole = {
    ...dish,
    ...(pieces && !isStated(dish.amount) && { amount: { unit: pieces.head, ...pieces.amount } }),
    ...(inside.some(({ isInName }) => isInName) && { title: undefined }),
    isGuess: dish.isGuess || inside.some((part) => part.isInName || !includes(dish, part)),
  };
  const isOneWeight =
    isExact(dish.amount) &&
    !/and|comma/.test(others[0]?.link) &&
    others.every(({ amount, head }) => !amount && head !== 'water');
  return isOneWeight && others.length > 0 ? sharingAWeight([whole, ...others]) : [whole, ...others];
}

function counted({ dish, parts: all }) {
  const listed = all.filter(({ isInName }) => !isInName);
  // "Soup for dinner, chicken tortilla soup".
  const exactly =
    dish.terms.length === 1 &&
    !isExact(dish.amount) &&
    listed.find((part) => part.head === dish.head && part.terms.length > 1);
  if (exactly)
    return counted({
      dish: { ...exactly, amount: exactly.amount ?? dish.amount },
      parts: all.filter((part) => part !== exactly),
    });
  // "Banana smoothie with one banana" has one.
  const parts = all.filter(
    (part) => !part.isInName || !listed.some(({ nouns }) => nouns.includes(part.head)),
  );
  // "Baguette with butter" is bread and butter, and "2 slices of baguette with ham" is not a whole one.
  const fills = (part) =>
    dish.food.group === 'bread'
      ? !dish.amount?.unit && (GROUPS.main.has(part.food.group) || isDish(part))
      : !/potato|grain/.test(part.food.group);
  const base = !isExact(dish.amount) && parts.some(fills) && baseOf(dish);
  if (base) return builtFromBase(dish, parts, base);
  return isSpeltOut(
    dish,
    listed.filter((part) => !isAdded(part)),
  )
    ? parts
    : withOtherParts(dish, parts);
}

/** Some foods are parts however she puts it: the egg of "nasi lemak with egg", the cola of "300 g rum with cola". */
function mustBePartOf({ dish, parts }, each, isWith) {
  if (baseOf(dish) && parts.length > 0)
    return (
      isPlain(each) &&
      !/stop|line/.test(each.link) &&
      !parts.at(-1).isInName &&
      !/fruit|potato/.test(each.food.group)
    );
  if (!isWith || isExact(each.amount) || isAdded(each)) return false;
  if (isASpirit(dish.food)) return isExact(dish.amount) && dish.amount.count >= MIXER_GRAMS;
  return isDish(dish) && !isDish(each) && includes(dish, each);
}

export function withDishes(foods) {
  const dishes = [];
  let [host, joiners] = [];
  for (const each of foods) {
    // "Made with" and "with" go on over the list that follows them.
    if (each.link === 'with' || (each.role === 'name' && each.link !== 'and'))
      joiners = each.link === 'with' && (each.joiners ?? []);
    const owner = each.role === 'part' ? dishes.findLast(({ dish }) => dish.food) : host;
    const canHold = each.food && owner && !owner.dish.food.own && !each.food.own;
    if (canHold && (each.role === 'part' || mustBePartOf(owner, each, joiners)))
      owner.parts.push({ ...each, isIngredient: joiners && joiners.includes('madewith') });
    else dishes.push({ dish: each, parts: [] });
    if (each === dishes.at(-1).dish && each.food && (!joiners || isDish(each)))
      host = dishes.at(-1);
  }
  return dishes.flatMap((each) =>
    each.parts.length > 0
      ? counted(each).sort((a, b) => a.named[0].start - b.named[0].start)
      : each.dish,
  );
}
