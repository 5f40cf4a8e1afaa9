/** Times to offer her when she did not tap Start or End. Nothing here is stored until she agrees. */
import { greatest, pairs } from 'd3-array';
import { addDays, atClock, datesBetween, DAY, HOUR, instantOf } from '../dates/index.js';
import { totalsOf } from '../meals/index.js';
import { DEFAULT_PLAN } from '../profile/index.js';
import { lengthBetween, timesOf, timesOverlap } from './fasts.js';
import { goalOf } from './goal.js';
import { countedFastsOf } from './mergeFasts.js';
import { livedSchedule, scheduleOf } from './schedule.js';
import { statusAt } from './status.js';
import { FAST_HOURS, windowOn, windowsAround } from './windows.js';

const SHORTEST_PLANNED_FAST = FAST_HOURS['14:10'] * HOUR;
/** How many days before the one asked for `freeTimesForFast` looks at. */
export const FREE_TIMES_DAYS = 14;

// Black coffee, or tea with a dash of milk, is under this and breaks no fast.
const MIN_EATING_KCAL = 30;

/** The instants at which she ate, in order. */
export const mealTimes = (meals) =>
  meals
    .filter(({ items }) => totalsOf(items).kcal >= MIN_EATING_KCAL)
    .map(({ eatenAt }) => instantOf(eatenAt))
    .sort((a, b) => a - b);

/** The instants of the meals that she logged between the minutes of `start` and `end`, in order. */
export const mealsDuring = (meals, { start, end }) =>
  mealTimes(meals).filter((at) => timesOverlap({ start: at, end: at }, { start, end }));

/** A day or more without a meal is likelier a day that she did not log. */
const couldBeFast = (times, fasts) =>
  lengthBetween(times.start, times.end) < DAY &&
  !countedFastsOf(fasts).some((fast) => timesOverlap(timesOf(fast), times));

/**
 * When a fast that she starts now may really have begun, from the input of `describeDay` with
 * yesterday's meals too.
 * - `lastMealAt` and `closedAt`: each an instant or null. The window's close counts from an hour
 *   after it, unless she has eaten since.
 * - `isStartMissed`: it is worth asking her. It is not once she has eaten nearer to the next window
 *   than to the last, since that was an early breakfast and not a late dinner.
 */
export function earlierStarts(input) {
  const { now, meals, fasts } = input;
  const schedule = scheduleOf(input);
  const { state, startedAt, window } = statusAt(schedule, null, now).fasting;
  const isLongClosed = state === 'window_closed' && window !== null && now - startedAt >= HOUR;
  const ateAt = mealTimes(meals).findLast((at) => at <= now);
  const hasEatenSince = (instant) => lengthBetween(instant, ateAt) >= 0;
  const ifFree = (start) => (start && couldBeFast({ start, end: now }, fasts) ? start : null);

  const lastMealAt = ifFree(ateAt);
  const closedAt = ifFree(
    isLongClosed && !hasEatenSince(startedAt) && windowsAround(schedule, now).closed?.closesAt,
  );
  const isStartMissed =
    isLongClosed &&
    (lastMealAt ?? closedAt) !== null &&
    !hasEatenSince((startedAt + window.opensAt) / 2);
  return { lastMealAt, closedAt, isStartMissed };
}

/** The latest `{ start, end }` between two meals that is as long as a fast, and not yet one. Or null. */
export function fastBetweenMeals({ now, meals, fasts }) {
  const eaten = mealTimes(meals).filter((at) => at <= now);
  const isFast = (gap) =>
    lengthBetween(gap.start, gap.end) >= SHORTEST_PLANNED_FAST && couldBeFast(gap, fasts);
  return pairs(eaten, (start, end) => ({ start, end })).findLast(isFast) ?? null;
}

/**
 * Where a forgotten fast most likely ended: at the first meal logged in its first day, else at its
 * target, and no later than her next fast began.
 */
export function likelyEndOf(fast, { now, meals, fasts }) {
  const start = instantOf(fast.start);
  const [mealAt] = mealsDuring(meals, { start, end: start + DAY });
  const laterStarts = fasts.map((other) => instantOf(other.start)).filter((at) => at > start);
  return Math.min(mealAt ?? goalOf(fast).targetAt, now, ...laterStarts);
}

const sharedBy = (a, b) => ({ start: Math.max(a.start, b.start), end: Math.min(a.end, b.end) });
const lengthOf = ({ start, end }) => lengthBetween(start, end);

/** The stretches from `start` to `end` in which she has no fast. */
function gapsBetween(fasts, { start, end }) {
  const taken = [{ end: start }, ...fasts.map(timesOf), { start: end }];
  return pairs(taken, (before, after) =>
    sharedBy({ start: before.end, end: after.start }, { start, end }),
  ).filter((gap) => lengthOf(gap) > 0);
}

function plannedFastOn({ date, plan, window }) {
  const start = (window ?? windowOn(date, DEFAULT_PLAN)).closesAt;
  return { start, end: start + (FAST_HOURS[plan] ?? FAST_HOURS[DEFAULT_PLAN.type]) * HOUR };
}

/**
 * A `{ start, end }` that `addPastFast` accepts: what is free of the fast planned for `date`, or
 * for the latest day before it that has none. If they all have one, the last stretch between fasts.
 */
export function freeTimesForFast(input, date) {
  const fasts = countedFastsOf(input.fasts);
  const dates = datesBetween(addDays(date, -FREE_TIMES_DAYS), date);
  const gaps = gapsBetween(fasts, {
    start: atClock(dates[0]),
    end: Math.min(input.now, atClock(addDays(date, 2))),
  });
  const schedule = livedSchedule(input);
  for (const day of dates.reverse()) {
    if (fasts.some((fast) => fast.date === day)) continue;
    const planned = plannedFastOn(schedule.on(day));
    const free = greatest(
      gaps.map((gap) => sharedBy(gap, planned)),
      lengthOf,
    );
    if (free && lengthOf(free) >= lengthOf(planned) / 2) return free;
  }
  return gaps.at(-1) ?? plannedFastOn(schedule.on(date));
}
