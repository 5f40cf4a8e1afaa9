/**
 * AsyncStorage over a Map of `texts`, with faults on demand: set `isFull` or `isUnreadable`, or set
 * `writesLeft` and every call after so many keys hangs, as in a killed app. It also keeps count.
 */
export function memoryStorage(texts = new Map()) {
  const never = () => new Promise(() => {});

  return {
    texts,
    isFull: false,
    isUnreadable: false,
    writesLeft: Infinity,
    reads: [],
    writes: [],

    async multiGet(keys) {
      if (this.isUnreadable) throw new Error('Failed to read storage file.');
      this.reads.push(keys);
      return keys.map((key) => [key, texts.get(key) ?? null]);
    },

    getAllKeys: async () => [...texts.keys()],

    // Key by key, since neither iOS nor a browser writes several as one.
    async multiSet(entries) {
      for (const [key, text] of entries) {
        if (this.writesLeft === 0) await never();
        if (this.isFull) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        this.writesLeft -= 1;
        this.writes.push([key, text]);
        texts.set(key, text);
        this.onWrite?.();
      }
    },

    async multiRemove(keys) {
      for (const key of keys) texts.delete(key);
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
