/**
 * Each command takes the input of `describeDay`, and times as instants. It gives the fields to store,
 * `{ date, start, end, targetHours, state }`, or throws a Problem: `inTheFuture` (details: the
 * `field`), `endsBeforeStart`, `overlapsFast` (details: the other fast's `start` and `end`), or one
 * that the command names. To find an overlap, `fasts` must hold those around the times given.
 */
import { addDays, dateOf, dateOfStamp, instantOf, stampOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { settingsOn } from '../profile/index.js';
import { partsOf } from '../records/index.js';
import { hoursOf, stateOf } from './fasts.js';
import { mergeFasts, openFastOf } from './mergeFasts.js';
import { scheduleOf } from './schedule.js';
import { runningFast } from './status.js';
import { FAST_HOURS } from './windows.js';

function fieldsOf(fast) {
  const { start, end, targetHours } = fast;
  if (end !== null && hoursOf(fast) < 0) throw new Problem('endsBeforeStart');
  return { date: dateOfStamp(start), start, end, targetHours, state: stateOf(fast) };
}

function refuseFuture(now, times) {
  const field = Object.keys(times).find((name) => times[name] > now);
  if (field) throw new Problem('inTheFuture', { field });
}

const startsBeforeEndOf = (a, b) => b.end === null || instantOf(a.start) < instantOf(b.end);

/** The fasts that `fast` must keep clear of: the ended ones, and the one that is running. */
function othersOf(fasts, fast) {
  return mergeFasts(fasts)
    .filter(({ end }, place, { length }) => end !== null || place === length - 1)
    .filter((other) => !partsOf(other).some(({ id }) => id === fast?.id));
}

function placedAmong(others, fast) {
  const fields = fieldsOf(fast);
  const clash = others.find(
    (other) => startsBeforeEndOf(fast, other) && startsBeforeEndOf(other, fast),
  );
  if (clash) throw new Problem('overlapsFast', { start: clash.start, end: clash.end });
  return fields;
}

function plannedHours(schedule, start) {
  const day = schedule.on(dateOf(start));
  const eve = schedule.on(addDays(day.date, -1));
  // A fast that follows a window running past midnight belongs to that window's day.
  // After the last eased one, 16 hours would reach into the next window.
  const followsEve =
    eve.window && dateOf(eve.window.closesAt) === day.date && start < day.window?.opensAt;
  return FAST_HOURS[(followsEve && eve.eased ? eve : day).plan];
}

function todaysHours(schedule, now) {
  const hours = FAST_HOURS[schedule.on(dateOf(now)).plan];
  if (!hours) throw new Problem('noTimedPlan');
  return hours;
}

/**
 * A new fast from now, or from an earlier instant such as her last meal.
 * Also throws `alreadyFasting`, and `noTimedPlan` on 5:2 or in gentle mode.
 */
export function startFast(input, start = input.now) {
  if (openFastOf(input.fasts)) throw new Problem('alreadyFasting');
  const schedule = scheduleOf(input);
  const hoursToday = todaysHours(schedule, input.now);
  refuseFuture(input.now, { start });
  const targetHours = plannedHours(schedule, start) ?? hoursToday;
  return placedAmong(othersOf(input.fasts), { start: stampOf(start), end: null, targetHours });
}

/**
 * The open fast, ended now or when she says she ate. Also throws `notFasting`.
 * A fast that arrived from another phone never stands in the way of ending this one.
 */
export function endFast(input, end = input.now) {
  const running = runningFast(scheduleOf(input), input.fasts);
  if (!running) throw new Problem('notFasting');
  refuseFuture(input.now, { end });
  return fieldsOf({ ...running.fast, end: stampOf(end), targetHours: running.targetHours });
}

// A time that she did not move keeps the offset it was logged in, and so its date.
const restamp = (stamp, instant) =>
  typeof instant === 'number' && instant !== instantOf(stamp) ? stampOf(instant) : stamp;

/** `fast`, running or past, with a new `start` or `end`. A time left out stays as it is. */
export function editFast(input, fast, { start, end }) {
  refuseFuture(input.now, { start, end });
  return placedAmong(othersOf(input.fasts, fast), {
    start: restamp(fast.start, start),
    end: restamp(fast.end, end),
    targetHours: fast.targetHours,
  });
}

/** `fast` running again, which undoes End. Also throws `alreadyFasting`. */
export function resumeFast({ fasts }, fast) {
  const others = othersOf(fasts, fast);
  if (openFastOf(others)) throw new Problem('alreadyFasting');
  return placedAmong(others, { ...fast, end: null });
}

/**
 * A whole fast that she did not time, held to the plan of its day, or else to today's.
 * Also throws `noTimedPlan` when neither counts hours.
 */
export function addPastFast(input, { start, end }) {
  refuseFuture(input.now, { start, end });
  const scheduleThen = scheduleOf(input, settingsOn(input.changes, dateOf(start)));
  const targetHours =
    plannedHours(scheduleThen, start) ?? todaysHours(scheduleOf(input), input.now);
  return placedAmong(othersOf(input.fasts), {
    start: stampOf(start),
    end: stampOf(end),
    targetHours,
  });
}
