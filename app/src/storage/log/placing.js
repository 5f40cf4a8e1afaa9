import { datesFiledUnder, isSameCopy, mergeCopies } from '@demilune/core/records';
import { slotOf } from './slots.js';

/** Every slot in which a copy of `record` says that it has been filed. */
export const slotsFiledUnder = (collection, record) =>
  datesFiledUnder(record).map((date) => slotOf(collection, date));

function settle(held, incoming, { fromServer }) {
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
 * Works out where `records`, her own edits or the server's, go on a shelf that has their slots
 * loaded. It gives `changes` (`{ before, after }`), `homes` (id to slot) and three maps of slot to
 * entries: `grown`, to write first; `pruned`, less the copies that moved away; and `final`, both.
 */
export function planPlacing(shelf, records, origin) {
  const grown = new Map();
  const homes = new Map();
  const departures = [];
  const changes = [];
  const entriesAt = (slot) => grown.get(slot) ?? shelf.loaded(slot);

  for (const incoming of records) {
    const { id } = incoming;
    const candidates = [
      homes.get(id) ?? shelf.homeOf(id),
      ...slotsFiledUnder(shelf.collection, incoming),
    ];
    const slots = [...new Set(candidates)].filter((slot) => entriesAt(slot)?.has(id));
    const held = slots.map((slot) => entriesAt(slot).get(id));
    const entry = settle(held, incoming, origin);
    const home = slotOf(shelf.collection, entry.record.date);
    const atHome = entriesAt(home).get(id);

    homes.set(id, home);
    departures.push(...slots.map((slot) => ({ slot, id })));
    if (held[0]?.record !== entry.record)
      changes.push({ before: held[0]?.record, after: entry.record });
    if (atHome?.record !== entry.record || atHome.pending !== entry.pending)
      grown.set(home, (grown.get(home) ?? new Map(shelf.loaded(home))).set(id, entry));
  }

  const pruned = new Map();
  for (const { slot, id } of departures) {
    if (slot === homes.get(id)) continue;
    if (!pruned.has(slot)) pruned.set(slot, new Map(entriesAt(slot)));
    pruned.get(slot).delete(id);
  }
  return { changes, homes, grown, pruned, final: new Map([...grown, ...pruned]) };
}
