import { TEXT_LIMITS } from '../input/index.js';
import { asConfirmed, foodsKey, totalsOf } from '../meals/index.js';
import { isMainMeal } from './occasion.js';

const MAX_FOODS_NAMED = 3;

function titleOf(items) {
  const names = [...items].sort((a, b) => b.kcal - a.kcal).map(({ name }) => name);
  const more = names.length > MAX_FOODS_NAMED ? ' and more' : '';
  return `${names.slice(0, MAX_FOODS_NAMED).join(', ')}${more}`.slice(0, TEXT_LIMITS.name);
}

/** A coffee logged as lunch is a snack, and a full plate logged as a snack is a lunch. */
function mealTypeOf(meal) {
  if (!isMainMeal(meal)) return 'snack';
  return !meal.type || meal.type === 'snack' ? 'lunch' : meal.type;
}

/** The latest of the records that share the commonest value. */
function commonest(records, valueOf) {
  const values = records.map(valueOf);
  const counts = values.map((value) => values.filter((other) => other === value).length);
  return records[counts.lastIndexOf(Math.max(...counts))];
}

function dishOf(records) {
  const eaten = records.filter(({ eatenAt }) => eatenAt);
  const typical = commonest(records, ({ items }) => totalsOf(items).kcal);
  return {
    id: records[0].id,
    title: titleOf(typical.items),
    mealType: mealTypeOf(commonest(eaten, mealTypeOf) ?? typical),
    ...totalsOf(typical.items),
    items: typical.items.map(asConfirmed),
    isRegular: records.length > 1 || eaten.length === 0,
    lastMeal: eaten.at(-1),
  };
}

/**
 * Her different meals as dishes for the planner, each at the amount and the meal that she most often
 * has it, from her latest `meals` (oldest first) and her `favourites`. `isRegular` marks a favourite,
 * or one that she has had more than once.
 */
export function usualMeals(meals, favourites = []) {
  const groups = new Map();
  for (const record of [...favourites, ...meals]) {
    if (record.items.every(({ unweighed }) => unweighed)) continue;
    const key = foodsKey(record.items);
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  return [...groups.values()].map(dishOf);
}
