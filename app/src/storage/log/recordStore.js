import { COLLECTION_NAMES } from '@demilune/core/records';
import { createStore } from 'zustand/vanilla';
import { createCollectionStore } from './collectionStore.js';
import { readCatalogues } from './readCatalogues.js';
import { selectMerged } from './selectMerged.js';
import { slotsIn } from './slots.js';

/** An account's collections, loaded on demand, with any write that a kill cut short finished. */
export async function openRecordStore({ disk, keys, texts, now, newId }) {
  const stores = new Map();
  const damage = createStore(() => ({ foundAt: -Infinity }));

  /** Loads `[store, slots]` pairs with one read. */
  async function load(wanted) {
    const missing = wanted.flatMap(([store, slots]) =>
      [...new Set(slots)]
        .filter((slot) => !store.loaded(slot))
        .map((slot) => ({ store, slot, key: keys.partition(store.collection, slot) })),
    );
    const read = await disk.read([...new Set(missing.map(({ key }) => key))]);
    for (const { store, slot, key } of missing)
      if (!store.loaded(slot) && !(await store.load(slot, read.get(key))))
        damage.setState({ foundAt: now() });
  }

  const select = (collection, range) => selectMerged(stores.get(collection), range);

  async function read(queries) {
    const answers = queries.map((query) => select(...query));
    if (answers.every(({ records }) => records)) return answers.map(({ records }) => records);
    await load(
      queries.map(([collection], at) => [stores.get(collection), answers[at].missing ?? []]),
    );
    return read(queries);
  }

  /** Loads every partition that can hold a copy of one of `records`, and gives their store. */
  async function storeHolding(collection, records) {
    const store = stores.get(collection);
    // A copy filed where the server has never seen it is one that is still unsent.
    const slots = [...records.flatMap(store.slotsFiledUnder), ...slotsIn(store.catalogue().unsent)];
    await load([[store, slots]]);
    return store;
  }

  const write = async (collection, records, origin) =>
    (await storeHolding(collection, records)).write(records, origin);

  /** The copy now held of each of `records`, which may be a deletion marker or undefined. */
  async function find(collection, records) {
    const store = await storeHolding(collection, records);
    return records.map(({ id }) => store.entryOf(id)?.record);
  }

  async function discardUnsent(collection, isUnwanted) {
    const store = await storeHolding(collection, []);
    const slots = slotsIn(store.catalogue().unsent);
    return store.discard(slots, ({ record, pending }) => pending && isUnwanted(record));
  }

  async function countUnsent() {
    const wanted = [...stores.values()].map((store) => [
      store,
      [...slotsIn(store.catalogue().unsent)],
    ]);
    await load(wanted);
    let count = 0;
    for (const [store, slots] of wanted)
      for (const slot of slots)
        for (const { pending } of store.loaded(slot).values()) count += pending;
    return count;
  }

  async function finishWrites(store) {
    const slots = [...slotsIn(store.catalogue().writing)];
    if (slots.length === 0) return;
    await load([[store, slots]]);
    const records = slots.flatMap((slot) =>
      [...store.loaded(slot).values()].map(({ record }) => record),
    );
    const moved = records.filter(({ formerDates }) => formerDates);
    await write(store.collection, moved, { fromServer: false });
    await store.reindex(slots);
  }

  /** Opens collections by name. Those of a newer version are kept like any other. */
  async function open(names, cachedTexts) {
    if (names.every((name) => stores.has(name))) return;
    const catalogues = await readCatalogues([...stores.keys(), ...names], {
      disk,
      keys,
      texts: cachedTexts,
    });
    for (const [collection, catalogue] of catalogues) {
      if (stores.has(collection)) continue;
      stores.set(collection, createCollectionStore({ collection, catalogue, disk, keys, newId }));
      await finishWrites(stores.get(collection));
    }
  }

  await open(COLLECTION_NAMES, texts);
  return {
    names: () => [...stores.keys()],
    of: (collection) => stores.get(collection),
    loadAll: (name) => load([[stores.get(name), slotsIn(stores.get(name).catalogue().filed)]]),
    open,
    select,
    read,
    write,
    find,
    discardUnsent,
    countUnsent,
    damage,
  };
}
