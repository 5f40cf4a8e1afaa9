import { Problem } from '@demilune/core/problems';

async function refuse() {
  throw new Problem('membershipUnavailable');
}

/**
 * The receipt port of a server with no store adapter, which rejects everything. See
 * docs/billing.md.
 */
export const noReceipts = { secrets: [], verify: refuse, acknowledge: refuse, readEvent: refuse };
