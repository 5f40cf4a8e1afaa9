import { Problem } from '@demilune/core/problems';
import { fromFormatOne } from './fromFormatOne.js';

/**
 * `MIGRATIONS[n]({ disk, keys })` takes an account from format n to n + 1. The app can be killed
 * part-way, so a step must be safe to run again.
 */
const MIGRATIONS = { 1: fromFormatOne };

/** Brings an account's storage up to version `to`. What a newer app wrote is left untouched. */
export async function migrate({ disk, keys, from, to }, migrations = MIGRATIONS) {
  if (from > to) throw new Problem('newerData');
  for (let version = from; version < to; version += 1) {
    await migrations[version]({ disk, keys });
    await disk.write([[keys.format, String(version + 1)]]);
  }
}
