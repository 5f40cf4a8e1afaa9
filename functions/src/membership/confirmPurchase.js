import { Problem } from '@demilune/core/problems';
import { z } from 'zod';
import { zoneField } from '../ai/request.js';
import * as membership from './membership.js';
import { recordSubscription } from './subscriptions.js';

export const input = z.object({ zone: zoneField, receipt: z.string().min(1) });

// Each call is a request to the store, which has quotas of its own.
export const rate = { calls: 20, seconds: 60 };
// A signed transaction with its certificates is a few kilobytes.
export const maxBytes = 64 * 1024;

/** Grants what the store says that a receipt is worth, and answers as `membership` does. */
export async function handle(request, ports) {
  const { receipt } = request.input;
  const subscription = await ports.receipts.verify(receipt);
  const { owner, running } = await recordSubscription(
    subscription,
    { claimant: request.uid, receipt },
    ports,
  );
  if (!running) throw new Problem('receiptExpired');
  if (owner !== request.uid) throw new Problem('receiptTaken');
  // Acknowledged only after the grant, so that the store refunds a purchase that gave her nothing.
  await ports.receipts.acknowledge(receipt);
  return membership.handle(request, ports);
}
