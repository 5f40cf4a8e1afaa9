import { addDays, atClock, dateOf, dateOfStamp, HOUR, instantOf } from '../dates/index.js';
import { forgottenAt } from './fasts.js';
import { openFastOf } from './mergeFasts.js';
import { closingSoonAt, FAST_HOURS } from './windows.js';

const afterHours = (fast, hours) => instantOf(fast.start) + hours * HOUR;

function meetsPeriod(spans, fast) {
  const from = dateOfStamp(fast.start);
  const to = dateOf(afterHours(fast, fast.targetHours));
  return spans.some(({ startDate, endDate }) => startDate <= to && from <= endDate);
}

/**
 * The open fast with the target that holds for it, `{ fast, targetHours, targetAt }`, or null.
 * A logged period lowers the target to 14 hours, which is stored only at End. A change of plan
 * leaves it alone.
 */
export function runningFast({ plan, spans }, fasts) {
  const fast = openFastOf(fasts);
  if (!fast) return null;
  const ceiling = plan.cycleAdjust && meetsPeriod(spans, fast) ? FAST_HOURS['14:10'] : Infinity;
  const targetHours = Math.min(fast.targetHours, ceiling);
  return { fast, targetHours, targetAt: afterHours(fast, targetHours) };
}

function windowsAround(schedule, instant) {
  const date = dateOf(instant);
  const windows = [-1, 0, 1].flatMap((days) => schedule.on(addDays(date, days)).window ?? []);
  return {
    closed: windows.findLast(({ closesAt }) => closesAt <= instant) ?? null,
    ahead: windows.find(({ closesAt }) => closesAt > instant) ?? null,
  };
}

function stateOfFast({ fast, targetAt }, instant) {
  return instant < targetAt
    ? { state: 'fasting', startedAt: instantOf(fast.start), endsAt: targetAt }
    : { state: 'goal_reached', startedAt: targetAt, endsAt: null };
}

function stateOfWindows({ closed, ahead }, wholeDay, instant) {
  if (ahead && instant >= ahead.opensAt) {
    const state = instant < closingSoonAt(ahead) ? 'eating' : 'closing_soon';
    return { state, startedAt: ahead.opensAt, endsAt: ahead.closesAt };
  }
  // A neighbouring day in gentle mode has no window, so the wait starts or ends at midnight.
  return {
    state: 'window_closed',
    startedAt: closed?.closesAt ?? wholeDay.startedAt,
    endsAt: ahead?.opensAt ?? wholeDay.endsAt,
  };
}

const boundsOf = (date) => ({ startedAt: atClock(date), endsAt: atClock(addDays(date, 1)) });

function stateOf(schedule, running, day, instant) {
  if (day.gentle) return { state: 'off', startedAt: null, endsAt: null };
  if (running) return stateOfFast(running, instant);
  const wholeDay = boundsOf(day.date);
  if (day.window) return stateOfWindows(windowsAround(schedule, instant), wholeDay, instant);
  return { state: day.lowDay ? 'low_day' : 'normal_day', ...wholeDay };
}

/**
 * `{ day, fasting, changesAt }` at any instant, from `scheduleOf` and `runningFast`.
 * The ring and the widgets' timeline are both made of this; `describeDay` explains the fields.
 */
export function statusAt(schedule, running, instant) {
  const day = schedule.on(dateOf(instant));
  const current = stateOf(schedule, running, day, instant);
  const eatsFrom = Math.max(instant, running?.targetAt ?? instant);
  const window = day.window && windowsAround(schedule, eatsFrom).ahead;
  const turningPoints = [
    atClock(addDays(day.date, 1)),
    current.state === 'eating' ? closingSoonAt(window) : current.endsAt,
    window?.closesAt,
    running && forgottenAt(running.fast),
  ];
  return {
    day,
    fasting: {
      ...current,
      window,
      openFast: running?.fast ?? null,
      targetHours: running?.targetHours ?? null,
      canStart: !running && day.window !== null,
      askWhenSheAte: running !== null && instant >= forgottenAt(running.fast),
    },
    changesAt: Math.min(...turningPoints.filter((at) => at && at > instant)),
  };
}
