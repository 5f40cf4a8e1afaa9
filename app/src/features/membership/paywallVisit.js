import { navigationRef } from '../../shared/navigationRef';

// A route's params must be plain data, so whoever opened the Paywall waits here.
let waiting = null;

export const isPaywallOpen = () => navigationRef.getCurrentRoute()?.name === 'Paywall';

/** Pushes the Paywall, and resolves with her answer once it has gone again. */
export function visitPaywall(purpose) {
  navigationRef.navigate('Paywall', { purpose });
  return new Promise((resolve) => {
    waiting = resolve;
  });
}

export function endPaywallVisit(answer) {
  waiting?.(answer);
  waiting = null;
}
