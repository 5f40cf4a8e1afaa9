import { itemOf, readMealText, searchFoods } from '../../nutrition/index.js';
import { isProblem } from '../../problems/index.js';
import { distinctBy } from '../habits.js';
import { scaleItem } from '../items.js';

// No name that she would type is longer, so a longer text is only read as a meal.
const MAX_SEARCH_LENGTH = 60;

const PLENTY_OF_MATCHES = 2;

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s,()/-]+/)
    .filter(Boolean);

const plainName = (text) => wordsOf(text).join(' ');

/** Gives a test of whether each of her words starts a word of a name. */
function startsOf(text) {
  const starts = wordsOf(text).map((start) => ` ${start}`);
  return (name) => starts.length > 0 && starts.every((start) => ` ${name}`.includes(start));
}

const asUsual = (item) => ({ ...item, doubts: ['usual'] });

const namesOfUsuals = new WeakMap();

function named(item) {
  if (!namesOfUsuals.has(item))
    namesOfUsuals.set(item, { item: asUsual(item), name: plainName(item.name) });
  return namesOfUsuals.get(item);
}

/** Her own foods, the one that she named exactly, those she has had before, and then the table's. */
function matchesFor(text, { usuals, usualGrams, ...foods }) {
  const found = searchFoods(text, foods).map((food) => ({
    item: usualGrams[food.id]
      ? asUsual(itemOf(food, usualGrams[food.id]))
      : itemOf(food, food.servingGrams),
    name: plainName(food.name),
    isOwn: food.own,
  }));
  const [typed, isStarted] = [plainName(text), startsOf(text)];
  const others = [...usuals.map(named).filter(({ name }) => isStarted(name)), ...found];
  const ranked = [
    ...found.filter(({ isOwn }) => isOwn),
    ...others.filter(({ name }) => name === typed),
    ...others,
  ];
  return distinctBy(ranked, ({ name }) => name);
}

const withoutPortion = ({ portion: _, ...item }) => item;

const isUnsaid = ({ doubts = [] }) => doubts.includes('amount') || doubts.includes('usual');

/** For one food with its amount, such as "220 g rice": brown rice and the rest, at that amount. */
function otherKindsOf({ items: [item, ...others], unread }, known) {
  const isOneFood = others.length === 0 && unread.length === 0 && !item.unweighed;
  if (!isOneFood || item.doubts?.includes('weight')) return null;
  return matchesFor(item.name, known)
    .map((other) => other.item)
    .filter(({ name }) => name !== item.name)
    .map((other) => (isUnsaid(item) ? other : scaleItem(withoutPortion(other), item.grams)));
}

/** Whether a reading is no more than a name that the search has found: "courgette", "chiken". */
function isOnlyAName({ items: [item, ...others], unread, mealType }, matches) {
  const isSame = (match) =>
    ['foodId', 'name', 'grams'].every((field) => match[field] === item[field]);
  return (
    others.length === 0 &&
    unread.length === 0 &&
    !mealType &&
    isUnsaid(item) &&
    matches.some(isSame)
  );
}

/**
 * What her typing could mean: `matches`, single items to pick from, and a whole `meal` (see
 * `readMealText`) if it reads as one, or the `problem` that stops it. `wantsLookUp` says that the
 * server's table is worth asking. `usuals` is `usualFoods`.
 */
export function lookUp(text, { usuals, ...foods }) {
  const usualGrams = Object.fromEntries(
    usuals.filter(({ foodId }) => foodId).map(({ foodId, grams }) => [foodId, grams]),
  );
  const known = { ...foods, usuals, usualGrams };
  const found = text.length <= MAX_SEARCH_LENGTH ? matchesFor(text, known) : [];
  const matches = found.map(({ item }) => item);
  const [typed, isStarted] = [plainName(text), startsOf(text)];
  const wholeDishes = found.filter(({ name }) => isStarted(name)).map(({ item }) => item);
  try {
    const { wantsLookUp, namesASeller, ...meal } = readMealText(text, { ...foods, usualGrams });
    const isSearch =
      meal.items.length === 0 ||
      found.some(({ name }) => name.startsWith(typed)) ||
      isOnlyAName(meal, matches);
    // A half-typed word is unread, but the phone's table may have plenty that it leads to.
    const isHalfTyped =
      meal.unread.length > 0 && wholeDishes.length >= PLENTY_OF_MATCHES && !namesASeller;
    if (isSearch) return { meal: null, matches, wantsLookUp: wantsLookUp && !isHalfTyped };
    return { meal, matches: otherKindsOf(meal, known) ?? wholeDishes, wantsLookUp };
  } catch (problem) {
    if (!isProblem(problem)) throw problem;
    return { problem, matches: [] };
  }
}
