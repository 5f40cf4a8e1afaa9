import { idField } from '@demilune/core/records';
import { z } from 'zod';
import { accountRef, refuseIfDeleted } from '../platform/account.js';
import { readPhoto } from './readPhoto.js';

export const input = z.object({ photoKey: idField });
// A new phone fetches a screenful of thumbnails at a time.
export const rate = { calls: 300, seconds: 60 };

export async function handle({ input: { photoKey }, uid }, { db, media }) {
  refuseIfDeleted(await accountRef(db, uid).get());
  const photo = await readPhoto(media, uid, photoKey);
  return { jpeg: photo.toString('base64') };
}
