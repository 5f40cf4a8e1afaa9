import { Problem } from '@demilune/core/problems';
import { nextChangeOrder } from '@demilune/core/profile';
import { COLLECTION_NAMES } from '@demilune/core/records';
import pLimit from 'p-limit';
import { createDrafts } from './drafts.js';
import { select } from './select.js';

/** Her log on this phone. Its reads and writes take turns, so each sees the whole of the last. */
export function createLog({ shelves, now, newId }) {
  const drafts = createDrafts({ now, newId });
  const queue = pLimit(1);
  const listeners = new Set();
  let isOpen = true;

  const inTurn =
    (work) =>
    (...given) =>
      isOpen ? queue(work, ...given) : Promise.reject(new Problem('signedOut'));

  async function place(collection, records, { fromServer }) {
    const changes = await shelves.place(collection, records, { fromServer });
    if (changes.length === 0) return;
    // Each in a promise of its own, so that a listener's fault cannot make a save look failed.
    [...listeners].forEach(async (listener) => listener({ collection, changes, fromServer }));
  }

  async function save(collection, record) {
    await place(collection, [record], { fromServer: false });
    return shelves.find(collection, record);
  }

  // A screen's copy may be stale: another phone can have edited, moved or deleted it since.
  async function currentCopy(collection, record) {
    if (!(await shelves.find(collection, record))) await shelves.read([[collection]]);
    return (await shelves.find(collection, record)) ?? record;
  }

  function alive(record) {
    if (record.deleted) throw new Problem('invalidRecord', { field: 'deleted' });
    return record;
  }

  async function add(collection, fields) {
    const record = drafts.added(collection, fields);
    return alive((await shelves.find(collection, record)) ?? (await save(collection, record)));
  }

  return {
    add: inTurn(add),

    update: inTurn(async (collection, record, fields) => {
      const held = alive(await currentCopy(collection, record));
      return save(collection, drafts.edited(collection, held, fields));
    }),

    remove: inTurn(async (collection, record) => {
      const held = await currentCopy(collection, record);
      if (!held.deleted) await save(collection, drafts.deleted(held));
    }),

    restore: inTurn((collection, { id: _, ...fields }) => add(collection, fields)),

    saveSettings: inTurn(async (settings) => {
      const [changes] = await shelves.read([['changes']]);
      return add('changes', { ...settings, order: nextChangeOrder(changes, now()) });
    }),

    read: inTurn(async (collection, range) => (await shelves.read([[collection, range]]))[0]),

    /** Answers several `[collection, range]` queries with shared reads. */
    readAll: inTurn(shelves.read),

    /** The same as `read` if that needs nothing from storage, and otherwise undefined. */
    peek: (collection, range) => select(shelves.of(collection), range).records,

    cursor: () =>
      Object.fromEntries(
        COLLECTION_NAMES.map((name) => [name, shelves.of(name).catalogue().cursor]),
      ),

    /** Takes in copies that the server holds, then moves the cursor on `from` the one sent. */
    receive: inTurn(async (collection, records, { from, to }) => {
      if (records.length > 0) await place(collection, records, { fromServer: true });
      // Damage found in the meantime has wound the cursor back, and there it must stay.
      const shelf = shelves.of(collection);
      if (from !== to && shelf.catalogue().cursor === from) await shelf.moveCursor(to);
    }),

    /** Tells `listener({ collection, changes, fromServer })` of every stored change. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** A store whose `foundAt` is when a damaged partition was last met. */
    damage: shelves.damage,

    isOpen: () => isOpen,

    /** Refuses new work, and resolves when the work already taken on is done. */
    close() {
      isOpen = false;
      return queue(() => listeners.clear());
    },
  };
}
