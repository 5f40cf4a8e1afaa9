/**
 * Usage is the server's tally of her day: `{ date, zone, resetsAt, count, givenBack,
 * freeSuggestionUsed, requests }`. Each request is `{ key, at, charge }`, where the charge is
 * 'use', 'freeSuggestion', or null for one that an earlier day paid for.
 */
import { addDays, HOUR } from '../dates/index.js';
import { Problem } from '../problems/index.js';
import { allowanceOf, dailyLimit } from './allowance.js';
import { dateIn, endOfDateIn } from './zones.js';

const DAILY_GIVE_BACKS = 5;
// The day on which the clocks go forward.
const SHORTEST_DAY = 23 * HOUR;

/**
 * The tally in force at `now`. Her zone is heard only once the stored day has ended. Even then
 * no date comes twice and no day is cut short, so a change of zone earns nothing.
 */
export function usageAt(stored, { now, zone }) {
  if (stored && now < stored.resetsAt) return stored;

  const today = dateIn(zone, now);
  const date = stored && today <= stored.date ? addDays(stored.date, 1) : today;
  return {
    date,
    zone,
    resetsAt: Math.max(endOfDateIn(zone, date), stored ? stored.resetsAt + SHORTEST_DAY : 0),
    count: 0,
    givenBack: 0,
    freeSuggestionUsed: false,
    // A request repeated just after midnight is still the same use.
    requests: (stored?.requests ?? [])
      .filter(({ charge }) => charge)
      .map((request) => ({ ...request, charge: null })),
  };
}

/** Charges a new request to the tally, or refuses it with `freeLimit` or `fairUse`. */
export function withUse(usage, { key, at, subscriber, isSuggestion }) {
  const noting = (charge) => [...usage.requests, { key, at, charge }];
  if (isSuggestion && !usage.freeSuggestionUsed)
    return { ...usage, freeSuggestionUsed: true, requests: noting('freeSuggestion') };

  if (usage.count >= dailyLimit(subscriber) || (isSuggestion && !subscriber)) {
    const allowance = allowanceOf(usage, subscriber);
    throw new Problem(subscriber ? 'fairUse' : 'freeLimit', { allowance });
  }
  return { ...usage, count: usage.count + 1, requests: noting('use') };
}

/** Forgets a request that came to nothing, and gives its charge back while the day allows. */
export function withoutUse(usage, { key, at }) {
  const failed = usage.requests.find((request) => request.key === key && request.at === at);
  const rest = { ...usage, requests: usage.requests.filter((request) => request !== failed) };
  if (!failed?.charge || usage.givenBack >= DAILY_GIVE_BACKS) return rest;

  const refund =
    failed.charge === 'use' ? { count: usage.count - 1 } : { freeSuggestionUsed: false };
  return { ...rest, ...refund, givenBack: usage.givenBack + 1 };
}
