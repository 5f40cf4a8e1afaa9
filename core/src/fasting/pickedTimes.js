import { atClock, clockOf, dateOf, DAY, instantOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';

// Anything longer is a slip of the date, and would swamp her averages.
const LONGEST_PICKED_DAYS = 3;

const mapTimes = (times, change) =>
  Object.fromEntries(Object.entries(times).map(([name, time]) => [name, change(time, name)]));

/** Instants such as `{ start, end }` as pickers hold them: each a `{ date, clock }` in this zone. */
export const timesToPick = (times) =>
  mapTimes(times, (instant) => ({ date: dateOf(instant), clock: clockOf(instant) }));

/**
 * The instants `held`, with what she `picked` laid over them. A time that she left alone keeps its
 * seconds, and its side of a clock change.
 */
export const pickedTimes = (held, picked) => ({
  ...held,
  ...mapTimes(picked, ({ date, clock }, name) =>
    date === dateOf(held[name]) && clock === clockOf(held[name])
      ? held[name]
      : atClock(date, clock),
  ),
});

/** Throws `fastTooLong` (details: the most `days`) for picked times too far apart to be meant. */
export function refuseOverlongFast({ start, end = Infinity }, now) {
  if (Math.min(end, now) - start > LONGEST_PICKED_DAYS * DAY)
    throw new Problem('fastTooLong', { days: LONGEST_PICKED_DAYS });
}

const mealTimesBetween = (meals, from, to) =>
  meals
    .map(({ eatenAt }) => instantOf(eatenAt))
    .filter((at) => from <= at && at <= to)
    .sort((a, b) => a - b);

/** The instant of her last meal, if it is under a day old and no fast has followed it; else null. */
export function lastMealToFastFrom({ now, meals, fasts }) {
  const ends = fasts.map(({ end }) => (end === null ? Infinity : instantOf(end)));
  return mealTimesBetween(meals, Math.max(now - DAY, ...ends), now).at(-1) ?? null;
}

/** Where a forgotten fast most likely ended: at the first meal logged in it, else at its target. */
export const likelyEndOf = ({ start, targetAt }, { now, meals }) =>
  mealTimesBetween(meals, start + 1, now)[0] ?? Math.min(targetAt, now);
