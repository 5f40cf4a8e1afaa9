import { addDays, atClock, dateOf } from '../dates/index.js';
import { runningFast } from './goal.js';
import { scheduleOf } from './schedule.js';
import { statusAt } from './status.js';

const WHOLE_DAYS_AHEAD = 8;
const FACE_FIELDS = ['state', 'startedAt', 'endsAt', 'plan'];

function timelineOf(input) {
  const schedule = scheduleOf(input);
  const running = runningFast(schedule, input.fasts);
  const horizon = atClock(addDays(dateOf(input.now), WHOLE_DAYS_AHEAD + 1));
  const timeline = [];
  for (let at = input.now; at < horizon;) {
    const { day, fasting, changesAt } = statusAt(schedule, running, at);
    const { state, startedAt, endsAt } = fasting;
    const entry = { at, state, startedAt, endsAt, plan: day.plan };
    if (FACE_FIELDS.some((field) => entry[field] !== timeline.at(-1)?.[field]))
      timeline.push(entry);
    at = changesAt;
  }
  return timeline;
}

/**
 * What the widgets read, from the input of `describeDay`:
 * `{ state, startedAt, endsAt, plan, upcoming }`. `upcoming` holds every change of the next 8 days,
 * each with those four fields and `at`, the instant it takes over. It is plain JSON, and never says
 * why a plan is what it is. Read it with `stateAt`.
 */
export function fastingSnapshot(input) {
  const [{ at: _, ...current }, ...upcoming] = timelineOf(input);
  return { ...current, upcoming };
}
