/**
 * Each command takes the input of `describeDay`, and times as instants. It gives the fields to store,
 * `{ date, start, end, targetHours, state }`, or throws a Problem. Times that she picked can be
 * `inTheFuture` (details: the `field`), `endsBeforeStart`, `endsAtStart`, `fastTooLong` (`days`),
 * `tooLongAgo` (`years`) or `overlapsFast` (the other's `start` and `end`). To find an overlap,
 * `fasts` must hold those around the times given.
 */
import { addDays, dateOf, dateOfStamp, DAY, instantOf, stampOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { partsOf } from '../records/index.js';
import { lengthBetween, stateOf, timesOf, timesOverlap } from './fasts.js';
import { goalAt, withGoal } from './goal.js';
import { countedFastsOf, openFastOf } from './mergeFasts.js';
import { livedSchedule, scheduleOf } from './schedule.js';
import { FAST_HOURS } from './windows.js';

// Anything longer or older is a slip of the date, and would swamp her averages or her history.
const MAX_PICKED_DAYS = 3;
const MAX_YEARS_AGO = 10;

function checkPickedTimes(now, { start, end = null }) {
  const field = (start > now && 'start') || (end > now && 'end');
  if (field) throw new Problem('inTheFuture', { field });
  if (Math.min(start, end ?? now) < now - MAX_YEARS_AGO * 366 * DAY)
    throw new Problem('tooLongAgo', { years: MAX_YEARS_AGO });
  const length = lengthBetween(start, end ?? now);
  if (length < 0) throw new Problem('endsBeforeStart');
  if (length === 0 && end !== null) throw new Problem('endsAtStart');
  if (length > MAX_PICKED_DAYS * DAY) throw new Problem('fastTooLong', { days: MAX_PICKED_DAYS });
}

function checkNoOverlap(others, times) {
  const clash = others.find((other) => timesOverlap(timesOf(other), times));
  if (clash) throw new Problem('overlapsFast', { start: clash.start, end: clash.end });
}

const fastsOtherThan = (fasts, { id }) =>
  countedFastsOf(fasts).filter((other) => !partsOf(other).some((part) => part.id === id));

const fieldsOf = ({ start, end, targetHours }) => ({
  date: dateOfStamp(start),
  start,
  end,
  targetHours,
  state: stateOf({ start, end, targetHours }),
});

/** The same for an ended fast, with the goal that it had by its end. */
function endedFieldsOf(schedule, fast) {
  const { targetHours } = goalAt(withGoal(schedule, fast), instantOf(fast.end));
  return fieldsOf({ ...fast, targetHours });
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
  checkPickedTimes(input.now, { start });
  checkNoOverlap(countedFastsOf(input.fasts), { start, end: Infinity });
  const targetHours = plannedHours(schedule, start) ?? hoursToday;
  return fieldsOf({ start: stampOf(start), end: null, targetHours });
}

/**
 * The open fast, ended now or at the `pickedEnd` when she says she ate. Also throws `notFasting`.
 * A fast that arrived from another phone never stands in the way of ending this one.
 */
export function endFast(input, pickedEnd) {
  const fast = openFastOf(input.fasts);
  if (!fast) throw new Problem('notFasting');
  const start = instantOf(fast.start);
  if (pickedEnd !== undefined) checkPickedTimes(input.now, { start, end: pickedEnd });
  // The phone that started it may have a clock that runs ahead of this one's.
  const end = pickedEnd ?? Math.max(start, input.now);
  return endedFieldsOf(scheduleOf(input), { ...fast, end: stampOf(end) });
}

// A time that she did not move keeps the offset it was logged in, and so its date.
const restamp = (stamp, instant) =>
  typeof instant === 'number' && instant !== instantOf(stamp) ? stampOf(instant) : stamp;

/**
 * `fast`, running or past, with a new `start` or `end`. A time left out stays as it is. Moved to
 * another date it takes that day's goal, except that a running fast's goal never rises.
 */
export function editFast(input, fast, times) {
  const [start, end] = [restamp(fast.start, times.start), restamp(fast.end, times.end)];
  checkPickedTimes(input.now, { start: instantOf(start), end: end && instantOf(end) });
  checkNoOverlap(fastsOtherThan(input.fasts, fast), timesOf({ start, end }));

  const schedule = livedSchedule(input);
  const hasNewDate = dateOfStamp(start) !== dateOfStamp(fast.start);
  const hours = (hasNewDate && plannedHours(schedule, instantOf(start))) || fast.targetHours;
  return end === null
    ? fieldsOf({ start, end, targetHours: Math.min(hours, fast.targetHours) })
    : endedFieldsOf(schedule, { start, end, targetHours: hours });
}

/** `fast` running again, which undoes End. Also throws `alreadyFasting`. */
export function resumeFast({ fasts }, fast) {
  const others = fastsOtherThan(fasts, fast);
  if (openFastOf(others)) throw new Problem('alreadyFasting');
  const resumed = { ...fast, end: null };
  checkNoOverlap(others, timesOf(resumed));
  return fieldsOf(resumed);
}

/**
 * A whole fast that she did not time, held to the plan of its day, or else to today's.
 * Also throws `noTimedPlan` when neither counts hours.
 */
export function addPastFast(input, { start, end }) {
  checkPickedTimes(input.now, { start, end });
  checkNoOverlap(countedFastsOf(input.fasts), { start, end });
  const schedule = livedSchedule(input);
  const targetHours = plannedHours(schedule, start) ?? todaysHours(schedule, input.now);
  return endedFieldsOf(schedule, { start: stampOf(start), end: stampOf(end), targetHours });
}
