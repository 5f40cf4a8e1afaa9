import { Problem } from '@demilune/core/problems';

// AsyncStorage has no error codes. These are the words of Android and the browsers; iOS gives none.
const OUT_OF_SPACE = /SQLITE_FULL|disk is full|no space|quota/i;

/**
 * iOS keeps every shorter value inside one manifest, which it rewrites whole on each change.
 * Padded with spaces to this length, a value gets a file of its own and is still the same JSON.
 */
export const OWN_FILE_LENGTH = 1025;

async function reading(read) {
  try {
    return await read();
  } catch (cause) {
    throw new Problem('readFailed', {}, { cause });
  }
}

/** Runs a write, and names its failure. */
export async function runWrite(write) {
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
  const deferred = [];

  async function store(entries) {
    const padded = entries.map(([key, text]) => [key, text.padEnd(OWN_FILE_LENGTH)]);
    if (padded.length > 0) await runWrite(() => storage.multiSet(padded));
  }

  async function flushDeferred() {
    while (deferred.length > 0) {
      await store(deferred[0]);
      deferred.shift();
    }
  }

  return {
    read: (keys) =>
      reading(async () => new Map(keys.length > 0 ? await storage.multiGet(keys) : [])),

    keysUnder: (prefix) =>
      reading(async () => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))),

    async write(entries) {
      await flushDeferred();
      await store(entries);
    },

    /** For bookkeeping, which must fail no read or save: if refused, it goes before the next write. */
    async writeOrDefer(...batches) {
      deferred.push(...batches);
      await flushDeferred().catch(() => {});
    },

    async remove(keys) {
      if (keys.length > 0) await runWrite(() => storage.multiRemove(keys));
    },
  };
}
