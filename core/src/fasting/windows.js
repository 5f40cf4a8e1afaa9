import { addDays, atClock, dateOf, datesBetween, MINUTE } from '../dates/index.js';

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

/** The windows that open from one date to another. One that runs into the next is joined to it. */
export function windowsBetween(schedule, from, to) {
  const windows = [];
  for (const { date, window } of datesBetween(from, addDays(to, 1)).map(schedule.on)) {
    if (window?.opensAt <= windows.at(-1)?.closesAt)
      windows.push({ ...windows.pop(), closesAt: window.closesAt });
    else if (window && date <= to) windows.push(window);
  }
  return windows;
}

/** The window that last `closed` before an instant, and the one open or `ahead`. Each may be null. */
export function windowsAround(schedule, instant) {
  const windows = schedule.windowsNear(dateOf(instant));
  return {
    closed: windows.findLast(({ closesAt }) => closesAt <= instant) ?? null,
    ahead: windows.find(({ closesAt }) => closesAt > instant) ?? null,
  };
}

/** The instant from which a window is closing soon. */
export const closingSoonAt = ({ closesAt }) => closesAt - 30 * MINUTE;
