import { idField } from '@demilune/core/records';
import { z } from 'zod';
import { removeIfUnused } from './removeUnusedPhotos.js';

export const input = z.object({ photoKey: idField });
export const rate = { calls: 120, seconds: 60 };

export async function handle({ input: { photoKey }, uid }, ports) {
  await removeIfUnused(ports, uid, photoKey);
  return {};
}
