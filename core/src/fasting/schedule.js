import { periodSpans, phaseOn } from '../cycle/index.js';
import { addDays, dateOf, datesBetween, weekdayOf } from '../dates/index.js';
import { currentSettings, isGentle, weighInsOf, weightOn } from '../profile/index.js';
import { FAST_HOURS, windowOn } from './windows.js';

const GENTLE_DAY = {
  plan: null,
  eased: false,
  easedBy: null,
  lowDay: false,
  madeNormal: false,
  window: null,
};

function planInForce({ profile, plan, exceptions, spans }, date) {
  const usuallyLow = plan.type === '5:2' && plan.lowDays.includes(weekdayOf(date));
  const canEase = plan.cycleAdjust && (plan.type === '16:8' || usuallyLow);
  const easedBy = canEase ? phaseOn({ spans, profile }, date) : null;
  const eased = easedBy !== null;
  const type = eased && plan.type === '16:8' ? '14:10' : plan.type;
  const madeNormal = usuallyLow && !eased && Boolean(exceptions[date]?.normalDay);
  return {
    plan: type,
    eased,
    easedBy,
    lowDay: usuallyLow && !eased && !madeNormal,
    madeNormal,
    window: type in FAST_HOURS ? windowOn(date, { ...plan, type }) : null,
  };
}

/**
 * Her settings, weights and periods read once, for the rest of core to ask about any date:
 * `{ profile, plan, spans, on(date) }`, where `on` gives a day as `comingDays` does.
 */
export function scheduleOf({ changes, weights, periods }, settings = currentSettings(changes)) {
  const { profile, plan } = settings;
  const spans = periodSpans(periods);
  const weighIns = weighInsOf({ changes, weights });
  const days = new Map();

  function describe(date) {
    const kg = weightOn({ weighIns, profile }, date);
    const gentle = isGentle(profile, kg);
    return {
      date,
      kg,
      gentle,
      ...(gentle ? GENTLE_DAY : planInForce({ ...settings, spans }, date)),
    };
  }

  function on(date) {
    if (!days.has(date)) days.set(date, describe(date));
    return days.get(date);
  }

  return { profile, plan, spans, on };
}

/**
 * `count` days from today, if she logs nothing more, each as
 * `{ date, kg, gentle, plan, eased, easedBy, lowDay, madeNormal, window }`. The input and the fields
 * are those of `describeDay`; `window` is the one that opens on that date, or null.
 */
export function comingDays(input, count) {
  const today = dateOf(input.now);
  return datesBetween(today, addDays(today, count - 1)).map(scheduleOf(input).on);
}
