import { dateOf } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { asStored, photosOf, withPhotoKeys } from '@demilune/core/records';
import pLimit from 'p-limit';
import { createBulkCommands } from './bulkCommands.js';
import { createCommands } from './commands.js';
import { keepPastBudgets } from './keepPastBudgets.js';
import { keepOrphanedEdits } from './orphanedEdits.js';
import { reserveKeys } from './reserveKeys.js';

/** Her log on this phone. Reads and writes are queued, so each sees all of the one before. */
export function createLog({ store, disk, keys, values, now, newId }) {
  const oneAtATime = pLimit(1);
  const listeners = new Set();
  let isOpen = true;

  const queue = (work) => (isOpen ? oneAtATime(work) : Promise.reject(new Problem('signedOut')));
  const queued =
    (work) =>
    (...given) =>
      queue(() => work(...given));

  function notifyListeners(collection, changes, { fromServer }) {
    if (changes.length === 0) return;
    // Each in a promise of its own, so that a listener's fault cannot make a save look failed.
    [...listeners].forEach(async (listener) => listener({ collection, changes, fromServer }));
  }

  async function write(collection, records, origin) {
    if (records.length > 0)
      notifyListeners(collection, await store.write(collection, records, origin), origin);
  }

  async function save(collection, records) {
    await keepPastBudgets({ store, saveSettings: commands.saveSettings, now }, collection, records);
    await write(collection, records, { fromServer: false });
  }

  const commands = createCommands({ store, save, now, newId });

  return {
    ...Object.fromEntries(Object.entries(commands).map(([name, run]) => [name, queued(run)])),
    ...createBulkCommands({ store, save, queue, now, newId }),

    read: queued(async (collection, range) => {
      await store.open([collection]);
      return (await store.read([[collection, range]]))[0];
    }),

    /** Answers several `[collection, range]` queries with shared reads. */
    readAll: queued(store.read),

    /** The same as `read` if that needs nothing from storage, and otherwise undefined. */
    peek: (collection, range) => store.select(collection, range).records,

    /** The name of every collection on this phone, those of a newer version too. */
    collections: store.names,

    catalogueOf: (collection) => store.of(collection).catalogue(),
    countUnsent: queued(store.countUnsent),
    isUnsent: (collection, { id }) => Boolean(store.of(collection).entryOf(id)?.pending),

    /** Gives an uploaded photo its key in the records that wait for it. This is not an edit. */
    noteUpload: queued(async (collection, uploaded) => {
      const isThisPhoto = ({ photoId }) => photoId === uploaded.photoId;
      const keyOf = (photo) => (isThisPhoto(photo) ? uploaded : photo).photoKey;
      const [unfinished] = await store.read([[collection, { mark: 'unfinished' }]]);
      const waiting = unfinished.filter((record) => photosOf(record).some(isThisPhoto));
      const keyed = asStored(waiting.map((record) => withPhotoKeys(record, keyOf)));
      await write(collection, keyed, { fromServer: false });
    }),

    /**
     * Takes out an import that was never sent. Another phone may have imported the same records,
     * so this leaves no deletion markers, and spares whatever has come from the server.
     */
    discardImport: queued(async (id) => {
      const isOfImport = (record) => [record.importId, record.id].includes(id);
      for (const collection of store.names())
        notifyListeners(collection, await store.discardUnsent(collection, isOfImport), {
          fromServer: false,
        });
    }),

    /** Takes in copies that the server holds, then moves the cursor on `from` the one sent. */
    receive: queued(async (collection, records, { from = 0, to, serverCursor = to }) => {
      await store.open([collection]);
      await keepOrphanedEdits({ store, values }, collection, records);
      await write(collection, records, { fromServer: true });
      // Damage found in the meantime has reset the cursor, which must not be moved on.
      const { cursor } = store.of(collection).catalogue();
      await store
        .of(collection)
        .updateCatalogue({ cursor: cursor === from ? to : cursor, serverCursor });
    }),

    /** Notes that she has been told what damage took from `collection`. */
    clearLosses: queued((collection) => store.of(collection).updateCatalogue({ lost: {} })),

    /** Never fails: without it a save is only slower. */
    reserveKeys: () =>
      queue(() => reserveKeys({ store, disk, keys, values, today: dateOf(now()) })).catch(() => {}),

    /** Tells `listener({ collection, changes, fromServer })` of every stored change. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** A store whose `foundAt` is when a damaged partition was last met. */
    damage: store.damage,

    isOpen: () => isOpen,

    /** Refuses new work, and resolves when the work already taken on is done. */
    close() {
      isOpen = false;
      return oneAtATime(() => listeners.clear());
    },
  };
}
