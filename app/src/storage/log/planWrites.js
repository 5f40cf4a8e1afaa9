import { isSameCopy, mergeCopies } from '@demilune/core/records';

function mergedEntry(held, incoming, { fromServer }) {
  const copies = held.map(({ record }) => record);
  const merged = copies.reduce((winner, copy) => mergeCopies(copy, winner), incoming);
  const isAheadOfServer = held.some(({ pending }) => pending) && !isSameCopy(merged, incoming);
  return {
    // An unchanged record keeps its identity, so that no screen is redrawn for it.
    record: copies.find((copy) => isSameCopy(copy, merged)) ?? merged,
    pending: !fromServer || isAheadOfServer,
  };
}

/**
 * Works out where `records`, her own edits or the server's, go in a collection that has their slots
 * loaded. It gives `changes` (`{ before, after }`), `destinations` (id to slot) and three maps of slot
 * to entries: `grown`, to write first; `pruned`, less the copies that moved away; and `final`, both.
 */
export function planWrites(store, records, origin) {
  const grown = new Map();
  const destinations = new Map();
  const departures = [];
  const changes = [];
  const entriesAt = (slot) => grown.get(slot) ?? store.loaded(slot);

  for (const incoming of records) {
    const { id } = incoming;
    const candidates = [
      destinations.get(id) ?? store.slotHolding(id),
      ...store.slotsFiledUnder(incoming),
    ];
    const slots = [...new Set(candidates)].filter((slot) => entriesAt(slot)?.has(id));
    const held = slots.map((slot) => entriesAt(slot).get(id));
    const entry = mergedEntry(held, incoming, origin);
    const destination = store.slotFor(entry.record.date);
    const there = entriesAt(destination).get(id);

    destinations.set(id, destination);
    departures.push(...slots.map((slot) => ({ slot, id })));
    if (held[0]?.record !== entry.record)
      changes.push({ before: held[0]?.record, after: entry.record });
    if (there?.record === entry.record && there.pending === entry.pending) continue;
    if (!grown.has(destination)) grown.set(destination, new Map(store.loaded(destination)));
    grown.get(destination).set(id, entry);
  }

  const pruned = new Map();
  for (const { slot, id } of departures) {
    if (slot === destinations.get(id)) continue;
    if (!pruned.has(slot)) pruned.set(slot, new Map(entriesAt(slot)));
    pruned.get(slot).delete(id);
  }
  return { changes, destinations, grown, pruned, final: new Map([...grown, ...pruned]) };
}
