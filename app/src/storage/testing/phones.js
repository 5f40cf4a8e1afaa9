import { randomUUID } from 'node:crypto';
import { handle, input } from '../../../../functions/src/sync/syncLogs.js';
import { memoryFirestore } from '../../../../functions/src/sync/testing/memoryFirestore.js';
import { openAccount } from '../account.js';
import { accountKeys } from '../keys.js';
import { createSync } from '../sync/createSync.js';
import { memoryStorage } from './memoryStorage.js';

const UID = 'ana';
export const KEYS = accountKeys(UID);
export const TODAY = '2027-03-24';
export const NOON = new Date(`${TODAY}T12:00:00`).getTime();

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** The real syncLogs over a Firestore in memory, as `send(request, uid of the token)`. */
export function aServer(pageLimits) {
  const ports = { db: memoryFirestore() };
  return async (request, uid = request.account) =>
    overTheWire(await handle({ input: input.parse(overTheWire(request)), uid }, ports, pageLimits));
}

/** The real log and sync over a storage in memory. `restart()` opens the same storage afresh. */
export async function aPhone(given = {}) {
  const parts = {
    storage: memoryStorage(),
    uid: UID,
    now: () => NOON,
    newId: randomUUID,
    ...given,
  };
  const account = await openAccount(parts);
  return {
    ...account,
    storage: parts.storage,
    sync: createSync({ ...parts, account }),
    restart: () => aPhone({ ...parts, storage: memoryStorage(parts.storage.texts) }),
  };
}

export const aDrink = (date = TODAY, ml = 250) => ({ at: `${date}T09:00:00Z`, ml });

export const anOpenFast = (date = TODAY, clock = '08:00') => ({
  start: `${date}T${clock}:00Z`,
  end: null,
  targetHours: 16,
  state: 'fasting',
});
