import { askStore } from './askStore.js';

/** `Billing` on the test store, for the phone of whichever account `currentUid` names. */
export function storeBilling(currentUid) {
  const ask = (call, plan) => askStore('POST', `/phones/${currentUid()}/billing/${call}`, { plan });
  return {
    getOffers: () => ask('getOffers'),
    purchase: (plan) => ask('purchase', plan),
    restore: () => ask('restore'),
    getEntitlement: () => ask('getEntitlement'),
  };
}
