import { Problem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createDisk } from './disk.js';
import { parseJson } from './json.js';

/**
 * Small values outside the log, as a zustand `store`. A new value shows at once, so that two quick
 * changes build on each other, and is taken back if it cannot be stored.
 */
export function createValues({ storage, defaults, keyOf }) {
  const disk = createDisk(storage);
  const oneAtATime = pLimit(1);
  const store = createStore(() => defaults);
  const stored = { ...defaults };
  const names = Object.keys(defaults);
  const settled = () => oneAtATime(() => {});
  const keyless = new Set();
  let isOpen = true;

  return {
    store,
    keys: names.map(keyOf),

    fill(texts) {
      for (const name of names) stored[name] = parseJson(texts.get(keyOf(name))) ?? defaults[name];
      for (const name of names) if (!texts.get(keyOf(name))) keyless.add(name);
      store.setState(stored);
    },

    /** Creates the keys of values never yet set, since on iOS a new key is a costly write. */
    reserveKeys: () =>
      oneAtATime(async () => {
        await disk.write([...keyless].map((name) => [keyOf(name), 'null']));
        keyless.clear();
      }),

    get: (name) => store.getState()[name],

    async set(name, value) {
      if (!isOpen) throw new Problem('signedOut');
      const written = oneAtATime(async () => {
        try {
          await disk.write([[keyOf(name), JSON.stringify(value ?? null)]]);
          stored[name] = value;
          keyless.delete(name);
        } catch (error) {
          if (store.getState()[name] === value) store.setState({ [name]: stored[name] });
          throw error;
        }
      });
      store.setState({ [name]: value });
      return written;
    },

    settled,

    close() {
      isOpen = false;
      return settled();
    },
  };
}
