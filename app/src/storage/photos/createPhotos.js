import { MINUTE } from '@demilune/core/dates';
import { isProblem, Problem } from '@demilune/core/problems';
import { writing } from '../disk.js';

const WITH_PHOTOS = ['meals', 'scans'];
// Far longer than any Undo stays on the screen.
const UNDO_GRACE_MS = 10 * MINUTE;

const fileOf = ({ photoId, photoKey }) => photoId ?? photoKey;

/** Runs every job even if some fail, and then throws the first failure. */
async function runEach(jobs) {
  const failures = [];
  for (const job of jobs) await job().catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Lets callers who ask for the same thing at the same time share one piece of work. */
function sharing() {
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
export function createPhotos({ account: { log, values }, files, media, now, newId }) {
  const uploadOnce = sharing();
  const fetchOnce = sharing();
  const refused = new Set();
  const uploads = new Map();

  const discardsBut = (photo) =>
    values.get('photoDiscards').filter((other) => fileOf(other) !== fileOf(photo));
  const queueDiscard = (discard) => values.set('photoDiscards', [...discardsBut(discard), discard]);

  async function forgetDiscard(photo) {
    const rest = discardsBut(photo);
    if (rest.length < values.get('photoDiscards').length) await values.set('photoDiscards', rest);
  }

  async function follow({ before, after }, { collection, fromServer }) {
    if (fileOf(after)) await forgetDiscard(after);
    if (!before || !fileOf(before) || fileOf(before) === fileOf(after)) return;
    await queueDiscard({
      photoId: fileOf(before),
      // The phone that removed the record sees to the server's copy, since only it can undo.
      photoKey: fromServer ? undefined : before.photoKey,
      usedBy: { collection, date: before.date },
      dueAt: now() + UNDO_GRACE_MS,
    });
  }

  log.subscribe(({ changes, ...source }) => {
    if (!WITH_PHOTOS.includes(source.collection)) return;
    // A discard that cannot be noted leaves a spare file until sign-out, and no more than that.
    Promise.allSettled(changes.map((change) => follow(change, source)));
  });

  const upload = (photoId) =>
    uploadOnce(photoId, async () => {
      const uri = await files.uriOf(photoId);
      if (!uri) throw new Problem('photoMissing');
      if (!log.isOpen()) throw new Problem('signedOut');
      uploads.set(photoId, media.put(uri, { photoId }));
      return uploads.get(photoId);
    });

  /** The `{ collection, record }` of each photo still to upload. One with no copy here is another phone's. */
  async function listUnuploaded() {
    const lists = await log.readAll(WITH_PHOTOS.map((name) => [name, { mark: 'unfinished' }]));
    const waiting = WITH_PHOTOS.flatMap((collection, at) =>
      lists[at].map((record) => ({ collection, record })),
    );
    const copies = await Promise.all(waiting.map(({ record }) => files.uriOf(record.photoId)));
    return waiting.filter(({ record }, at) => copies[at] && !refused.has(record.photoId));
  }

  async function attach({ collection, record }) {
    const photoKey = await upload(record.photoId).catch((error) => {
      if (isProblem(error, 'notAnImage', 'tooLarge')) refused.add(record.photoId);
      throw error;
    });
    const stillWaiting = await log.read(collection, { mark: 'unfinished' });
    for (const waiting of stillWaiting.filter(({ photoId }) => photoId === record.photoId))
      await log.update(collection, waiting, { photoKey });
  }

  async function isInUse({ usedBy, ...photo }) {
    if (!usedBy) return false;
    const records = await log.read(usedBy.collection, { from: usedBy.date, to: usedBy.date });
    return records.some((record) => fileOf(record) === fileOf(photo));
  }

  async function carryOut(discard) {
    if (!(await isInUse(discard))) {
      await files.remove(fileOf(discard));
      if (discard.photoKey) await media.remove(discard.photoKey);
    }
    await forgetDiscard(discard);
  }

  return {
    upload,
    listUnuploaded,

    async keep(uri) {
      const photoId = newId();
      await writing(() => files.keep(photoId, uri));
      return photoId;
    },

    async discard({ photoId, photoKey }) {
      const leaveServer = (key) => queueDiscard({ photoId, photoKey: key, dueAt: 0 });
      if (photoKey) await leaveServer(photoKey);
      // An upload that she gave up on may land all the same.
      else Promise.allSettled([uploads.get(photoId)?.then(leaveServer)]);
      uploads.delete(photoId);
      if (photoId) await files.remove(photoId);
    },

    uriOf: (photo) =>
      fetchOnce(`${photo.photoId}/${photo.photoKey}`, async () => {
        const own = await files.uriOf(fileOf(photo));
        if (own || !photo.photoKey) return own;
        const fetched = await media.url(photo.photoKey);
        // On a full disk the photo is still shown, and fetched again next time.
        if (log.isOpen()) await files.keep(fileOf(photo), fetched).catch(() => {});
        return (await files.uriOf(fileOf(photo))) ?? fetched;
      }),

    /** Uploads the photos of stored records that have no key yet, and discards those that are due. */
    async catchUp() {
      const waiting = await listUnuploaded();
      const due = values.get('photoDiscards').filter(({ dueAt }) => dueAt <= now());
      await runEach([
        ...waiting.map((entry) => () => attach(entry)),
        ...due.map((discard) => () => carryOut(discard)),
      ]);
    },
  };
}
