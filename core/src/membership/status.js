/** Her status is the `{ entitlement, allowance, aiProvider }` that the server last sent to the phone. */
import { dailyLimit } from '../allowance/allowance.js';
import { addDays, atClock, dateOf } from '../dates/index.js';
import { STOPPED_STATES } from './entitlement.js';

const freshDay = (now) => ({
  used: 0,
  resetsAt: atClock(addDays(dateOf(now), 1)),
  freeSuggestionUsed: false,
});

// The phone's clock can end a membership, but never revive one that the server has ended.
const isSubscriber = (status, now) =>
  Boolean(status?.allowance.subscriber) && status.entitlement?.expiresAt > now;

/** Her allowance at `now`. Midnight and her expiry are known beforehand, so need no request. */
export function allowanceAt(status, now) {
  const subscriber = isSubscriber(status, now);
  const { used, resetsAt, freeSuggestionUsed } =
    now < status?.allowance.resetsAt ? status.allowance : freshDay(now);
  const limit = dailyLimit(subscriber);
  const left = Math.max(0, limit - used);
  const coveredScans = status?.allowance.coveredScans ?? [];
  return { subscriber, used, limit, left, resetsAt, freeSuggestionUsed, coveredScans };
}

/** The next instant at which `allowanceAt` gives another answer. */
export function allowanceChangesAt(status, now) {
  const { subscriber, resetsAt } = allowanceAt(status, now);
  return subscriber ? Math.min(resetsAt, status.entitlement.expiresAt) : resetsAt;
}

/** What the server would refuse her next use with: 'freeLimit', 'fairUse' or null. */
export function limitReached(
  { subscriber, left, freeSuggestionUsed, coveredScans },
  { purpose, scanId },
) {
  // Whether its ten minutes are up is for the server's clock to say.
  if (coveredScans.some(({ id }) => id === scanId)) return null;
  const isSuggestion = purpose === 'suggestion';
  if (isSuggestion && !freeSuggestionUsed) return null;
  if (subscriber) return left > 0 ? null : 'fairUse';
  return left > 0 && !isSuggestion ? null : 'freeLimit';
}

/**
 * 'free', a subscription's state, or 'renewalDue' for one that was to renew and has not been heard
 * of since. She may well have paid for that, so it is not called ended.
 */
export function membershipStateAt(status, now) {
  const state = status?.entitlement?.state;
  if (!state) return 'free';
  if (isSubscriber(status, now) || STOPPED_STATES.includes(state)) return state;
  return { renewing: 'renewalDue', cancelled: 'expired', grace: 'onHold' }[state];
}
