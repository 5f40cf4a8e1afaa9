import { narrowed, widened } from './catalogue.js';
import { parsePartition, partitionText } from './partition.js';
import { planPlacing } from './placing.js';

/** One collection: its catalogue, the partitions loaded so far, and the order of their writes. */
export function createShelf({ collection, catalogue: opened, disk, keys, newId }) {
  const partitions = new Map();
  const homes = new Map();
  let catalogue = opened;

  const partitionWrites = (bySlot) =>
    [...bySlot].map(([slot, entries]) => [
      keys.partition(collection, slot),
      partitionText(entries),
    ]);
  const asLoaded = (slots) => new Map([...slots].map((slot) => [slot, partitions.get(slot)]));

  /** Makes `next` the catalogue, and gives the write that this calls for, if any. */
  function adopt(next) {
    const [lastText, text] = [JSON.stringify(catalogue), JSON.stringify(next)];
    catalogue = next;
    return text === lastText ? [] : [[keys.catalogue(collection), text]];
  }

  return {
    collection,
    catalogue: () => catalogue,
    loaded: (slot) => partitions.get(slot),
    homeOf: (id) => homes.get(id),
    find: (id) => partitions.get(homes.get(id))?.get(id)?.record,

    /** Takes in a partition's stored text, and says whether it was sound. */
    absorb(slot, text) {
      const { entries, damaged } = parsePartition(collection, slot, text);
      partitions.set(slot, entries);
      for (const id of entries.keys()) homes.set(id, slot);
      return !damaged;
    },

    /** Keeps a damaged text, and winds the cursor back so that the server refills what was lost. */
    setAside: (slot, text) =>
      disk.tidy(
        [[keys.setAside(collection, slot, newId()), text]],
        adopt({ ...catalogue, cursor: 0 }),
        partitionWrites(asLoaded([slot])),
      ),

    /** Stores records in an order that a kill can cut anywhere, and gives what changed. */
    async place(records, origin) {
      const { changes, homes: newHomes, grown, pruned, final } = planPlacing(this, records, origin);
      if (final.size === 0) return changes;

      await disk.tidy(adopt(widened(catalogue, final, { hasMoves: pruned.size > 0 })));
      try {
        await disk.write(partitionWrites(grown));
      } catch (error) {
        // Part of it may have been written, and she is told that none was.
        await disk.tidy(partitionWrites(asLoaded(grown.keys())));
        throw error;
      }
      for (const [slot, entries] of final) partitions.set(slot, entries);
      for (const [id, slot] of newHomes) homes.set(id, slot);
      await disk.tidy(partitionWrites(pruned), adopt(narrowed(catalogue, final)));
      return changes;
    },

    /** Makes the catalogue exact for loaded `slots`. */
    review: (slots) => disk.tidy(adopt(narrowed(catalogue, asLoaded(slots)))),

    moveCursor: (cursor) => disk.tidy(adopt({ ...catalogue, cursor })),
  };
}
