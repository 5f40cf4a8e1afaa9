import { entitlementAt } from '@demilune/core/membership';
import { z } from 'zod';
import { readAllowance } from '../ai/allowance.js';
import { zoneField } from '../ai/request.js';

export const input = z.object({ zone: zoneField });

/** Her entitlement and her allowance as they stand. */
export async function handle({ input: { zone }, uid }, ports) {
  const [stored, allowance] = await Promise.all([
    ports.db.collection('entitlements').doc(uid).get(),
    readAllowance({ uid, zone }, ports),
  ]);
  return { entitlement: entitlementAt(stored.data(), ports.now()), allowance };
}
