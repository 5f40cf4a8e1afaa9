import { isProblem, Problem } from '@demilune/core/problems';
import { COLLECTIONS_WITH_PHOTOS, photoName, photosOf } from '@demilune/core/records';
import { runWrite } from '../disk.js';
import { createCleanup } from './createCleanup.js';

// After one of these, every other photo would meet the same.
const GENERAL_FAILURES = ['offline', 'signedOut', 'tooManyRequests', 'tooManyPhotos', 'photosFull'];

/** Runs every job even if some fail, and gives the failures. */
async function runEach(jobs) {
  const failures = [];
  for (const job of jobs) {
    await job().catch((error) => failures.push(error));
    if (isProblem(failures.at(-1), ...GENERAL_FAILURES)) break;
  }
  return failures;
}

/** Lets callers who ask for the same thing at the same time share one piece of work. */
function singleFlight() {
  const running = new Map();
  return (name, work) => {
    if (!running.has(name))
      running.set(
        name,
        work().finally(() => running.delete(name)),
      );
    return running.get(name);
  };
}

/** An account's photos: its own copies in `files`, and the server's in the MediaStore `media`. */
export function createPhotos({ account, files, media, now, newId }) {
  const { log } = account;
  const uploadOnce = singleFlight();
  const fetchOnce = singleFlight();
  const refused = new Set();
  const uploads = new Map();
  let overQuota = null;

  /** Each photo that a record names and has no key for, as `{ collection, record, photoId }`. */
  async function listKeyless() {
    const lists = await log.readAll(
      COLLECTIONS_WITH_PHOTOS.map((name) => [name, { mark: 'unfinished' }]),
    );
    return COLLECTIONS_WITH_PHOTOS.flatMap((collection, at) =>
      lists[at].flatMap((record) =>
        photosOf(record)
          .filter(({ photoKey }) => !photoKey)
          .map(({ photoId }) => ({ collection, record, photoId })),
      ),
    );
  }

  /** Those of them that this phone can upload. One with no copy here is another phone's. */
  async function listUnuploaded() {
    const keyless = await listKeyless();
    const copies = await Promise.all(keyless.map(({ photoId }) => files.uriOf(photoId)));
    return keyless.filter(({ photoId }, at) => copies[at] && !refused.has(photoId));
  }

  const listNeeded = async () => (await listKeyless()).map(photoName);
  const cleanup = createCleanup({ account, files, media, now, listNeeded });

  const upload = (photoId, { imported = false } = {}) =>
    uploadOnce(photoId, async () => {
      const uri = await files.uriOf(photoId);
      if (!uri) throw new Problem('photoMissing');
      if (!log.isOpen()) throw new Problem('signedOut');
      uploads.set(photoId, media.put(uri, { photoId, ...(imported && { imported }) }));
      return uploads.get(photoId);
    });

  async function uploadFor({ collection, record, photoId }) {
    const photoKey = await upload(photoId, { imported: 'importId' in record }).catch((error) => {
      if (isProblem(error, 'notAnImage', 'tooLarge')) refused.add(photoId);
      throw error;
    });
    await log.noteUpload(collection, { photoId, photoKey });
  }

  return {
    upload,
    listUnuploaded,

    /** The Problem `photosFull`, if that is what stopped the last round of uploads. */
    problem: () => overQuota,

    async keep(uri, photoId = newId()) {
      await runWrite(() => files.keep(photoId, uri));
      return photoId;
    },

    async discard({ photoId, photoKey }) {
      if ((await listNeeded()).includes(photoId)) return;
      const removeFromServer = (key) => cleanup.removeSoon({ photoId, photoKey: key });
      if (photoKey) await removeFromServer(photoKey);
      // An upload that she gave up on may land all the same.
      else Promise.allSettled([uploads.get(photoId)?.then(removeFromServer)]);
      uploads.delete(photoId);
      if (photoId) await files.remove(photoId);
    },

    uriOf: (photo) =>
      fetchOnce(`${photo.photoId}/${photo.photoKey}`, async () => {
        const name = photoName(photo);
        const own = await files.uriOf(name);
        if (own) return own;
        // The server may have it though the record has no key yet, as after an undo.
        const fetched = await media.url(photo.photoKey ?? name);
        // On a full disk the photo is still shown, and fetched again next time.
        if (log.isOpen()) await files.keep(name, fetched).catch(() => {});
        return (await files.uriOf(name)) ?? fetched;
      }),

    /** Uploads the photos of stored records that have no key yet, and discards those that are due. */
    async catchUp() {
      const uploadJobs = (await listUnuploaded()).map((waiting) => () => uploadFor(waiting));
      const failures = [...(await runEach(uploadJobs)), ...(await runEach(cleanup.dueJobs()))];
      overQuota = failures.find((error) => isProblem(error, 'photosFull')) ?? null;
      if (failures.length > 0) throw failures[0];
    },
  };
}
