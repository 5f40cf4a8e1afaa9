const LONGEST_INLINE_VALUE = 1024;

const isInline = (text) => text.length <= LONGEST_INLINE_VALUE;

// Apple's JSON writer escapes every slash.
const manifestOf = (texts) =>
  JSON.stringify(
    Object.fromEntries([...texts].map(([key, text]) => [key, isInline(text) ? text : null])),
  ).replaceAll('/', '\\/');

/**
 * AsyncStorage as RNCAsyncStorage.mm has it on iOS, over a Map of `texts`. One manifest holds every
 * key and every short value, and is rewritten whole when it changes; `bytesWritten` counts that too.
 *
 * Faults come on demand. Set `isFull` or `isUnreadable`. Add a key to `failingFiles`, and its next
 * read fails, after which it is forgotten. Set `writesLeft`, and every call after so many keys hangs,
 * as in a killed app.
 */
export function memoryStorage(texts = new Map()) {
  const never = () => new Promise(() => {});

  return {
    texts,
    isFull: false,
    isUnreadable: false,
    failingFiles: new Set(),
    writesLeft: Infinity,
    reads: [],
    writes: [],
    bytesWritten: 0,

    async multiGet(keys) {
      const failing = keys.filter((key) => this.failingFiles.delete(key));
      for (const key of failing) texts.delete(key);
      if (this.isUnreadable || failing.length > 0) throw new Error('Failed to read storage file.');
      this.reads.push(keys);
      return keys.map((key) => [key, texts.get(key) ?? null]);
    },

    getAllKeys: async () => [...texts.keys()],

    // Key by key, since neither iOS nor a browser writes several as one.
    async multiSet(entries) {
      let changesManifest = false;
      for (const [key, text] of entries) {
        if (this.writesLeft === 0) await never();
        if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        changesManifest ||= isInline(text) || isInline(texts.get(key) ?? '');
        if (!isInline(text)) this.bytesWritten += Buffer.byteLength(text);
        this.writesLeft -= 1;
        this.writes.push([key, text]);
        texts.set(key, text);
        this.onWrite?.();
      }
      if (changesManifest) this.bytesWritten += Buffer.byteLength(manifestOf(texts));
    },

    async multiRemove(keys) {
      if (this.writesLeft === 0) await never();
      for (const key of keys) texts.delete(key);
      this.bytesWritten += Buffer.byteLength(manifestOf(texts));
    },

    /** Fills the disk after `count` more keys have been written. */
    fillAfter(count) {
      const fullAt = this.writes.length + count;
      this.onWrite = () => {
        this.isFull ||= this.writes.length === fullAt;
      };
      this.onWrite();
    },
  };
}
