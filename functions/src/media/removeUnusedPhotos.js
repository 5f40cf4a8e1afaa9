import { DAY } from '@demilune/core/dates';
import { COLLECTION_NAMES, COLLECTIONS } from '@demilune/core/records';

// A phone may upload a photo and then stay offline for weeks before its meal arrives.
const GRACE = 30 * DAY;
const PAGE_SIZE = 200;

const WITH_PHOTOS = COLLECTION_NAMES.filter((name) => 'photoKey' in COLLECTIONS[name].fields);

async function isInUse(db, uid, photoKey) {
  const matches = await Promise.all(
    WITH_PHOTOS.map((name) =>
      db
        .collection(`users/${uid}/${name}`)
        .where('photoKey', '==', photoKey)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return matches.some(({ empty }) => !empty);
}

/** Looks once at each upload past its grace, and removes the photo if no record shows it. */
export async function removeUnusedPhotos({ db, media, now }) {
  async function review(upload) {
    const uid = upload.ref.parent.parent.id;
    if (!(await isInUse(db, uid, upload.id))) await media.remove(uid, upload.id);
    await upload.ref.delete();
  }

  const due = db
    .collectionGroup('uploads')
    .where('at', '<', now() - GRACE)
    .limit(PAGE_SIZE);
  let page;
  do {
    page = await due.get();
    await Promise.all(page.docs.map(review));
  } while (page.size === PAGE_SIZE);
}
