import { addDays, daysBetween, datesBetween } from '../dates/index.js';
import { KCAL_PER_GRAM } from '../units/index.js';
import { totalsOf } from './items.js';

const WEEK = 7;
// Inside the US National Academies' ranges for adults: 10–35%, 45–65% and 20–35%.
const SHARE_OF_ENERGY = { proteinG: 0.25, carbsG: 0.45, fatG: 0.3 };

/** The grams of a macro in a balanced day of `budget` kcal. */
export const macroGuide = (macro, budget) =>
  Math.round((budget * SHARE_OF_ENERGY[macro]) / KCAL_PER_GRAM[macro]);

/** The `{ from, to }` of the seven days that hold `date`, counting weeks back from today. */
export function weekAround(date, today) {
  const to = addDays(today, -WEEK * Math.floor(daysBetween(date, today) / WEEK));
  return { from: addDays(to, 1 - WEEK), to };
}

/** Each day's `{ date, kcal }`, and the `average` of the days on which she logged anything. */
export function kcalByDay(meals, { from, to }) {
  const kcalOf = (some) => totalsOf(some.flatMap((meal) => meal.items)).kcal;
  const days = datesBetween(from, to).map((date) => ({
    date,
    kcal: kcalOf(meals.filter((meal) => meal.date === date)),
  }));
  const logged = days.filter(({ kcal }) => kcal > 0);
  const total = logged.reduce((sum, { kcal }) => sum + kcal, 0);
  return { days, average: logged.length > 0 ? Math.round(total / logged.length) : null };
}
