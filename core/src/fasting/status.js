import { addDays, atClock, dateOf, instantOf } from '../dates/index.js';
import { forgottenAt } from './fasts.js';
import { goalAt } from './goal.js';
import { closingSoonAt, FAST_HOURS, windowsAround } from './windows.js';

function statusOfFast(schedule, running, instant) {
  const { targetAt } = goalAt(running, instant);
  const eatsFrom = Math.max(instant, targetAt);
  const window = schedule.on(dateOf(eatsFrom)).window && windowsAround(schedule, eatsFrom).ahead;
  return instant < targetAt
    ? { state: 'fasting', startedAt: instantOf(running.fast.start), endsAt: targetAt, window }
    : { state: 'goal_reached', startedAt: targetAt, endsAt: null, window };
}

function statusOfWindows({ closed, ahead: window }, wholeDay, instant) {
  if (window && instant >= window.opensAt) {
    const state = instant < closingSoonAt(window) ? 'eating' : 'closing_soon';
    return { state, startedAt: window.opensAt, endsAt: window.closesAt, window };
  }
  // A day off or in gentle mode has no window, so beside one the wait starts or ends at midnight.
  return {
    state: 'window_closed',
    startedAt: closed?.closesAt ?? wholeDay.startedAt,
    endsAt: window?.opensAt ?? wholeDay.endsAt,
    window,
  };
}

function statusOf(schedule, running, { day, wholeDay, instant }) {
  if (day.gentle) return { state: 'off', startedAt: null, endsAt: null, window: null };
  if (running) return statusOfFast(schedule, running, instant);
  if (day.window) return statusOfWindows(windowsAround(schedule, instant), wholeDay, instant);
  return { state: day.lowDay ? 'low_day' : 'normal_day', ...wholeDay, window: null };
}

/**
 * `{ day, fasting, changesAt }` at any instant, from `scheduleOf` and `runningFast`.
 * The ring and the widgets' timeline are both made of this; `describeDay` explains the fields.
 */
export function statusAt(schedule, running, instant) {
  const day = schedule.on(dateOf(instant));
  const wholeDay = { startedAt: atClock(day.date), endsAt: atClock(addDays(day.date, 1)) };
  const status = statusOf(schedule, running, { day, wholeDay, instant });
  const turningPoints = [
    wholeDay.endsAt,
    status.state === 'eating' ? closingSoonAt(status.window) : status.endsAt,
    status.window?.closesAt,
    running && forgottenAt(running.fast),
  ];
  return {
    day,
    fasting: {
      ...status,
      openFast: running?.fast ?? null,
      targetHours: running && goalAt(running, instant).targetHours,
      canStart: !running && day.plan in FAST_HOURS,
      isForgotten: running !== null && instant >= forgottenAt(running.fast),
    },
    changesAt: Math.min(...turningPoints.filter((at) => at && at > instant)),
  };
}
