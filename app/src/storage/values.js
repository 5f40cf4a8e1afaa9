import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { createValues } from './createValues';
import { createDisk } from './disk';
import { ACCOUNT_VALUES, DEVICE_VALUES, deviceKey } from './keys';
import { currentAccount, useAccountValues } from './openLog';

function valuesByName(defaults, store, set) {
  const handleOf = (name) => ({
    get: () => store.getState()[name],
    set: async (value) => set(name, value),
    use: function useValue() {
      return useStore(store, (values) => values[name]);
    },
    subscribe: (listener) =>
      store.subscribe((values, last) => values[name] !== last[name] && listener(values[name])),
  });
  const handles = new Map(Object.keys(defaults).map((name) => [name, handleOf(name)]));
  return (name) => {
    if (!handles.has(name)) throw new Error(`"${name}" is not listed in storage/keys.js`);
    return handles.get(name);
  };
}

const device = createValues({ storage: AsyncStorage, defaults: DEVICE_VALUES, keyOf: deviceKey });

export async function loadDeviceValues() {
  await device.settled();
  device.fill(await createDisk(AsyncStorage).read(device.keys));
}

/** Each gives the `{ get, set, use, subscribe }` of a value named in keys.js. */
export const deviceValue = valuesByName(DEVICE_VALUES, device.store, device.set);
export const accountValue = valuesByName(ACCOUNT_VALUES, useAccountValues, (name, value) =>
  currentAccount().values.set(name, value),
);
