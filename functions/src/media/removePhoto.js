import { idField } from '@demilune/core/records';
import { z } from 'zod';

export const input = z.object({ photoKey: idField });
export const rate = { calls: 120, seconds: 60 };

export async function handle({ input: { photoKey }, uid }, { media }) {
  await media.remove(uid, photoKey);
  return {};
}
