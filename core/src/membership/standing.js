/** Her standing is the `{ entitlement, allowance }` that the server last sent to the phone. */
import { dailyLimit } from '../allowance/allowance.js';
import { addDays, atClock, dateOf } from '../dates/index.js';
import { STOPPED_STATES } from './entitlement.js';

const freshDay = (now) => ({
  used: 0,
  resetsAt: atClock(addDays(dateOf(now), 1)),
  freeSuggestionUsed: false,
});

// The server's "no" stands whatever the phone's clock says.
const isSubscriber = (standing, now) =>
  Boolean(standing?.allowance.subscriber) && standing.entitlement?.expiresAt > now;

/** Her allowance at `now`. Midnight and her expiry are known beforehand, so need no request. */
export function allowanceAt(standing, now) {
  const subscriber = isSubscriber(standing, now);
  const { used, resetsAt, freeSuggestionUsed } =
    now < standing?.allowance.resetsAt ? standing.allowance : freshDay(now);
  const limit = dailyLimit(subscriber);
  return { subscriber, used, limit, left: Math.max(0, limit - used), resetsAt, freeSuggestionUsed };
}

/** The next instant at which `allowanceAt` gives another answer. */
export function allowanceChangesAt(standing, now) {
  const { subscriber, resetsAt } = allowanceAt(standing, now);
  return subscriber ? Math.min(resetsAt, standing.entitlement.expiresAt) : resetsAt;
}

/** What the server would refuse her next use with: 'freeLimit', 'fairUse' or null. */
export function limitReached({ subscriber, left, freeSuggestionUsed }, purpose) {
  const isSuggestion = purpose === 'suggestion';
  if (isSuggestion && !freeSuggestionUsed) return null;
  if (subscriber) return left > 0 ? null : 'fairUse';
  return left > 0 && !isSuggestion ? null : 'freeLimit';
}

/**
 * 'free', a subscription's state, or 'renewalDue' for one that was to renew and has not been heard
 * of since. She may well have paid for that, so it is not called ended.
 */
export function membershipStateAt(standing, now) {
  const state = standing?.entitlement?.state;
  if (!state) return 'free';
  if (isSubscriber(standing, now) || STOPPED_STATES.includes(state)) return state;
  return { renewing: 'renewalDue', cancelled: 'expired', grace: 'onHold' }[state];
}
