import { COLLECTION_NAMES } from '@demilune/core/records';
import { createStore } from 'zustand/vanilla';
import { catalogueOf, parseCatalogue } from './catalogue.js';
import { slotsFiledUnder } from './placing.js';
import { select } from './select.js';
import { createShelf } from './shelf.js';
import { slotsIn } from './slots.js';

async function readCatalogues({ disk, keys, texts }) {
  const catalogues = new Map(
    COLLECTION_NAMES.map((name) => [name, parseCatalogue(texts.get(keys.catalogue(name)))]),
  );
  const lost = COLLECTION_NAMES.filter((name) => !catalogues.get(name));
  if (lost.length === 0) return catalogues;

  const stored = await disk.keysUnder(keys.prefix);
  for (const name of lost) {
    const prefix = keys.partition(name, '');
    const own = stored.filter((key) => key.startsWith(prefix));
    catalogues.set(name, catalogueOf(own.map((key) => key.slice(prefix.length))));
  }
  await disk.tidy(lost.map((name) => [keys.catalogue(name), JSON.stringify(catalogues.get(name))]));
  return catalogues;
}

/** An account's collections, loaded on demand, with any move that a kill cut short finished. */
export async function openShelves({ disk, keys, texts, now, newId }) {
  const shelves = new Map();
  for (const [collection, catalogue] of await readCatalogues({ disk, keys, texts }))
    shelves.set(collection, createShelf({ collection, catalogue, disk, keys, newId }));
  const damage = createStore(() => ({ foundAt: -Infinity }));

  /** Loads `[shelf, slots]` pairs with one read. */
  async function load(wanted) {
    const missing = wanted.flatMap(([shelf, slots]) =>
      [...new Set(slots)]
        .filter((slot) => !shelf.loaded(slot))
        .map((slot) => ({ shelf, slot, key: keys.partition(shelf.collection, slot) })),
    );
    if (missing.length === 0) return;
    const read = await disk.read(missing.map(({ key }) => key));
    for (const { shelf, slot, key } of missing) {
      if (shelf.absorb(slot, read.get(key))) continue;
      await shelf.setAside(slot, read.get(key));
      damage.setState({ foundAt: now() });
    }
  }

  async function read(queries) {
    const answers = queries.map(([collection, range]) => select(shelves.get(collection), range));
    if (answers.every(({ records }) => records)) return answers.map(({ records }) => records);
    await load(
      queries.map(([collection], at) => [shelves.get(collection), answers[at].missing ?? []]),
    );
    return read(queries);
  }

  /** Loads every partition that can hold a copy of one of `records`, and gives their shelf. */
  async function shelfHolding(collection, records) {
    const shelf = shelves.get(collection);
    const named = records.flatMap((record) => slotsFiledUnder(collection, record));
    // A copy filed where the server has never seen it is one that is still unsent.
    await load([[shelf, [...named, ...slotsIn(shelf.catalogue().unsent)]]]);
    return shelf;
  }

  const place = async (collection, records, origin) =>
    (await shelfHolding(collection, records)).place(records, origin);

  /** The copy now held of `record`, which may be a deletion marker. */
  const find = async (collection, record) =>
    (await shelfHolding(collection, [record])).find(record.id);

  async function finishMoves(shelf) {
    const slots = [...slotsIn(shelf.catalogue().moving)];
    if (slots.length === 0) return;
    await load([[shelf, slots]]);
    const records = slots.flatMap((slot) =>
      [...shelf.loaded(slot).values()].map(({ record }) => record),
    );
    const moved = records.filter(({ formerDates }) => formerDates);
    await place(shelf.collection, moved, { fromServer: false });
    await shelf.review(slots);
  }

  for (const shelf of shelves.values()) await finishMoves(shelf);
  return { of: (collection) => shelves.get(collection), read, place, find, damage };
}
