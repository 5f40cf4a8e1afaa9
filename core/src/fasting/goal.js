import { dateOf, datesBetween, HOUR, instantOf } from '../dates/index.js';
import { openFastOf } from './mergeFasts.js';
import { FAST_HOURS } from './windows.js';

const EASED_HOURS = FAST_HOURS['14:10'];

/** `{ targetHours, targetAt }` for a fast, by default with the hours that it has stored. */
export const goalOf = (fast, targetHours = fast.targetHours) => ({
  targetHours,
  targetAt: instantOf(fast.start) + targetHours * HOUR,
});

/**
 * The same, but 14 hours for a fast that starts on an eased day or would run into one. That holds
 * from its start and through a change of plan, so the end that she has seen stays the end.
 */
export function easedGoalOf(schedule, fast) {
  const stored = goalOf(fast);
  const dates = datesBetween(dateOf(instantOf(fast.start)), dateOf(stored.targetAt - 1));
  const isEased = dates.some(schedule.easingOn);
  return isEased ? goalOf(fast, Math.min(fast.targetHours, EASED_HOURS)) : stored;
}

/** The open `fast` with its `easedGoalOf`, or null. */
export function runningFast(schedule, fasts) {
  const fast = openFastOf(fasts);
  return fast && { fast, ...easedGoalOf(schedule, fast) };
}
