import { randomUUID } from 'node:crypto';
import { addDays, datesBetween } from '@demilune/core/dates';
import {
  aChange,
  aFast,
  aMeal,
  anOnboarding,
  aPeriod,
  aWeight,
  aWorkoutLog,
} from '@demilune/core/testing';

const FOODS = ['Grilled salmon', 'White rice, cooked', 'Steamed broccoli'];
const PORTION = { grams: 150, kcal: 195, proteinG: 12.4, carbsG: 21.6, fatG: 6.3 };

/** A meal of three items, with all that a photographed one carries. */
export const mealOfThree = (eatenAt) => ({
  eatenAt,
  type: 'lunch',
  source: 'photo',
  items: FOODS.map((name) => ({ name, ...PORTION, confidence: 0.85, basis: PORTION })),
});

/**
 * A keen member's log, by collection. Every day has 4 meals, 6 drinks, a weigh-in and a fast; there
 * is a workout every other day, and a period and a change of plan about once a month.
 */
export function historyOf(dayCount, lastDate) {
  const dates = datesBetween(addDays(lastDate, 1 - dayCount), lastDate);
  const every = (days) => dates.filter((_, place) => place % days === 0);
  const atHours = (hours) => dates.flatMap((date) => hours.map((hour) => `${date}T${hour}:00:00Z`));
  const onboarding = anOnboarding({ date: dates[0], profile: { cycleTracking: true } });
  const history = {
    changes: [
      onboarding,
      ...every(30).map((date, n) => aChange(date, { plan: { eatWindowStart: `1${n % 3}:00` } })),
    ],
    periods: every(29).map((date) => aPeriod(date, addDays(date, 4))),
    fasts: dates
      .slice(0, -1)
      .map((date) => aFast(`${date}T19:00:00Z`, `${addDays(date, 1)}T11:00:00Z`)),
    weights: dates.map((date, place) => aWeight(date, 60 + (place % 9) / 10)),
    workoutLogs: every(2).map((date) => aWorkoutLog(`${date}T08:00:00Z`, 90)),
    meals: atHours([11, 13, 16, 18]).map((at) => aMeal(at, 0, mealOfThree(at))),
    water: atHours([10, 12, 14, 16, 18, 20]).map((at) => ({
      date: at.slice(0, 10),
      rev: onboarding.rev,
      at,
      ml: 250,
    })),
  };
  for (const record of Object.values(history).flat()) record.id = randomUUID();
  return history;
}

/** What she saves on most days, by name. */
export const everydaySaves = ({ log, values }, date) => ({
  drink: () => log.add('water', { at: `${date}T09:00:00Z`, ml: 250 }),
  draft: () => values.set('mealDraft', mealOfThree(`${date}T12:00:00Z`)),
  meal: () => log.add('meals', mealOfThree(`${date}T12:00:00Z`)),
  lateDinner: () => log.add('meals', mealOfThree(`${addDays(date, -1)}T20:00:00Z`)),
  weight: () => log.add('weights', { date, createdAt: `${date}T07:00:00Z`, kg: 60 }),
  fast: () => log.add('fasts', aFast(`${date}T01:00:00Z`, `${date}T17:00:00Z`)),
  setting: () => log.saveSettings({ plan: { type: '14:10' } }),
});

/** Puts a history into a log as if it had all been synced. */
export async function fill(log, history) {
  for (const [collection, records] of Object.entries(history))
    await log.receive(collection, records, { from: 0, to: records.length });
}
