import isEqual from 'fast-deep-equal';
import { addDays, atClock, dateOf } from '../dates/index.js';
import { runningFast } from './goal.js';
import { scheduleOf } from './schedule.js';
import { statusAt } from './status.js';

const WHOLE_DAYS_AHEAD = 8;

/** What a widget may know of `describeDay`'s answer. */
export function widgetStateOf({
  plan,
  fasting: { state, startedAt, endsAt, window, isForgotten },
}) {
  // A fast past its goal can outlast the snapshot, so it holds nothing that a later day would change.
  const isPastGoal = state === 'goal_reached';
  return {
    state,
    startedAt,
    endsAt,
    plan: isPastGoal && isForgotten ? null : plan,
    window: isPastGoal ? null : window,
    isForgotten: isPastGoal && isForgotten,
  };
}

function timelineOf(input) {
  const schedule = scheduleOf(input);
  const running = runningFast(schedule, input.fasts);
  const horizon = atClock(addDays(dateOf(input.now), WHOLE_DAYS_AHEAD + 1));
  const timeline = [];
  for (let at = input.now, last; at < horizon;) {
    const { day, fasting, changesAt } = statusAt(schedule, running, at);
    const entry = widgetStateOf({ plan: day.plan, fasting });
    if (!isEqual(entry, last)) timeline.push({ at, ...entry });
    [at, last] = [changesAt, entry];
  }
  return timeline;
}

/**
 * What the widgets read, from the input of `describeDay`: the fields of `widgetStateOf`, and
 * `upcoming`, which holds every change of the next 8 days with the instant `at` which it takes over.
 * It is plain JSON, and never says why a plan is what it is. Read it with `stateAt`.
 */
export function fastingSnapshot(input) {
  const [{ at: _, ...current }, ...upcoming] = timelineOf(input);
  return { ...current, upcoming };
}
