import { DAY, HOUR, instantOf } from '../dates/index.js';

/** The real hours that an ended fast lasted, unrounded. */
export const hoursOf = ({ start, end }) => (instantOf(end) - instantOf(start)) / HOUR;

export function stateOf(fast) {
  if (fast.end === null) return 'fasting';
  return hoursOf(fast) >= fast.targetHours ? 'completed' : 'broken_early';
}

/** The instant from which an open fast was more likely forgotten than kept. */
export const forgottenAt = ({ start }) => instantOf(start) + DAY;
