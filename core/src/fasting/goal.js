import { atClock, dateOf, datesBetween, HOUR, instantOf } from '../dates/index.js';
import { openFastOf } from './mergeFasts.js';
import { FAST_HOURS } from './windows.js';

const EASED_HOURS = FAST_HOURS['14:10'];

/** `{ targetHours, targetAt }` for a fast, by default with the hours that it has stored. */
export const goalOf = (fast, targetHours = fast.targetHours) => ({
  targetHours,
  targetAt: instantOf(fast.start) + targetHours * HOUR,
});

/**
 * A fast with the goal that it will come to have, `{ fast, targetHours, targetAt }`. An eased day
 * lowers that to 14 hours from `easedFrom`, the midnight at which the day begins, so the goal is
 * `reachedAt` that midnight if 14 hours have already passed. A change of plan leaves it alone.
 */
export function withGoal(schedule, fast) {
  const stored = goalOf(fast);
  const dates = datesBetween(dateOf(instantOf(fast.start)), dateOf(stored.targetAt));
  const easedDate = dates.find(schedule.easingOn);
  if (!easedDate) return { fast, ...stored, easedFrom: Infinity, reachedAt: stored.targetAt };
  const eased = goalOf(fast, Math.min(fast.targetHours, EASED_HOURS));
  const easedFrom = atClock(easedDate);
  return { fast, ...eased, easedFrom, reachedAt: Math.max(eased.targetAt, easedFrom) };
}

/** The open fast `withGoal`, or null. */
export function runningFast(schedule, fasts) {
  const fast = openFastOf(fasts);
  return fast && withGoal(schedule, fast);
}

/** The `{ targetHours, targetAt }` that a fast `withGoal` has at an instant. */
export const goalAt = ({ fast, targetHours, easedFrom }, instant) =>
  goalOf(fast, instant < easedFrom ? fast.targetHours : targetHours);
