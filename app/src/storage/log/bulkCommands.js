import { dateOf } from '@demilune/core/dates';
import { contentOf, deletionOf, isSameCopy, nextRevision, withDate } from '@demilune/core/records';
import { validated } from './commands.js';
import { slotOf } from './slots.js';

const BATCH_SIZE = 500;

/** Batches that never split a partition, so that each partition is written once. */
function batchesOf(collection, records) {
  const bySlot = new Map();
  for (const record of records) {
    const slot = slotOf(collection, record.date);
    if (!bySlot.has(slot)) bySlot.set(slot, []);
    bySlot.get(slot).push(record);
  }
  const batches = [];
  for (const partition of bySlot.values())
    if (batches.at(-1)?.length < BATCH_SIZE) batches.push(batches.pop().concat(partition));
    else batches.push(partition);
  return batches;
}

/** The draft itself unless the check changed it, so that an import is not held in memory twice. */
function checked(collection, draft) {
  const record = validated(collection, draft);
  return isSameCopy(record, draft) ? draft : record;
}

/**
 * Adding and removing thousands of records. Each batch is stored whole and takes its own turn in
 * `queue`, so screens go on working in between. `onProgress(done, total)` follows each batch.
 */
export function createBulkCommands({ store, save, queue, now, newId }) {
  async function inBatches(collection, records, onProgress, toSave) {
    await queue(() => store.open([collection]));
    // She may have moved one of them to any other date.
    await queue(() => store.loadAll(collection));
    let [done, saved] = [0, 0];
    for (const batch of batchesOf(collection, records)) {
      await queue(async () => {
        const changed = toSave(batch, ({ id }) => store.of(collection).entryOf(id)?.record);
        await save(collection, changed);
        saved += changed.length;
      });
      done += batch.length;
      await onProgress?.(done, records.length);
    }
    return saved;
  }

  return {
    /** Adds those whose `id` is neither held nor deleted, and gives how many that was. */
    addAll(collection, list, { onProgress } = {}) {
      // The earliest revision, so that the same import on another phone overrides no edit of hers.
      const rev = nextRevision({ now: 0, nonce: newId() });
      const date = dateOf(now());
      const drafts = list.map((fields) =>
        withDate(collection, { date, ...contentOf(fields), id: fields.id ?? newId(), rev }),
      );
      return inBatches(collection, drafts, onProgress, (batch, heldCopyOf) =>
        batch.filter((draft) => !heldCopyOf(draft)).map((draft) => checked(collection, draft)),
      );
    },

    /** Removes stored records, as a `raw` read gives them, and gives how many were still there. */
    removeAll: (collection, records, { onProgress } = {}) =>
      inBatches(collection, records, onProgress, (batch, heldCopyOf) =>
        batch
          .map(heldCopyOf)
          .filter((held) => held && !held.deleted)
          .map(deletionOf),
      ),
  };
}
