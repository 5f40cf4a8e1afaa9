import { Problem } from '@demilune/core/problems';

// AsyncStorage has no error codes. These are the words of Android and the browsers; iOS gives none.
const OUT_OF_SPACE = /SQLITE_FULL|disk is full|no space|quota/i;

async function reading(read) {
  try {
    return await read();
  } catch (cause) {
    throw new Problem('readFailed', {}, { cause });
  }
}

/** Runs a write, and names its failure. */
export async function writing(write) {
  try {
    return await write();
  } catch (cause) {
    throw new Problem(OUT_OF_SPACE.test(cause) ? 'storageFull' : 'saveFailed', {}, { cause });
  }
}

/**
 * AsyncStorage with its failures named and its writes kept in order, for one writer at a time.
 * A failed write leaves it as a kill would, so the log has only one kind of accident to survive.
 */
export function createDisk(storage) {
  const owed = [];

  async function store(entries) {
    if (entries.length > 0) await writing(() => storage.multiSet(entries));
  }

  async function payOwed() {
    while (owed.length > 0) {
      await store(owed[0]);
      owed.shift();
    }
  }

  return {
    read: (keys) => reading(async () => new Map(await storage.multiGet(keys))),

    keysUnder: (prefix) =>
      reading(async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))),

    async write(entries) {
      await payOwed();
      await store(entries);
    },

    /** Housekeeping, which fails no read or save: if it is refused, it goes before the next write. */
    async tidy(...steps) {
      owed.push(...steps);
      await payOwed().catch(() => {});
    },

    async remove(keys) {
      if (keys.length > 0) await writing(() => storage.multiRemove(keys));
    },
  };
}
