// Reads a typed or dictated meal. docs/foods.md lists the stages.
import { TEXT_LIMITS } from '../../input/index.js';
import { quickItem } from '../../meals/index.js';
import { Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { cataloguesWith } from '../catalogue.js';
import { CHATTER, MEAL_TYPE_BY_TERM } from '../lexicon/chatter.js';
import { RESTAURANTS } from '../lexicon/sellers.js';
import { asBought, inStatedForm } from '../oneFood.js';
import { hasAny, normalised } from '../words.js';
import { withDishes } from './dishes.js';
import { withEnergies } from './energy.js';
import { withFoods } from './foods.js';
import { isFoodInDoubt, itemFor, itemName, typed } from './items.js';
import { foodMatches } from './matches.js';
import { withOrders } from './orders.js';
import { mealTypeOf, passedOver, sentenceOf } from './sentence.js';
import { mealTokens } from './tokens.js';

const MAX_QUICK_KCAL = 5000;

/** A normalised text's sentence, with its `foods` as they are before any is weighed. */
export function mealFoods(text, catalogues) {
  const sentence = sentenceOf(text, catalogues);
  const named = withFoods(sentence, foodMatches(sentence, catalogues)).map(inStatedForm);
  return { ...sentence, foods: withEnergies(withDishes(withOrders(named))) };
}

export const mealTypeIn = (text) => mealTypeOf(mealTokens(normalised(text), cataloguesWith()));

/** "Lunch 600 calories", or a name that the table lacks with its energy. */
function quickAdd({ energy, amount, words, talk }, text, mealType) {
  const { kcal, per, macros } = energy?.energy ?? {};
  const total = Math.round(kcal * (per === 'each' ? (amount?.count ?? 1) : 1));
  const fits = Object.values(macros ?? {}).every((grams) => 4 * grams <= total);
  if (per === '100g' || !fits || !(total > 0 && total <= MAX_QUICK_KCAL)) return {};
  const meal = talk.map((term) => MEAL_TYPE_BY_TERM.get(term)).find(Boolean) ?? mealType;
  const name = typed(words, text) || (meal ?? 'quick calories');
  return { item: { ...quickItem({ name: itemName(name), kcal: total }), ...macros } };
}

/**
 * Reads a meal into `{ items, unread, mealType, wantsLookUp }`. `unread` holds the phrases that were
 * not counted, an item's `doubts` say what about it is a guess, and `wantsLookUp` says that the
 * server's table may do better. Beside the table it knows her `ownFoods`, `onlineFoods` from the
 * server and her `usualGrams` by food id. `uncooked` reads a recipe's ingredients.
 */
export function readMealText(typedText, { usualGrams = {}, uncooked, ...known } = {}) {
  if (typedText.length > TEXT_LIMITS.mealText)
    throw new Problem('textTooLong', { max: TEXT_LIMITS.mealText });
  const text = normalised(typedText);
  const { foods, tokens, sellers } = mealFoods(text, cataloguesWith(known));
  const mealType = mealTypeOf(tokens);
  const context = { text, usualGrams, isAtAChain: hasAny(RESTAURANTS, sellers) };

  const [items, earlier] = [[], []];
  const leftOut = (uncooked ? foods.map(asBought) : foods).map((each) => {
    const { item, isEnergyRefused } = each.food
      ? itemFor(each, earlier, context)
      : quickAdd(each, text, mealType);
    if (!item) return [each];
    if (items.push(item) > MAX_MEAL_ITEMS)
      throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
    if (each.food) earlier.push(each);
    return isEnergyRefused ? [each.energy] : (each.strange ?? []);
  });
  const unread = [...leftOut, ...passedOver(tokens, foods)]
    .map((words) => typed(words, text))
    .filter(Boolean);

  // Two foods with nothing between them may be one that only the server knows.
  const mayBeAnother = ({ link, amount, notes }, at) =>
    hasAny(CHATTER, notes) || (at > 0 && !link && !amount);
  const isInDoubt = unread.length > 0 || earlier.some(isFoodInDoubt) || earlier.some(mayBeAnother);
  const namesASeller = sellers.length > 0;
  return { items, unread, mealType, namesASeller, wantsLookUp: namesASeller || isInDoubt };
}
