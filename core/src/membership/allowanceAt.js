import { dailyLimit } from '../allowance/allowance.js';
import { addDays, atClock, dateOf } from '../dates/index.js';

export const isEntitled = (entitlement, now) => entitlement?.expiresAt > now;

const freshDay = (now) => ({
  used: 0,
  resetsAt: atClock(addDays(dateOf(now), 1)),
  freeSuggestionUsed: false,
});

/**
 * Her allowance at `now`, from the `{ entitlement, allowance }` that the server last sent. Midnight
 * and her expiry are both known beforehand, so neither needs a request.
 */
export function allowanceAt(known, now) {
  const subscriber = isEntitled(known?.entitlement, now);
  const { used, resetsAt, freeSuggestionUsed } =
    now < known?.allowance?.resetsAt ? known.allowance : freshDay(now);
  const limit = dailyLimit(subscriber);
  return { subscriber, used, limit, left: Math.max(0, limit - used), resetsAt, freeSuggestionUsed };
}

/** What the server would refuse her next use with: 'freeLimit', 'fairUse' or null. */
export function limitReached({ subscriber, left, freeSuggestionUsed }, { isSuggestion }) {
  if (isSuggestion && !freeSuggestionUsed) return null;
  if (subscriber) return left > 0 ? null : 'fairUse';
  return left > 0 && !isSuggestion ? null : 'freeLimit';
}
