import { DAY, HOUR } from '@demilune/core/dates';
import { accountRef } from '../platform/account.js';
import { recordsWithPhoto } from './recordsWithPhoto.js';
import { countRemoval } from './uploads.js';

/** How long a photo that no record shows is kept, by the kind of its note. */
const GRACE = {
  // A phone may upload a photo and then stay offline for weeks before its meal arrives.
  uploads: 30 * DAY,
  // Time for an undo to arrive. Housekeeping is hourly, so the photo still goes within a day.
  releases: 22 * HOUR,
};
const PAGE_SIZE = 200;

/** Removes a photo unless one of her records shows it, and says whether it did. */
export async function removeIfUnused({ db, media }, uid, photoKey) {
  if ((await recordsWithPhoto(db, uid, photoKey)).length > 0) return false;
  await media.remove(uid, photoKey);
  await countRemoval(accountRef(db, uid), photoKey);
  return true;
}

// One by one, since every removal for an account updates the same total.
async function review(ports, uid, notes) {
  for (const note of notes) {
    const isRemoved = await removeIfUnused(ports, uid, note.id);
    const bytes = note.get('bytes');
    await (bytes && !isRemoved ? note.ref.set({ bytes }) : note.ref.delete());
  }
}

/** Looks once at each note past its grace, and removes the photo if no record shows it. */
export async function removeUnusedPhotos(ports) {
  const ownerOf = (note) => note.ref.parent.parent.id;
  for (const [kind, grace] of Object.entries(GRACE)) {
    const due = ports.db
      .collectionGroup(kind)
      .where('at', '<', ports.now() - grace)
      .limit(PAGE_SIZE);
    let notes;
    do {
      ({ docs: notes } = await due.get());
      const notesOf = (uid) => notes.filter((note) => ownerOf(note) === uid);
      await Promise.all(
        [...new Set(notes.map(ownerOf))].map((uid) => review(ports, uid, notesOf(uid))),
      );
    } while (notes.length === PAGE_SIZE);
  }
}
