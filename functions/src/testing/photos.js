import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const aPicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#ffb48c' } });

export const aJpeg = (width, height) => aPicture(width, height).jpeg().toBuffer();

/** Stores a photo for an account and gives its key. */
export async function aStoredPhoto(media, uid, jpeg) {
  const photoKey = randomUUID();
  await media.write(uid, photoKey, jpeg ?? (await aJpeg()));
  return photoKey;
}
