import { DAY, HOUR, instantOf } from '../dates/index.js';

// The earliest start wins, so that meeting another phone's fast never moves her start later.
const openFastsOf = (fasts) =>
  fasts
    .filter(({ end }) => end === null)
    .sort((a, b) => instantOf(a.start) - instantOf(b.start) || (a.id > b.id ? 1 : -1));

/** The one fast that is open, or null. Every phone picks the same, in whatever order it synced. */
export const openFastOf = (fasts) => openFastsOf(fasts)[0] ?? null;

/** The other open fasts, left by phones that each started one offline. Delete them after a sync. */
export const surplusOpenFasts = (fasts) => openFastsOf(fasts).slice(1);

/** The real hours that an ended fast lasted, unrounded. */
export const hoursOf = ({ start, end }) => (instantOf(end) - instantOf(start)) / HOUR;

/** The instant from which an open fast was more likely forgotten than kept. */
export const forgottenAt = ({ start }) => instantOf(start) + DAY;
