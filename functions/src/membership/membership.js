import { z } from 'zod';
import { readAllowance } from '../ai/allowance.js';
import { zoneField } from '../ai/request.js';
import { recheckSubscription } from './subscriptions.js';

export const input = z.object({ zone: zoneField, askStore: z.boolean().optional() });

/** Her plan, what is left of today's uses, and who runs the model: null while none is set. */
export async function handle({ input: { zone, askStore }, uid }, ports) {
  if (askStore) await recheckSubscription(uid, ports);
  const { entitlement, allowance } = await readAllowance({ uid, zone }, ports);
  return { entitlement, allowance, aiProvider: ports.model.provider };
}
