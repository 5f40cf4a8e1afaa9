import { z } from 'zod';
import { readAllowance } from '../ai/allowance.js';
import { zoneField } from '../ai/request.js';

export const input = z.object({ zone: zoneField });

/** Her plan, what is left of today's uses, and who runs the model: null while none is set. */
export async function handle({ input: { zone }, uid }, ports) {
  const { entitlement, allowance } = await readAllowance({ uid, zone }, ports);
  return { entitlement, allowance, aiProvider: ports.model.provider };
}
