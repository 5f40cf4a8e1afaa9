/**
 * A subscription is a store's report of one purchase at `asOf`. An entitlement is what her
 * subscriptions grant: `{ plan, state, expiresAt, nextPlan, manageUrl }`.
 */

export const PLANS = ['week', 'month'];

/** The states in which a subscription runs until its expiry, and those in which it has stopped. */
export const RUNNING_STATES = ['renewing', 'cancelled', 'grace'];
export const STOPPED_STATES = ['onHold', 'paused', 'expired', 'refunded'];

export function expiryOf({ state, paidUntil, graceUntil, refundedAt, asOf }) {
  if (state === 'grace') return graceUntil;
  if (RUNNING_STATES.includes(state)) return paidUntil;
  return Math.min(paidUntil, refundedAt ?? asOf);
}

/**
 * Each report holds the whole state, so keeping the latest makes repeated and late events harmless.
 */
export const latestOf = (kept, incoming) => (kept?.asOf >= incoming.asOf ? kept : incoming);

/** She may have several, such as one in each store. The one that runs longest counts. */
export function entitlementOf(subscriptions) {
  const longest = subscriptions.reduce((a, b) => (expiryOf(b) > expiryOf(a) ? b : a));
  const { plan, state, nextPlan, manageUrl } = longest;
  return { plan, state, expiresAt: expiryOf(longest), nextPlan, manageUrl };
}

/** `active` is never stored, so a membership ends on time even if its store says nothing. */
export const entitlementAt = (stored, now) => ({ ...stored, active: stored?.expiresAt > now });
