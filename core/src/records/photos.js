import { z } from 'zod';
import { idField } from './fields.js';

export const MAX_PHOTOS = 4;

const photo = { photoId: idField, photoKey: idField.optional() };

/**
 * `photoId` names a photo from the moment that it is taken, and `photoKey` joins it once the upload
 * has gone through. Any collection that has these fields gets its photos uploaded and cleared up.
 */
export const photoFields = {
  ...photo,
  photoId: idField.optional(),
  morePhotos: z
    .array(z.strictObject(photo))
    .max(MAX_PHOTOS - 1)
    .optional(),
};

/** The name of a photo's file on the phone, and of its copy on the server. */
export const photoName = ({ photoId, photoKey }) => photoId ?? photoKey;

/** Each `{ photoId, photoKey }` of a record, in order. */
export const photosOf = ({ photoId, photoKey, morePhotos = [] }) =>
  [{ photoId, photoKey }, ...morePhotos].filter(photoName);

/** `record` with the key of each photo replaced by `keyOf(photo)`. */
export function withPhotoKeys(record, keyOf) {
  const keyed = (each) => ({ ...each, photoId: photoName(each), photoKey: keyOf(each) });
  return {
    ...(photoName(record) ? keyed(record) : record),
    ...(record.morePhotos && { morePhotos: record.morePhotos.map(keyed) }),
  };
}
