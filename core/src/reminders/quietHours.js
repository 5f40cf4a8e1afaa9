import { clockOf } from '../dates/index.js';

export const QUIET_HOURS = { from: '23:00', to: '06:00' };

export const isQuietClock = (clock) => clock >= QUIET_HOURS.from || clock < QUIET_HOURS.to;

/** Whether she is probably asleep: it is night, and outside her eating windows. */
export const isQuietAt = (instant, windows) =>
  isQuietClock(clockOf(instant)) &&
  !windows.some(({ opensAt, closesAt }) => opensAt <= instant && instant <= closesAt);
