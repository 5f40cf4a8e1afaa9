// Reads a typed or dictated meal. `mealParts` runs the first five stages, and items.js is the sixth.
import { TEXT_LIMITS } from '../../input/index.js';
import { quickItem } from '../../meals/index.js';
import { Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { cataloguesWith } from '../catalogue.js';
import { MEAL_TYPE_BY_TERM } from '../lexicon/chatter.js';
import { GROUPS } from '../lexicon/dishes.js';
import { RESTAURANTS, SELLERS } from '../lexicon/sellers.js';
import { asBought, inStatedForm } from '../oneFood.js';
import { hasAny, normalised, termSet } from '../words.js';
import { withCompounds } from './compounds.js';
import { withDishes } from './dishes.js';
import { withEnergies } from './energy.js';
import { itemFor, itemName } from './items.js';
import { withoutLeftovers } from './leftovers.js';
import { foodMatches } from './matches.js';
import { withOrders } from './orders.js';
import { withAmounts } from './owners.js';
import { partsOf } from './parts.js';
import { mealTokens } from './tokens.js';

const MAX_QUICK_KCAL = 5000;
const OF_ANOTHER_MEAL = termSet('after before since until till from pre post time no skipped');

/** The meal that she says this is: "for breakfast", but not "after breakfast" or "breakfast burrito". */
function mealTypeOf(tokens) {
  const isAnother = (at) =>
    tokens.slice(Math.max(0, at - 2), at).some(({ term }) => OF_ANOTHER_MEAL.has(term));
  const said = tokens.find(
    ({ term, isInAName }, at) => MEAL_TYPE_BY_TERM.has(term) && !isInAName && !isAnother(at),
  );
  return MEAL_TYPE_BY_TERM.get(said?.term);
}

/** A normalised text as `{ parts, mealType, sellers }`, before any food is weighed. */
export function mealParts(text, catalogues) {
  const tokens = mealTokens(text, catalogues);
  const parts = partsOf(tokens, foodMatches(tokens, catalogues));
  const { eaten, leftovers } = withoutLeftovers(withAmounts(parts).map(inStatedForm));
  const dishes = withDishes(withOrders(withCompounds(eaten)));
  return {
    parts: [...withEnergies(dishes, text), ...leftovers],
    mealType: mealTypeOf(tokens),
    sellers: tokens.map(({ term }) => term).filter(SELLERS.has, SELLERS),
  };
}

export const mealTypeIn = (text) => mealParts(normalised(text), cataloguesWith()).mealType;

/** "Lunch 600 calories", or a name that the table lacks with its energy. */
function quickAdd(part, typed, mealType) {
  const { kcal, per, macros } = (part.type === 'energy' ? part : part.energy)?.energy ?? {};
  const total = Math.round(kcal * (per === 'each' ? (part.amount?.count ?? 1) : 1));
  const fits = Object.values(macros ?? {}).every((grams) => 4 * grams <= total);
  if (per === '100g' || !fits || !(total > 0 && total <= MAX_QUICK_KCAL)) return undefined;
  const meal = part.lead.map((term) => MEAL_TYPE_BY_TERM.get(term)).find(Boolean) ?? mealType;
  const name = part.type === 'energy' ? (meal ?? 'quick calories') : typed;
  return { ...quickItem({ name: itemName(name), kcal: total }), ...macros };
}

/**
 * Reads a meal into `{ items, unread, mealType, wantsLookUp }`. `unread` holds the phrases that were
 * not understood, an item's `doubts` say what about it is a guess, and `wantsLookUp` says that the
 * server's table may do better. Beside the table it knows her `ownFoods`, `onlineFoods` from the
 * server and her `usualGrams` by food id. `uncooked` reads a recipe's ingredients.
 */
export function readMealText(typedText, { usualGrams = {}, uncooked, ...known } = {}) {
  if (typedText.length > TEXT_LIMITS.mealText)
    throw new Problem('textTooLong', { max: TEXT_LIMITS.mealText });
  const text = normalised(typedText);
  const { parts: asEaten, mealType, sellers } = mealParts(text, cataloguesWith(known));
  const [namesASeller, isAtAChain] = [sellers.length > 0, hasAny(RESTAURANTS, sellers)];
  const parts = uncooked ? asEaten.map(asBought) : asEaten;
  const foods = parts.filter(({ type }) => type === 'food');
  const typed = ({ start, end }) => text.slice(start, end);

  const [items, unread] = [[], []];
  for (const part of parts) {
    if (part.type === 'food') {
      const earlier = foods.slice(0, foods.indexOf(part));
      const { item, isEnergyRefused } = itemFor(part, earlier, { text, usualGrams, isAtAChain });
      items.push(item);
      if (isEnergyRefused) unread.push(typed(part.energy));
    } else {
      const item = quickAdd(part, typed(part), mealType);
      if (item) items.push(item);
      else unread.push(typed(part));
    }
    if (items.length > MAX_MEAL_ITEMS) throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
  }
  // A sauce is no meal, so the words before it were the dish: "the usual with gravy".
  const isBare = parts.every(({ food, amount }) => GROUPS.condiment.has(food?.group) && !amount);
  const missed = isBare && text.slice(0, parts[0]?.start).trim();
  if (missed && (parts.length === 0 || parts[0].link || parts[0].lead.length > 1))
    unread.push(missed);
  // Two foods with nothing between them may be one that only the server knows.
  const mayBeOneName = foods.slice(1).some(({ link, amount }) => !link && !amount);
  const isInDoubt =
    mayBeOneName || unread.length > 0 || items.some(({ doubts }) => doubts?.includes('food'));
  return { items, unread, mealType, namesASeller, wantsLookUp: namesASeller || isInDoubt };
}
