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
  const inTurn = pLimit(1);
  const store = createStore(() => defaults);
  const stored = { ...defaults };
  const names = Object.keys(defaults);
  const settled = () => inTurn(() => {});
  let isOpen = true;

  return {
    store,
    keys: names.map(keyOf),

    fill(texts) {
      for (const name of names) stored[name] = parseJson(texts.get(keyOf(name))) ?? defaults[name];
      store.setState(stored);
    },

    get: (name) => store.getState()[name],

    async set(name, value) {
      if (!isOpen) throw new Problem('signedOut');
      const written = inTurn(async () => {
        try {
          await disk.write([[keyOf(name), JSON.stringify(value ?? null)]]);
          stored[name] = value;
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
