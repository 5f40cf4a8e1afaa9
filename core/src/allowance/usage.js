/**
 * Usage is the server's tally of her day: `{ date, zone, resetsAt, count, givenBack,
 * freeSuggestionUsed, pending, scans }`. `pending` holds, by key, each request that is not yet
 * answered: `{ requestId, at, charge, scanId }`. A charge is 'use', 'freeSuggestion', 'scanPhoto',
 * or null for one that an earlier day paid for.
 */
import { addDays, HOUR } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { allowanceOf, dailyLimit } from './allowance.js';
import { coveredScans, recentScans, withPhotosAdded } from './scans.js';
import { dateIn, endOfDateIn } from './zones.js';

const MAX_DAILY_REFUNDS = 5;
// The day on which the clocks go forward.
const SHORTEST_DAY_MS = 23 * HOUR;
/** A call is given 17 s, so one still pending after this long died with its server. */
export const ABANDONED_AFTER_MS = 30_000;

/**
 * A new zone applies only once the stored day has ended. No date comes twice and no day is cut
 * short, so changing zone earns no extra uses.
 */
function nextDay(stored, { now, zone }) {
  const today = dateIn(zone, now);
  const date = stored && today <= stored.date ? addDays(stored.date, 1) : today;
  const carried = Object.entries(stored?.pending ?? {});
  return {
    date,
    zone,
    resetsAt: Math.max(endOfDateIn(zone, date), stored ? stored.resetsAt + SHORTEST_DAY_MS : 0),
    count: 0,
    givenBack: 0,
    freeSuggestionUsed: false,
    pending: Object.fromEntries(carried.map(([key, held]) => [key, { ...held, charge: null }])),
  };
}

/** The usage at `now`, with abandoned calls refunded. */
export function usageAt(stored, { now, zone }) {
  const day = stored && now < stored.resetsAt ? stored : nextDay(stored, { now, zone });
  const usage = { pending: {}, ...day, scans: recentScans(stored?.scans ?? [], now) };
  return Object.entries(usage.pending)
    .filter(([, { at }]) => now - at > ABANDONED_AFTER_MS)
    .reduce((rest, [key, { at }]) => withoutUse(rest, { key, at }), usage);
}

/** Charges a new request to the tally, or refuses it with `freeLimit` or `fairUse`. */
export function withUse(usage, { key, requestId, at, subscriber, isSuggestion, scanId = null }) {
  const charged = (charge, change) => ({
    ...usage,
    ...change,
    pending: { ...usage.pending, [key]: { requestId, at, charge, scanId } },
  });
  if (isSuggestion && !usage.freeSuggestionUsed)
    return charged('freeSuggestion', { freeSuggestionUsed: true });
  if (coveredScans(usage).some(({ id }) => id === scanId))
    return charged('scanPhoto', { scans: withPhotosAdded(usage.scans, scanId, 1) });

  if (usage.count >= dailyLimit(subscriber) || (isSuggestion && !subscriber)) {
    const allowance = allowanceOf(usage, subscriber);
    throw new Problem(subscriber ? 'fairUse' : 'freeLimit', { allowance });
  }
  const others = usage.scans.filter(({ id }) => id !== scanId);
  const scans = scanId ? [...others, { id: scanId, paidBy: key, at, photos: 1 }] : others;
  return charged('use', { count: usage.count + 1, scans });
}

const REFUNDS = {
  use: ({ count, scans }, { key }) => ({
    count: count - 1,
    scans: scans.filter(({ paidBy }) => paidBy !== key),
  }),
  scanPhoto: ({ scans }, { scanId }) => ({ scans: withPhotosAdded(scans, scanId, -1) }),
  freeSuggestion: () => ({ freeSuggestionUsed: false }),
};

/** Removes a failed request, and refunds its charge up to the daily limit on refunds. */
export function withoutUse(usage, { key, at }) {
  const { [key]: failed, ...pending } = usage.pending;
  // It was refunded already, and a repeat may have taken its key.
  if (failed?.at !== at) return usage;
  if (!failed.charge || usage.givenBack >= MAX_DAILY_REFUNDS) return { ...usage, pending };

  const refund = REFUNDS[failed.charge](usage, { ...failed, key });
  return { ...usage, ...refund, pending, givenBack: usage.givenBack + 1 };
}
