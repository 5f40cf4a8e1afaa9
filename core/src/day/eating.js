/** How a real fast differs from the planned window. `describeDay` explains the fields. */
import { clockOf, dateOf, HOUR, instantOf } from '../dates/index.js';
import { fastEndedOn, goalOf, isFalseStart, lengthBetween, windowOn } from '../fasting/index.js';

// A shorter delay leaves her most of her window, and is not worth a question.
const MIN_DELAY_TO_OFFER = HOUR;
// A fast begun nearer to the opening than this follows no dinner, and would put the window in the night.
const NIGHTS_SLEEP = 6 * HOUR;
const WAITING_STATES = ['fasting', 'window_closed'];

/** From the start of her latest fast to when it lets her eat: its goal, or its end if sooner. */
function waitOf({ openFast, targetHours }, endedFast) {
  const fast = openFast ?? endedFast;
  if (!fast) return null;
  const { targetAt } = goalOf(fast, targetHours ?? fast.targetHours);
  const end = openFast ? targetAt : Math.min(targetAt, instantOf(fast.end));
  return { start: instantOf(fast.start), end };
}

/** How far a wait reaches into a window that opens during it. */
const delayOf = (window, { start, end }) =>
  window && start < window.opensAt ? lengthBetween(window.opensAt, end) : 0;

function lateWindowOf(day, fasting, wait) {
  const isStillUseful = fasting.openFast ? !fasting.isForgotten : fasting.state !== 'window_closed';
  const isLate = delayOf(day.window, wait) >= MIN_DELAY_TO_OFFER && dateOf(wait.end) === day.date;
  const followsDinner = day.window?.opensAt - wait.start > NIGHTS_SLEEP;
  return isLate && followsDinner && isStillUseful
    ? windowOn(day.date, { type: day.plan, eatWindowStart: clockOf(wait.end) })
    : null;
}

export function eatingOf(schedule, { day, fasting }, fasts) {
  const ended = fasting.openFast ? null : fastEndedOn(fasts, day.date);
  const endedFast = ended && !isFalseStart(ended) ? ended : null;
  const wait = waitOf(fasting, endedFast);
  const hasEndedWait = endedFast !== null && instantOf(endedFast.end) >= fasting.startedAt;
  const isDelayedOn = (instant) => delayOf(schedule.on(dateOf(instant)).window, wait) > 0;
  return {
    eatsAt: WAITING_STATES.includes(fasting.state) && !hasEndedWait ? fasting.endsAt : null,
    endedFast,
    runsLate: fasting.state === 'fasting' && [wait.start, wait.end].some(isDelayedOn),
    lateWindow: wait && lateWindowOf(day, fasting, wait),
  };
}
