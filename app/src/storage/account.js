import { COLLECTION_NAMES, FORMAT_VERSION } from '@demilune/core/records';
import { createValues } from './createValues.js';
import { createDisk } from './disk.js';
import { ACCOUNT_VALUES, accountKeys } from './keys.js';
import { createLog } from './log/createLog.js';
import { openRecordStore } from './log/recordStore.js';
import { migrate } from './migrations/index.js';

/** Opens one account's `{ uid, log, values, close }` with a single read, and none of her records. */
export async function openAccount({ storage, uid, now, newId }) {
  const disk = createDisk(storage);
  const keys = accountKeys(uid);
  const values = createValues({ storage, defaults: ACCOUNT_VALUES, keyOf: keys.value });
  const headKeys = [
    keys.format,
    keys.collections,
    ...COLLECTION_NAMES.map(keys.catalogue),
    ...values.keys,
  ];

  let texts = await disk.read(headKeys);
  // With no version the account is new, or iOS has lost the key, and every step is safe for both.
  const version = Number(texts.get(keys.format)) || 1;
  if (version !== FORMAT_VERSION) {
    await migrate({ disk, keys, from: version, to: FORMAT_VERSION });
    texts = await disk.read(headKeys);
  }

  values.fill(texts);
  const store = await openRecordStore({ disk, keys, texts, now, newId });
  const log = createLog({ store, disk, keys, values, now, newId });
  return { uid, log, values, close: () => log.close().then(values.close) };
}

/** Removes all that is stored for an account that is not open. */
export async function eraseAccount({ storage, uid }) {
  const disk = createDisk(storage);
  const keys = accountKeys(uid);
  // The sync cursors go first, so that a half-erased account is refilled.
  await disk.remove([keys.value('firstPageLoaded'), ...COLLECTION_NAMES.map(keys.catalogue)]);
  await disk.remove(await disk.keysUnder(keys.prefix));
}
