import { cycleOn, periodSpans, phaseOn } from '../cycle/index.js';
import { addDays, dateOf, datesBetween, weekdayOf } from '../dates/index.js';
import { memoize } from '../memoize/index.js';
import { currentSettings, isGentle, settingsOn, weighInsOf, weightOn } from '../profile/index.js';
import { FAST_HOURS, windowOn, windowsBetween } from './windows.js';

const WEEKEND = [6, 0];

const NO_PLAN = {
  plan: null,
  eased: false,
  easedBy: null,
  lowDay: false,
  madeNormal: false,
  dayOff: false,
  windowMoved: false,
  window: null,
};

function easingOf({ profile, plan, spans }, exception, date) {
  const phase = plan.cycleAdjust ? phaseOn({ spans, profile }, date) : null;
  return phase ?? (exception.eased ? 'choice' : null);
}

function timedDay(settings, exception, date) {
  const { plan } = settings;
  if (exception.dayOff) return { ...timedDay(settings, {}, date), dayOff: true, window: null };
  const easedBy = plan.type === '16:8' ? easingOf(settings, exception, date) : null;
  const type = easedBy ? '14:10' : plan.type;
  const usualStart =
    (WEEKEND.includes(weekdayOf(date)) && plan.weekendWindowStart) || plan.eatWindowStart;
  const eatWindowStart = exception.eatWindowStart ?? usualStart;
  return {
    plan: type,
    easedBy,
    windowMoved: eatWindowStart !== usualStart,
    window: windowOn(date, { type, eatWindowStart }),
  };
}

function weeklyDay(settings, exception, date) {
  const { plan } = settings;
  if (!plan.lowDays.includes(weekdayOf(date))) return { plan: plan.type };
  const easedBy = easingOf(settings, exception, date);
  // She may have taken the day off before she changed to this plan.
  const madeNormal = !easedBy && Boolean(exception.normalDay || exception.dayOff);
  return { plan: plan.type, easedBy, madeNormal, lowDay: !easedBy && !madeNormal };
}

function planInForce(settings, date) {
  const describe = settings.plan.type in FAST_HOURS ? timedDay : weeklyDay;
  const day = describe(settings, settings.exceptions[date] ?? {}, date);
  return { ...NO_PLAN, ...day, eased: Boolean(day.easedBy) };
}

/**
 * Her settings, weights and periods read once, for the rest of core to ask about any date:
 * `{ profile, plan, exceptions, spans }`, with `on(date)`, which gives a day as `comingDays` does,
 * `windowsNear(date)`, the windows from the day before it to the day after, and `easingOn(date)`,
 * the day's `easedBy` even on a plan that has nothing to ease.
 */
export function scheduleOf({ changes, weights, periods }, settings = currentSettings(changes)) {
  const { profile } = settings;
  const spans = periodSpans(periods);
  const weighIns = weighInsOf({ changes, weights });

  function describe(date) {
    const kg = weightOn({ weighIns, profile }, date);
    const gentle = isGentle(profile, kg);
    return {
      date,
      kg,
      gentle,
      ...(gentle ? NO_PLAN : planInForce({ ...settings, spans }, date)),
    };
  }

  const on = memoize(describe);
  const windowsNear = memoize((date) =>
    windowsBetween({ on }, addDays(date, -1), addDays(date, 1)),
  );
  const easingOn = (date) =>
    easingOf({ ...settings, spans }, settings.exceptions[date] ?? {}, date);
  return { ...settings, spans, on, windowsNear, easingOn };
}

export const isBeforeJoining = (changes, date) => changes.every((change) => date < change.date);

/** `scheduleOf` under the settings that she had on `date`. */
export function scheduleAsOf(input, date) {
  const settings = settingsOn(input.changes, date);
  // A plan that she chose later never makes a low day of one that she ate as normal.
  const exceptions = isBeforeJoining(input.changes, date)
    ? { [date]: { normalDay: true } }
    : settings.exceptions;
  return scheduleOf(input, { ...settings, exceptions });
}

/** A schedule's `{ on, easingOn }` in which each day before today has the settings that it had. */
export function livedSchedule(input) {
  const today = dateOf(input.now);
  const asOf = (date) => (date < today ? scheduleAsOf(input, date) : scheduleOf(input));
  return { on: (date) => asOf(date).on(date), easingOn: (date) => asOf(date).easingOn(date) };
}

/** Her periods with the running one ended after her usual length, or today if that has passed. */
function withLikelyEnd(input, today) {
  const schedule = scheduleOf(input);
  const { phase, currentPeriod, likelyEndDate } = cycleOn(schedule, today);
  if (phase !== 'period' || currentPeriod.endDate) return input.periods;
  const { id, date, startDate } = currentPeriod;
  const ended = { id, date, startDate, endDate: likelyEndDate > today ? likelyEndDate : today };
  return schedule.spans.map(({ record }) => (record === currentPeriod ? ended : record));
}

/**
 * `count` days from today as they are likely to be, each as `{ date, kg, gentle, plan, eased,
 * easedBy, lowDay, madeNormal, dayOff, windowMoved, window }`. The input and the fields are those of
 * `describeDay`; `window` is the one that opens on that date, or null.
 */
export function comingDays(input, count) {
  const today = dateOf(input.now);
  const schedule = scheduleOf({ ...input, periods: withLikelyEnd(input, today) });
  return datesBetween(today, addDays(today, count - 1)).map(schedule.on);
}
