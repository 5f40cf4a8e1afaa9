import { addDays, datesBetween } from '@demilune/core/dates';
import { COLLECTION_NAMES } from '@demilune/core/records';
import { EMPTY_PARTITION } from './partition.js';
import { slotsIn } from './slots.js';

const DAYS_BEHIND = 7;
const DAYS_AHEAD = 35;
const MIN_DAYS_LEFT = 5;

/**
 * iOS lists every key in one manifest, and rewrites it whole for each new key. So about once a month
 * this creates the coming weeks' partitions in one go, and drops the earlier ones that stayed empty.
 */
export async function reserveKeys({ store, disk, keys, values, today }) {
  const until = addDays(today, DAYS_AHEAD);
  const reservedUntil = values.get('reservedUntil');
  if (reservedUntil >= addDays(today, MIN_DAYS_LEFT) && reservedUntil <= addDays(until, 1)) return;

  const keysOf = (slotsOf) =>
    store
      .names()
      .flatMap((name) => slotsOf(store.of(name)).map((slot) => keys.partition(name, slot)));
  const dates = datesBetween(addDays(today, -DAYS_BEHIND), until);
  const coming = new Set(
    keysOf(({ collection, slotFor }) =>
      COLLECTION_NAMES.includes(collection) ? dates.map(slotFor) : [],
    ),
  );
  const filed = new Set(keysOf(({ catalogue }) => [...slotsIn(catalogue().filed)]));
  const stored = new Set(await disk.keysUnder(keys.partitions));

  const wanted = [...coming].filter((key) => !stored.has(key) && !filed.has(key));
  await disk.write(wanted.map((key) => [key, EMPTY_PARTITION]));
  const spare = await disk.read([...stored].filter((key) => !coming.has(key) && !filed.has(key)));
  await disk.remove([...spare.keys()].filter((key) => spare.get(key)?.trim() === EMPTY_PARTITION));
  await values.reserveKeys();
  await values.set('reservedUntil', until);
}
