import { COLLECTIONS_WITH_PHOTOS } from '@demilune/core/records';
import { Filter } from 'firebase-admin/firestore';
import { recordsRef } from '../sync/stored.js';

/** For each collection, one document of hers that shows the photo, if any does. */
export async function recordsWithPhoto(db, uid, photoId) {
  const keyed = { photoId, photoKey: photoId };
  const hasPhoto = Filter.or(
    Filter.where('photoId', '==', photoId),
    Filter.where('photoKey', '==', photoId),
    Filter.where('morePhotos', 'array-contains-any', [{ photoId }, keyed]),
  );
  const answers = await Promise.all(
    COLLECTIONS_WITH_PHOTOS.map((name) =>
      recordsRef(db, uid, name).where(hasPhoto).select('importId').limit(1).get(),
    ),
  );
  return answers.flatMap(({ docs }) => docs);
}
