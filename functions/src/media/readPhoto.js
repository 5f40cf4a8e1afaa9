import { Problem } from '@demilune/core/problems';

/** Keys are looked up among her own photos, so another account's is simply not there. */
export async function readPhoto(media, uid, photoKey) {
  const photo = await media.read(uid, photoKey);
  if (!photo) throw new Problem('photoMissing');
  return photo;
}
