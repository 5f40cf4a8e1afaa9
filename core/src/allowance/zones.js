import { DAY, HOUR, MINUTE } from '../dates/index.js';

const EASTERNMOST_OFFSET = 14 * HOUR;
// Every zone's offset is a whole number of these.
const QUARTER_HOUR = 15 * MINUTE;

// Swedish writes dates as YYYY-MM-DD.
const calendarOf = (timeZone) => new Intl.DateTimeFormat('sv-SE', { timeZone });

export function isZone(zone) {
  try {
    return Boolean(calendarOf(zone));
  } catch {
    return false;
  }
}

export const dateIn = (zone, instant) => calendarOf(zone).format(instant);

/** The first instant after `date`. It is searched for, since a clock change can skip midnight. */
export function endOfDateIn(zone, date) {
  const calendar = calendarOf(zone);
  let instant = Date.parse(date) + DAY - EASTERNMOST_OFFSET;
  while (calendar.format(instant) <= date) instant += QUARTER_HOUR;
  return instant;
}
