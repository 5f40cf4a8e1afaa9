import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { markAsDeleted, purge } from './deletion.js';

export const rate = { calls: 5, seconds: 60 };
export const input = z.object({});

export async function handle({ uid }, ports) {
  await markAsDeleted(uid, ports);
  // The account now counts as deleted, so the call succeeds even if the purge fails.
  await purge(uid, ports).catch((error) => logError('Housekeeping will finish a purge.', error));
  return { deleted: true };
}
