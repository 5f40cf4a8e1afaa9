import { DAY, MINUTE } from '@demilune/core/dates';
import { photoName, photosOf } from '@demilune/core/records';

// Far longer than any Undo stays on the screen.
const UNDO_GRACE_MS = 10 * MINUTE;
// Another phone can undo its deletion and then stay offline, while this one has the only copy.
const ONLY_COPY_GRACE_MS = 30 * DAY;

/**
 * Removes the phone's copies of photos that her records have let go; the server sees to its own.
 * `listNeeded()` names the photos that must stay, because the server may not have them.
 */
export function createCleanup({ account: { log, values }, files, media, now, listNeeded }) {
  async function update({ add = [], drop = add }) {
    const dropped = new Set(drop.map(photoName));
    const queued = values.get('photoDiscards');
    const rest = queued.filter((discard) => !dropped.has(photoName(discard)));
    if (add.length > 0 || rest.length < queued.length)
      await values.set('photoDiscards', [...rest, ...add]);
  }

  log.subscribe(({ changes }) => {
    const shown = changes.flatMap(({ after }) => photosOf(after));
    const names = new Set(shown.map(photoName));
    const released = changes
      .flatMap(({ before = {} }) => photosOf(before))
      .filter((photo) => !names.has(photoName(photo)))
      .map((photo) => ({
        photoId: photoName(photo),
        dueAt: now() + (photo.photoKey ? UNDO_GRACE_MS : ONLY_COPY_GRACE_MS),
      }));
    // A discard that cannot be noted leaves a spare file until sign-out, and no more than that.
    update({ add: released, drop: [...shown, ...released] }).catch(() => {});
  });

  async function runDiscard(discard) {
    if (!(await listNeeded()).includes(photoName(discard))) {
      await files.remove(photoName(discard));
      if (discard.photoKey) await media.remove(discard.photoKey);
    }
    await update({ drop: [discard] });
  }

  return {
    /** Has an uploaded photo that no record took removed from the server too. */
    removeSoon: (photo) => update({ add: [{ ...photo, dueAt: 0 }] }),

    /** One job for each discard whose time has come. An edit still on offer keeps its photos. */
    dueJobs() {
      const offered = values
        .get('orphanedEdits')
        .flatMap(({ record }) => photosOf(record).map(photoName));
      return values
        .get('photoDiscards')
        .filter((discard) => discard.dueAt <= now() && !offered.includes(photoName(discard)))
        .map((discard) => () => runDiscard(discard));
    },
  };
}
