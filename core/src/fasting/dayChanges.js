/** Changes to one day, each given as the `exception` of a change to her settings. */
import { atClock, clockOf, dateOf, HOUR, MINUTE } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { currentSettings } from '../profile/index.js';

const EATING_LATE_BY = 2 * HOUR;
const HALF_HOUR = 30 * MINUTE;
const AS_PLANNED = { normalDay: false, eased: false, dayOff: false, eatWindowStart: null };

/** Two hours later, or as much more as leaves her an hour from now. It still opens on its date. */
function lateOpening({ date, window }, now) {
  const needed = Math.ceil((now + HOUR - window.closesAt) / HALF_HOUR) * HALF_HOUR;
  const opensAt = window.opensAt + Math.max(EATING_LATE_BY, needed);
  return clockOf(Math.min(opensAt, atClock(date, '23:59')));
}

/**
 * What one tap can do to a day of `comingDays`, each as `{ name, isOn, fields }`, where `fields`
 * switch it over. The names are 'eatingLate', 'goEasier', 'dayOff' and, on 5:2, 'normalDay'.
 */
export function dayChoices(day, now = atClock(day.date)) {
  const { plan, easedBy, lowDay, madeNormal, dayOff, windowMoved, window } = day;
  const isEasedByChoice = easedBy === 'choice';
  if (plan === '5:2') {
    const fields = lowDay ? { normalDay: true } : { normalDay: false, eased: false, dayOff: false };
    const canChange = lowDay || madeNormal || isEasedByChoice;
    return canChange ? [{ name: 'normalDay', isOn: !lowDay, fields }] : [];
  }
  const eatWindowStart = window && !windowMoved ? lateOpening(day, now) : null;
  const canMove = window && eatWindowStart !== clockOf(window.opensAt);
  const canEase = window && (plan === '16:8' || isEasedByChoice);
  return [
    canMove && { name: 'eatingLate', isOn: windowMoved, fields: { eatWindowStart } },
    canEase && { name: 'goEasier', isOn: isEasedByChoice, fields: { eased: !isEasedByChoice } },
    plan && { name: 'dayOff', isOn: dayOff, fields: { dayOff: !dayOff } },
  ].filter(Boolean);
}

/** The `exception` that gives `date` these `fields`, and the fields that `undo` it. Throws `dayHasPassed`. */
export function changeDay({ now, changes }, date, fields) {
  if (date < dateOf(now)) throw new Problem('dayHasPassed');
  const before = { ...AS_PLANNED, ...currentSettings(changes).exceptions[date] };
  const undone = Object.keys(fields).map((name) => [name, before[name]]);
  return { exception: { date, ...fields }, undo: Object.fromEntries(undone) };
}
