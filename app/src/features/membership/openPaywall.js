import { navigationRef } from '@/shared/navigationRef';

// A route's params must be plain data, so whoever opened the Paywall waits here.
const waiting = [];

export const isPaywallOpen = () => navigationRef.getCurrentRoute()?.name === 'Paywall';

/** Pushes the Paywall, and resolves with her answer once it has gone again. */
export function openPaywall({ purpose, photo }) {
  navigationRef.navigate('Paywall', { purpose, photo });
  return new Promise((resolve) => waiting.push(resolve));
}

export function resolvePaywall(answer) {
  for (const resolve of waiting.splice(0)) resolve(answer);
}
