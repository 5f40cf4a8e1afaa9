import { MAX_PHOTO_BYTES } from '@demilune/core/input';
import { Problem } from '@demilune/core/problems';
import { idField } from '@demilune/core/records';
import sharp from 'sharp';
import { z } from 'zod';
import { accountRef, refuseIfDeleted } from '../platform/account.js';
import { recordsWithPhoto } from './recordsWithPhoto.js';
import { countUpload } from './uploads.js';

// A small file can still unpack to more pixels than a function has memory for.
const MAX_SIDE = 4096;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

export const input = z.object({
  photoId: idField,
  jpeg: z.string(),
  imported: z.boolean().optional(),
});
export const rate = { calls: 60, seconds: 60 };
// Base64 takes four characters for three bytes.
export const maxBytes = (MAX_PHOTO_BYTES * 4) / 3 + 1024;

function refuseAsNoImage(cause) {
  throw new Problem('notAnImage', {}, { cause });
}

async function checkPhoto(photo) {
  if (photo.length > MAX_PHOTO_BYTES) throw new Problem('tooLarge');
  // Checked first, so that no other format's decoder ever sees an upload.
  if (!photo.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseAsNoImage();

  const image = sharp(photo, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsNoImage);
  if (Math.max(width, height) > MAX_SIDE) throw new Problem('tooLarge');
  // A file that is cut short has a sound header, and fails only when it is decoded.
  await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(refuseAsNoImage);
}

// The phone's id is the key, so an upload that is sent twice is stored once.
export async function handle({ input: upload, uid }, { db, media, now }) {
  const { photoId: photoKey, jpeg, imported } = upload;
  const photo = Buffer.from(jpeg, 'base64');
  await checkPhoto(photo);
  refuseIfDeleted(await accountRef(db, uid).get());
  // An import brings years of photos at once, so only her total limits those of its records.
  const isImported =
    imported && (await recordsWithPhoto(db, uid, photoKey)).some((doc) => doc.get('importId'));
  await countUpload(accountRef(db, uid), photoKey, { at: now(), bytes: photo.length, isImported });
  if (!(await media.read(uid, photoKey))) await media.write(uid, photoKey, photo);

  // A deletion that ran during the write has already swept, and would leave this photo behind.
  const account = await accountRef(db, uid).get();
  if (account.get('deletedAt')) await media.remove(uid, photoKey);
  refuseIfDeleted(account);
  return { photoKey };
}
