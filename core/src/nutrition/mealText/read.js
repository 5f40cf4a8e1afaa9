// Reads a typed or dictated meal. docs/foods.md lists the stages.
import { TEXT_LIMITS } from '../../input/index.js';
import { quickItem } from '../../meals/index.js';
import { Problem } from '../../problems/index.js';
import { MAX_MEAL_ITEMS } from '../../records/index.js';
import { cataloguesWith } from '../catalogue.js';
import { CHATTER, MEAL_TYPE_BY_TERM, NEGATIONS } from '../lexicon/chatter.js';
import { GROUPS } from '../lexicon/dishes.js';
import { RESTAURANTS } from '../lexicon/sellers.js';
import { asBought, inStatedForm } from '../oneFood.js';
import { isEnglishWord } from '../spelling.js';
import { hasAny, normalised, termSet } from '../words.js';
import { withDishes } from './dishes.js';
import { withEnergies } from './energy.js';
import { withFoods } from './foods.js';
import { itemFor, itemName, typed } from './items.js';
import { foodMatches } from './matches.js';
import { withOrders } from './orders.js';
import { sentenceOf } from './sentence.js';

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

/** A normalised text's sentence, with its `foods` as they are before any is weighed. */
export function mealFoods(text, catalogues) {
  const sentence = sentenceOf(text, catalogues);
  const named = withFoods(sentence, foodMatches(sentence, catalogues)).map(inStatedForm);
  return { ...sentence, foods: withEnergies(withDishes(withOrders(named))) };
}

export const mealTypeIn = (text) =>
  mealTypeOf(sentenceOf(normalised(text), cataloguesWith()).tokens);

/** The runs of talk that could be food after all: a food that she speaks of, or a strange word. */
function passedOver(tokens) {
  const runs = [];
  tokens.forEach((token, at) => {
    const { role, kind, phrase, term, isInAName } = token;
    const isStrange =
      /food|unknown/.test(kind) &&
      !isEnglishWord(term) &&
      !/^(?:at|from)$/.test(tokens[at - 1]?.term);
    if (
      role !== 'talk' ||
      NEGATIONS.has(term) ||
      !(isInAName || (kind === 'food' && phrase) || isStrange)
    )
      return;
    if (runs.at(-1)?.at(-1) === tokens[at - 1] && at > 0 && (isInAName || !token.link))
      runs.at(-1).push(token);
    else runs.push([token]);
  });
  return runs;
}

/** "Lunch 600 calories", or a name that the table lacks with its energy. */
function quickAdd({ energy, amount, words, talk }, text, mealType) {
  const { kcal, per, macros } = energy?.energy ?? {};
  const total = Math.round(kcal * (per === 'each' ? (amount?.count ?? 1) : 1));
  const fits = Object.values(macros ?? {}).every((grams) => 4 * grams <= total);
  if (per === '100g' || !fits || !(total > 0 && total <= MAX_QUICK_KCAL)) return undefined;
  const meal = talk.map((term) => MEAL_TYPE_BY_TERM.get(term)).find(Boolean) ?? mealType;
  const name = typed(words, text) || (meal ?? 'quick calories');
  return { ...quickItem({ name: itemName(name), kcal: total }), ...macros };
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

  const [items, unread, earlier] = [[], [], []];
  for (const each of uncooked ? foods.map(asBought) : foods) {
    const { item, isEnergyRefused } = each.food
      ? itemFor(each, earlier, context)
      : { item: quickAdd(each, text, mealType) };
    if (item) items.push(item);
    if (each.food) earlier.push(each);
    unread.push(
      typed(item ? (each.strange ?? []) : [each], text),
      isEnergyRefused && typed([each.energy], text),
    );
    if (items.length > MAX_MEAL_ITEMS) throw new Problem('tooManyItems', { max: MAX_MEAL_ITEMS });
  }
  unread.push(...passedOver(tokens).map((words) => typed(words, text)));
  const shown = unread.filter(Boolean);
  // A sauce is no meal, so the words before it were the dish: "the usual with gravy".
  const isBare = foods.every(
    ({ food, amount, link }) => GROUPS.condiment.has(food?.group) && !amount && link,
  );
  const missed = isBare && shown.length === 0 && text.slice(0, foods[0]?.start).trim();
  if (missed) shown.push(missed);

  // Two foods with nothing between them may be one that only the server knows.
  const mayBeOneName = earlier.slice(1).some(({ link, amount }) => !link && !amount);
  const isInDoubt =
    mayBeOneName ||
    earlier.some(({ notes }) => hasAny(CHATTER, notes)) ||
    shown.length > 0 ||
    items.some(({ doubts }) => doubts?.includes('food'));
  const namesASeller = sellers.length > 0;
  return { items, unread: shown, mealType, namesASeller, wantsLookUp: namesASeller || isInDoubt };
}
