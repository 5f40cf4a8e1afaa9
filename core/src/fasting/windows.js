import { addDays, atClock, MINUTE } from '../dates/index.js';

/** The hours that each timed plan fasts for. 5:2 has none. */
export const FAST_HOURS = { '14:10': 14, '16:8': 16 };

/** The clock time ('HH:mm') at which a timed plan's window closes. */
export function closingClock({ type, eatWindowStart }) {
  const [hour, minute] = eatWindowStart.split(':');
  const closingHour = (Number(hour) + 24 - FAST_HOURS[type]) % 24;
  return `${String(closingHour).padStart(2, '0')}:${minute}`;
}

/** The `{ opensAt, closesAt }` of the window that opens on `date`, both by the wall clock. */
export function windowOn(date, { type, eatWindowStart }) {
  const closing = closingClock({ type, eatWindowStart });
  return {
    opensAt: atClock(date, eatWindowStart),
    closesAt: atClock(closing < eatWindowStart ? addDays(date, 1) : date, closing),
  };
}

/** The instant from which a window is closing soon. */
export const closingSoonAt = ({ closesAt }) => closesAt - 30 * MINUTE;
