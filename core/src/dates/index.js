/**
 * A date is 'YYYY-MM-DD', a month 'YYYY-MM', and an instant milliseconds since the epoch.
 * A stamp is an ISO time with the offset it was logged in, so it keeps its date after a flight.
 */
import dayjs from 'dayjs';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const digits = (number, count = 2) => String(number).padStart(count, '0');

/** The date of an instant in the zone the program runs in. */
export function dateOf(instant) {
  // Without a JIT, dayjs's `format` takes a fifth of the time that working out a week does.
  const local = new Date(instant);
  return `${digits(local.getFullYear(), 4)}-${digits(local.getMonth() + 1)}-${digits(local.getDate())}`;
}
export const clockOf = (instant) => dayjs(instant).format('HH:mm');
export const stampOf = (instant) => dayjs(instant).format();

/** Counts whole minutes, so that two instants which show the same time compare as equal. */
export const minuteOf = (instant) => Math.floor(instant / MINUTE);

export const instantOf = (stamp) => Date.parse(stamp);
export const dateOfStamp = (stamp) => stamp.slice(0, 10);
export const clockOfStamp = (stamp) => stamp.slice(11, 16);
export const minuteOfStamp = (stamp) => minuteOf(instantOf(stamp));

/** The instant at which the wall clock reads `clock` ('HH:mm') on `date`. */
export const atClock = (date, clock = '00:00') => dayjs(`${date}T${clock}`).valueOf();

/** A stamp for something logged on `date` with no time given: `now`, or midday on another day. */
export const stampOn = (date, now) => stampOf(date === dateOf(now) ? now : atClock(date, '12:00'));

// Longer than filling in any entry takes, so that one opened just before midnight keeps its day.
const LEFT_OPEN_AFTER = 15 * MINUTE;

/** The instant that a new entry is for: when she opened it, unless she left it and has come back. */
export const entryTime = (openedAt, now) =>
  now - openedAt > LEFT_OPEN_AFTER ? now : Math.min(openedAt, now);

// A bare date parses as UTC, where every day has 24 hours, so these count calendar days.
export const addDays = (date, days) =>
  dateOfStamp(new Date(Date.parse(date) + days * DAY).toISOString());
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;
/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();
export const mondayOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));

/** The date that she means: a time still to come today is yesterday's, if that is within `hours`. */
export function likelyDateOf({ date, clock, movedFrom }, now, hours) {
  // From 23:30, 00:10 is 40 minutes on.
  const dayAfter = atClock(addDays(date, 1), clock);
  if (dayAfter <= now && dayAfter - atClock(date, movedFrom) < 2 * HOUR) return dateOf(dayAfter);
  const dayBefore = addDays(date, -1);
  return date === dateOf(now) && now - atClock(dayBefore, clock) < hours * HOUR ? dayBefore : date;
}

/** Every date from `from` to `to`, both included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => addDays(from, offset));

export const yearOf = (date) => Number(date.slice(0, 4));
export const monthOf = (date) => date.slice(0, 7);
export const addMonths = (month, months) =>
  dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');
export const datesOfMonth = (month) =>
  datesBetween(`${month}-01`, addDays(`${addMonths(month, 1)}-01`, -1));
