import { Problem } from '@demilune/core/problems';

async function refuse() {
  throw new Problem('membershipUnavailable');
}

/** The `Billing` of an app with no store adapter: it has nothing to sell. See docs/billing.md. */
export const noBilling = {
  getOffers: async () => [],
  purchase: refuse,
  restore: refuse,
  getEntitlement: async () => ({ active: false }),
};
