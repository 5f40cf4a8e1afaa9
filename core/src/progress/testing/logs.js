import { addDays } from '../../dates/index.js';
import { aMeal, anOnboarding, aWeight } from '../../testing/index.js';
import { TODAY } from './simulation.js';

export const ago = (days) => addDays(TODAY, -days);

/** A day's meals, from their kcal by type. */
const mealsOn = (date, kcals) =>
  Object.entries(kcals).map(([type, kcal]) => aMeal(`${date}T12:00:00Z`, kcal, { type }));

export const threeMeals = (kcal) => ({
  breakfast: kcal / 4,
  lunch: kcal * 0.35,
  dinner: kcal * 0.4,
});

/**
 * `describeProgress`'s input after `days` days from 70 kg. `kgOn` and `eatenOn` are given the day's
 * number and date, and return null for nothing logged.
 */
export function aLog({
  days,
  kgOn = () => 70,
  eatenOn = () => threeMeals(1600),
  profile,
  plan,
  ...lists
}) {
  const dates = Array.from({ length: days }, (_, day) => ago(days - day));
  return {
    date: TODAY,
    changes: [
      anOnboarding({
        date: ago(days),
        profile: { startWeightKg: 70, targetWeightKg: 62, ...profile },
        plan,
      }),
    ],
    weights: dates.flatMap((date, day) => (kgOn(day, date) ? aWeight(date, kgOn(day, date)) : [])),
    meals: dates.flatMap((date, day) => mealsOn(date, eatenOn(day, date) ?? {})),
    periods: [],
    fasts: [],
    workoutLogs: [],
    ...lists,
  };
}
