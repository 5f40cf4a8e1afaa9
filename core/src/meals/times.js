import { atClock, clockOf, dateOf, stampOf } from '../dates/index.js';
import { Problem } from '../problems/index.js';

const MEALTIMES = {
  breakfast: { from: '04:00', until: '11:00', usually: '08:00' },
  lunch: { from: '11:00', until: '15:00', usually: '13:00' },
  dinner: { from: '17:30', until: '22:00', usually: '19:00' },
};
const USUAL_SNACK_TIME = '16:00';

/** The meal that is likeliest at a time of day, 'HH:mm'. */
export const mealTypeAt = (clock) =>
  Object.keys(MEALTIMES).find(
    (type) => MEALTIMES[type].from <= clock && clock < MEALTIMES[type].until,
  ) ?? 'snack';

/** The time of day, 'HH:mm', at which a meal of this type is usually eaten. */
export const usualClockOf = (type) => MEALTIMES[type]?.usually ?? USUAL_SNACK_TIME;

/** The stamp that a new meal starts with: now, or its usual time if she is catching up on it. */
export function likelyEatenAt({ now, date = dateOf(now), type = mealTypeAt(clockOf(now)) }) {
  const isUnderWay = date === dateOf(now) && ['snack', mealTypeAt(clockOf(now))].includes(type);
  const usually = atClock(date, usualClockOf(type));
  return stampOf(isUnderWay ? now : Math.min(now, usually));
}

/** The stamp of a date and time that she picked. */
export function chosenEatenAt({ now, date, clock }) {
  const instant = atClock(date, clock);
  if (instant > now) throw new Problem('inTheFuture');
  return stampOf(instant);
}
