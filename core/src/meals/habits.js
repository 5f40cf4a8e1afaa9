import { group } from 'd3-array';
import { asConfirmed, scaleItem } from './items.js';

/** How many of her latest meals her habits are read from, so that the cost stays flat. */
export const HABIT_MEALS = 60;

const foodKey = (item) => item.foodId ?? item.name.toLowerCase();

const keyOf = (items, amountOf) =>
  JSON.stringify(
    items
      .map((item) => [item.name.toLowerCase(), item.unweighed ? item.kcal : amountOf(item)])
      .sort(),
  );

/** Equal for two meals of the same foods at the same amounts, in any order. */
export const mealKey = (items) => keyOf(items, ({ grams }) => grams);

/** The same, whatever the amounts. */
export const foodsKey = (items) => keyOf(items, () => null);

const groupsOf = (list, keyFor) => [...group(list, (each) => keyFor(each)).values()];

/** The first of each kind. */
export const distinctBy = (list, keyFor) => groupsOf(list, keyFor).map(([first]) => first);

/** Her different meals as lists of items, from `meals` oldest first: those of `type`, then the rest. */
export function recentMeals(meals, type) {
  const latestFirst = meals.filter(({ items }) => items.some((item) => !item.unweighed)).reverse();
  const ranked = [...latestFirst.filter((meal) => meal.type === type), ...latestFirst];
  return distinctBy(ranked, ({ items }) => foodsKey(items)).map(({ items }) =>
    items.map(asConfirmed),
  );
}

/** Each food that she has had, latest first, at the amount she has most often, or else had last. */
export function usualFoods(meals) {
  const eaten = [...meals].reverse().flatMap(({ items }) => items.filter((it) => !it.unweighed));
  return groupsOf(eaten, foodKey).map((times) => {
    const [{ grams }] = groupsOf(times, (item) => item.grams).reduce((most, group) =>
      group.length > most.length ? group : most,
    );
    return asConfirmed(scaleItem(times[0], grams));
  });
}

/** What to offer for a single tap: the likeliest recent meal, her favourites, then other recents. */
export function mealsToRepeat(recents, favourites) {
  const favouriteItems = favourites.map(({ items }) => items).reverse();
  return distinctBy([...recents.slice(0, 1), ...favouriteItems, ...recents], mealKey);
}
