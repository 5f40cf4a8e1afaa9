/** Tells a day on which she ate little from one on which she logged little, by her own habits. */
import { group, median, sum } from 'd3-array';
import { clockOfStamp, dateOfStamp } from '../dates/index.js';
import { hasMacros } from '../meals/index.js';
import { KCAL_FLOOR } from '../profile/index.js';
import { lowDaysAmong } from './lowDays.js';

// The share of her days that must have a meal before its absence looks like a slip.
// People really do go without breakfast, and dinner is the meal that they most often forget.
const REGULAR_FROM = { breakfast: 0.8, lunch: 0.5, dinner: 0.25 };
// A fast over all of these hours shows that she went without the meal.
const MEAL_HOURS = Object.entries({
  breakfast: ['04:00', '11:00'],
  lunch: ['11:00', '15:00'],
  dinner: ['17:00', '23:59'],
});
// Habits change, so each block of logged days is judged with the block on either side of it.
const BLOCK_DAYS = 14;
const MIN_ALIKE_DAYS = 3;
// With more of a day's energy logged as calories alone, its protein is unknown.
const MAX_SHARE_WITHOUT_MACROS = 0.2;

/** `'date type'` for each meal that a recorded fast shows she went without. */
function fastedMeals(fasts) {
  const meals = new Set();
  for (const { start, end } of fasts.filter((fast) => fast.end)) {
    const [from, to] = [start, end].map((stamp) => `${dateOfStamp(stamp)} ${clockOfStamp(stamp)}`);
    for (const date of [start, end].map(dateOfStamp))
      for (const [type, [first, last]] of MEAL_HOURS)
        if (from <= `${date} ${first}` && to >= `${date} ${last}`) meals.add(`${date} ${type}`);
  }
  return meals;
}

function totalsOfDay([date, meals]) {
  const day = {
    date,
    kcal: 0,
    kcalWithoutMacros: 0,
    proteinG: 0,
    mealCount: meals.length,
    kcalByType: {},
  };
  for (const { type, items } of meals)
    for (const item of items) {
      const { kcal, proteinG } = item;
      day.kcal += kcal;
      if (!hasMacros(item)) day.kcalWithoutMacros += kcal;
      day.proteinG += proteinG;
      day.kcalByType[type] = (day.kcalByType[type] ?? 0) + kcal;
    }
  return day;
}

function habitsOf(days, fasted) {
  const regular = Object.entries(REGULAR_FROM).flatMap(([type, share]) => {
    const sizes = days.flatMap(({ kcalByType }) => kcalByType[type] ?? []);
    return sizes.length >= share * days.length ? { type, kcal: median(sizes) } : [];
  });
  const kcalLacking = ({ date, kcalByType }) =>
    sum(regular, ({ type, kcal }) =>
      type in kcalByType || fasted.has(`${date} ${type}`) ? 0 : kcal,
    );
  const byLack = group(days, kcalLacking);
  const usualWhenLacking = (kcal) =>
    byLack.get(kcal)?.length >= MIN_ALIKE_DAYS
      ? median(byLack.get(kcal), (day) => day.kcal)
      : undefined;
  const usualKcal = usualWhenLacking(0) ?? median(days, (day) => day.kcal);
  const isAccountedFor = ({ date, kcalByType }) =>
    MEAL_HOURS.every(([type]) => type in kcalByType || fasted.has(`${date} ${type}`));
  return { usualKcal, kcalLacking, usualWhenLacking, isAccountedFor };
}

function missingByHabit(day, { usualKcal, kcalLacking, usualWhenLacking }) {
  const [lacking, shortfall] = [kcalLacking(day), usualKcal - day.kcal];
  if (day.mealCount === 1 && day.kcal < usualKcal / 3) return shortfall;

  const isLightToTheEnd =
    day.mealCount > 1 && 'dinner' in day.kcalByType && day.kcal < 0.6 * (usualKcal - lacking);
  if (lacking === 0 || isLightToTheEnd) return 0;

  // Brunch and dinner can be a whole day. Where hers usually are, only a very short one is a slip.
  const isAHabit = usualWhenLacking(lacking) > usualKcal - lacking / 2;
  return shortfall > lacking * (isAHabit ? 1.25 : 0.25) ? (lacking + shortfall) / 2 : 0;
}

/** The kcal that she most likely ate on `day` and did not log. */
function missingKcalOf(day, habits) {
  if (habits.isAccountedFor(day)) return 0;
  // A small lunch alone is no whole day, even if it is all that she ever logs.
  const stopsEarly = day.mealCount === 1 && !('dinner' in day.kcalByType);
  return missingByHabit(day, habits) || (stopsEarly ? Math.max(0, KCAL_FLOOR - day.kcal) : 0);
}

/**
 * Each day with a meal, oldest first, as `{ date, kcal, proteinG, lowDay, dinnerOnly, missingKcal }`.
 * `missingKcal` is 0 on a full day, however light, and above 0 on one that is plainly half logged.
 * `proteinG` is null where it is unknown.
 */
export function loggedDays({ meals, fasts }, planOn) {
  const days = [...group(meals, ({ date }) => date)].map(totalsOfDay);
  const lowDays = lowDaysAmong(days, planOn);
  const ordinary = days.filter((day) => !lowDays.has(day));
  const fasted = fastedMeals(fasts);

  const missing = new Map();
  for (let end = ordinary.length; end > 0; end -= BLOCK_DAYS) {
    const start = Math.max(0, end - BLOCK_DAYS);
    const nearFrom = Math.max(0, Math.min(start - BLOCK_DAYS, ordinary.length - 3 * BLOCK_DAYS));
    const habits = habitsOf(ordinary.slice(nearFrom, nearFrom + 3 * BLOCK_DAYS), fasted);
    for (const day of ordinary.slice(start, end)) missing.set(day, missingKcalOf(day, habits));
  }

  return days.map((day) => ({
    date: day.date,
    kcal: day.kcal,
    proteinG: day.kcalWithoutMacros > MAX_SHARE_WITHOUT_MACROS * day.kcal ? null : day.proteinG,
    lowDay: lowDays.has(day),
    dinnerOnly: day.mealCount === 1 && 'dinner' in day.kcalByType,
    missingKcal: missing.get(day) ?? 0,
  }));
}

export const isFullDay = ({ missingKcal }) => missingKcal === 0;
