import { itemOf, readMealText, searchFoods } from '../../nutrition/index.js';
import { isProblem } from '../../problems/index.js';
import { distinctBy } from '../habits.js';
import { isDoubtful, scaleItem } from '../items.js';

const wordsOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const plainName = (text) => wordsOf(text).join(' ');

function leadsTo(typed, { name }) {
  const [starts, words] = [wordsOf(typed), wordsOf(name)];
  return starts.length > 0 && starts.every((start) => words.some((word) => word.startsWith(start)));
}

/** Her own foods, the one that she named exactly, those she has had before, and then the table's. */
function matchesFor(text, { ownFoods, usuals, usualGrams }) {
  const foods = searchFoods(text, { ownFoods });
  const found = foods.map((food) => itemOf(food, usualGrams[food.id] ?? food.servingGrams));
  const others = [...usuals.filter((item) => leadsTo(text, item)), ...found];
  const typed = plainName(text);
  const ranked = [
    ...found.filter((_, at) => foods[at].own),
    ...others.filter(({ name }) => plainName(name) === typed),
    ...others,
  ];
  return distinctBy(ranked, ({ name }) => plainName(name));
}

/** A bare or half-typed name is a search. More foods, an amount or a strange word make a meal. */
function mealIn(text, matches, known) {
  const typed = plainName(text);
  if (matches.some(({ name }) => plainName(name).startsWith(typed))) return null;
  const { items, unread } = readMealText(text, known);
  const isStrange = (phrase) => !matches.some((item) => leadsTo(phrase, item));
  const saysMore = ([item]) => !isDoubtful(item) || /\p{N}/u.test(text) || unread.some(isStrange);
  return items.length > 1 || (items.length === 1 && saysMore(items)) ? { items, unread } : null;
}

/** For one food with its amount, such as "220 g rice": brown rice and the rest, at that amount. */
function otherKindsOf({ items: [item, ...others], unread }, known) {
  if (others.length > 0 || unread.length > 0 || isDoubtful(item)) return null;
  return matchesFor(item.name, known)
    .filter(({ name }) => name !== item.name)
    .map((other) => scaleItem(other, item.grams));
}

/**
 * What her typing could mean: `matches`, single items to pick from, and a whole `meal` of
 * `{ items, unread }` if it reads as one, or the `problem` that stops it. `usuals` is `usualFoods`.
 */
export function lookUp(text, { ownFoods, usuals }) {
  const usualGrams = Object.fromEntries(
    usuals.filter(({ foodId }) => foodId).map(({ foodId, grams }) => [foodId, grams]),
  );
  const known = { ownFoods, usuals, usualGrams };
  const matches = matchesFor(text, known);
  try {
    const meal = mealIn(text, matches, known);
    if (!meal) return { meal, matches };
    const wholeDishes = matches.filter((item) => leadsTo(text, item));
    return { meal, matches: otherKindsOf(meal, known) ?? wholeDishes };
  } catch (problem) {
    if (!isProblem(problem)) throw problem;
    return { problem, matches: [] };
  }
}
