import { RECORDS_PER_PHOTO } from '@demilune/core/export';
import { partOf, withParts } from '@demilune/core/steps';
import pLimit from 'p-limit';
import { readCollection } from './readCollection.js';

const asCounts = (onProgress) => ({ onProgress: (done, total) => onProgress(done / total) });
const unwatched = () => {};

/**
 * Stores and undoes imports, each as a whole. The value `unfinished` names the import for as long as
 * only part of it may be in the log, so that the next start can take out what a kill left.
 * An import is sent only once it is whole, so one that fails takes nothing from her other phones.
 */
export function createImporter({ log, unfinished, keepPhoto, withSyncPaused }) {
  const queue = pLimit(1);

  async function removeEverywhere(id, onProgress) {
    const summary = (await log.read('imports')).find((each) => each.id === id);
    for (const [{ collection }, onPart] of withParts(
      summary?.added ?? [],
      ({ count }) => count,
      onProgress,
    )) {
      const held = await readCollection(log, collection, partOf(onPart, 0, 0.4));
      const imported = held.filter(({ importId }) => importId === summary.id);
      await log.removeAll(collection, imported, asCounts(partOf(onPart, 0.4, 1)));
    }
    if (summary) await log.update('imports', summary, { undone: true });
  }

  async function removeUnfinished(onProgress = unwatched) {
    const interrupted = unfinished.get();
    if (!interrupted) return null;
    if (interrupted.isUndo) await removeEverywhere(interrupted.id, onProgress);
    else await log.discardImport(interrupted.id);
    await unfinished.set(null);
    return interrupted;
  }

  async function add({ summary, records, photos }, onProgress) {
    let damagedPhotos = 0;
    async function addPhoto({ photoId, read }, onPart) {
      const bytes = await read().catch(() => null);
      if (bytes) await keepPhoto(bytes, photoId);
      else damagedPhotos += 1;
      await onPart(1);
    }
    // Photos go after their records, since it is by removing a record that its photo is cleared up.
    const jobs = [
      ...Object.entries(records).map(([collection, list]) => ({
        size: list.length,
        run: (onPart) => log.addAll(collection, list, asCounts(onPart)),
      })),
      ...photos.map((photo) => ({
        size: RECORDS_PER_PHOTO,
        run: (onPart) => addPhoto(photo, onPart),
      })),
    ];
    await log.addAll('imports', [summary]);
    for (const [job, onPart] of withParts(jobs, ({ size }) => size, onProgress))
      await job.run(onPart);
    return { damagedPhotos };
  }

  async function addWhole(plan, onProgress) {
    await unfinished.set({ id: plan.summary.id, isUndo: false });
    try {
      const outcome = await add(plan, onProgress);
      await unfinished.set(null);
      return outcome;
    } catch (error) {
      // If this fails too, as on a full phone, the next start or import tries again.
      await removeUnfinished().catch(() => {});
      throw error;
    }
  }

  return {
    /** Stores a plan of `planImport`. If that fails, or `onProgress` throws, none of it stays. */
    store: (plan, onProgress = unwatched) =>
      queue(() => withSyncPaused(() => addWhole(plan, onProgress))),

    undo: ({ id }, onProgress) =>
      queue(async () => {
        await removeUnfinished();
        await unfinished.set({ id, isUndo: true });
        await removeUnfinished(onProgress);
      }),

    /** Takes out what was interrupted, and gives its `{ id, isUndo }`. Call it before planning. */
    recover: () => queue(removeUnfinished),
  };
}
