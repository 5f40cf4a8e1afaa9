import { datesFiledUnder, deletionOf } from '@demilune/core/records';
import { afterWriting, beforeWriting } from './catalogue.js';
import { EMPTY_PARTITION, parsePartition, partitionText } from './partition.js';
import { planWrites } from './planWrites.js';
import { hasSlot, slotOf, withSlots } from './slots.js';

/** One collection: its catalogue, the partitions loaded so far, and the order of their writes. */
export function createCollectionStore({ collection, catalogue: opened, disk, keys, newId }) {
  const partitions = new Map();
  const slotsById = new Map();
  let catalogue = opened;

  const partitionWrites = (bySlot) =>
    [...bySlot].map(([slot, entries]) => [
      keys.partition(collection, slot),
      partitionText(entries),
    ]);
  const asLoaded = (slots) => new Map([...slots].map((slot) => [slot, partitions.get(slot)]));
  const slotFor = (date) => slotOf(collection, date, catalogue.filed);

  /** Changes the catalogue, and gives the write that this calls for, if any. */
  function changeCatalogue(fields) {
    const lastText = JSON.stringify(catalogue);
    catalogue = { ...catalogue, ...fields };
    const text = JSON.stringify(catalogue);
    return text === lastText ? [] : [[keys.catalogue(collection), text]];
  }

  /** Keeps a damaged text, and winds the cursor back so that the server refills what it has. */
  function quarantine(slot, text, { isRestorable }) {
    const isLoss = !isRestorable && hasSlot(catalogue.unsent, slot);
    return disk.writeOrDefer(
      text ? [[keys.quarantine(collection, slot, newId()), text]] : [],
      changeCatalogue({ cursor: 0, lost: withSlots(catalogue.lost, isLoss ? [slot] : []) }),
      partitionWrites(asLoaded([slot])),
    );
  }

  /** Puts `slots` back as they were. One that was never written is left, so this needs no room. */
  async function rollBack(slots) {
    const writes = partitionWrites(asLoaded(slots));
    const stored = await disk.read(writes.map(([key]) => key)).catch(() => new Map());
    await disk.writeOrDefer(writes.filter(([key]) => stored.get(key) !== null));
  }

  return {
    collection,
    catalogue: () => catalogue,
    loaded: (slot) => partitions.get(slot),
    slotFor,
    slotHolding: (id) => slotsById.get(id),
    entryOf: (id) => partitions.get(slotsById.get(id))?.get(id),

    /** Every slot in which a copy of `record` says that it has been filed. */
    slotsFiledUnder: (record) => datesFiledUnder(record).map(slotFor),

    /** Takes in a partition's stored text, or null if it has none, and says whether it was sound. */
    async load(slot, text) {
      // iOS forgets a key whose file it once fails to read, so a missing partition is not empty.
      const ifMissing = hasSlot(catalogue.filed, slot) ? '' : EMPTY_PARTITION;
      const parsed = parsePartition(collection, slot, text ?? ifMissing);
      partitions.set(slot, parsed.entries);
      for (const id of parsed.entries.keys()) slotsById.set(id, slot);
      if (parsed.damaged) await quarantine(slot, text, parsed);
      return !parsed.damaged;
    },

    /** Stores records in an order that a kill can cut anywhere, and gives what changed. */
    async write(records, origin) {
      const { changes, destinations, grown, pruned, final } = planWrites(this, records, origin);
      if (final.size === 0) return changes;

      const hasMoves = pruned.size > 0;
      await disk.writeOrDefer(changeCatalogue(beforeWriting(catalogue, final, { hasMoves })));
      try {
        await disk.write(partitionWrites(grown));
      } catch (error) {
        // Part of it may have been written, so it is rolled back before the failure is reported.
        await rollBack(grown.keys());
        throw error;
      }
      for (const [slot, entries] of final) partitions.set(slot, entries);
      for (const [id, slot] of destinations) slotsById.set(id, slot);
      await disk.writeOrDefer(
        partitionWrites(pruned),
        changeCatalogue(afterWriting(catalogue, final)),
      );
      return changes;
    },

    /** Takes the entries that `isUnwanted` out of loaded `slots`, with no marker, and gives the changes. */
    async discard(slots, isUnwanted) {
      const [rest, changes] = [new Map(), []];
      for (const [slot, entries] of asLoaded(slots)) {
        const unwanted = [...entries.values()].filter(isUnwanted);
        if (unwanted.length === 0) continue;
        rest.set(slot, new Map([...entries].filter(([, entry]) => !isUnwanted(entry))));
        for (const { record } of unwanted)
          changes.push({ before: record, after: deletionOf(record) });
      }
      await disk.write(partitionWrites(rest));
      for (const [slot, entries] of rest) partitions.set(slot, entries);
      await this.reindex(rest.keys());
      return changes;
    },

    /** Makes the catalogue exact for loaded `slots`. */
    reindex: (slots) =>
      disk.writeOrDefer(changeCatalogue(afterWriting(catalogue, asLoaded(slots)))),

    updateCatalogue: (fields) => disk.writeOrDefer(changeCatalogue(fields)),
  };
}
