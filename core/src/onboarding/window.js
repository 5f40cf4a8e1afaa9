import { closingClock, FAST_HOURS } from '../fasting/index.js';
import { DEFAULT_PLAN } from '../profile/index.js';

/** When she may say that dinner usually ends. The plan's own field takes any other time. */
export const DINNER_ENDS = ['18:00', '19:00', '19:30', '20:00', '20:30', '21:00', '21:30', '22:00'];

// 5:2 has no window, but keeps a start for the day that she changes plan.
const timedType = ({ type }) => (type in FAST_HOURS ? type : DEFAULT_PLAN.type);

/** `plan` with the window that closes at `clock`. */
export function planClosingAt(plan, clock) {
  const [hour, minute] = clock.split(':');
  const openingHour = (Number(hour) + FAST_HOURS[timedType(plan)]) % 24;
  return { ...plan, eatWindowStart: `${String(openingHour).padStart(2, '0')}:${minute}` };
}

/** `edited`, where a change of type moves the window's start, so that dinner stays inside it. */
export const keepingDinner = (plan, edited) =>
  edited.type === plan.type
    ? edited
    : planClosingAt(edited, closingClock({ ...plan, type: timedType(plan) }));
