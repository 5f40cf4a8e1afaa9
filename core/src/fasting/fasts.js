import { DAY, HOUR, instantOf, MINUTE, minuteOf } from '../dates/index.js';

/** The time from one instant to another, in the whole minutes that she sees on the clock. */
export const lengthBetween = (start, end) => (minuteOf(end) - minuteOf(start)) * MINUTE;

/** The real hours that an ended fast lasted. */
export const hoursOf = ({ start, end }) => lengthBetween(instantOf(start), instantOf(end)) / HOUR;

export const isFalseStart = (fast) => hoursOf(fast) < 1;

export function stateOf(fast) {
  if (fast.end === null) return 'fasting';
  return hoursOf(fast) >= fast.targetHours ? 'completed' : 'broken_early';
}

/** A fast's `{ start, end }` as instants. An open one never ends. */
export const timesOf = ({ start, end }) => ({
  start: instantOf(start),
  end: end === null ? Infinity : instantOf(end),
});

/** Whether two such times share a whole minute. One may start in the minute that the other ends. */
export const timesOverlap = (a, b) =>
  lengthBetween(a.start, b.end) > 0 && lengthBetween(b.start, a.end) > 0;

/** The instant from which an open fast was more likely forgotten than kept. */
export const forgottenAt = ({ start }) => instantOf(start) + DAY;
