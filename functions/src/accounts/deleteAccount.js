import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { markAsDeleted, purge } from './deletion.js';

export const rate = { calls: 5, seconds: 60 };
export const input = z.object({});

export async function handle({ uid }, ports) {
  await markAsDeleted(uid, ports);
  // From here on the deletion stands, so her phone is told so even if the purge stumbles.
  await purge(uid, ports).catch((error) => logError('Housekeeping will finish a purge.', error));
  return { deleted: true };
}
