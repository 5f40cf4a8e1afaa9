import { randomUUID } from 'node:crypto';
import { Problem } from '@demilune/core/problems';
import { bytesOf } from '@demilune/core/sync';
import { handle, input } from '../../../../functions/src/sync/syncLogs.js';
import { memoryFirestore } from '../../../../functions/src/sync/testing/memoryFirestore.js';
import { openAccount } from '../account.js';
import { accountKeys } from '../keys.js';
import { createPhotos } from '../photos/createPhotos.js';
import { createSync } from '../sync/createSync.js';
import { memoryStorage } from './memoryStorage.js';

const UID = 'ana';
export const KEYS = accountKeys(UID);
export const TODAY = '2027-03-24';
export const NOON = new Date(`${TODAY}T12:00:00`).getTime();

const jsonRoundTrip = (value) => JSON.parse(JSON.stringify(value));

/** The real syncLogs over a Firestore in memory, as `send(request, uid of the token)`. */
export function aServer({ pageLimits, now = () => NOON, db = memoryFirestore(now) } = {}) {
  const ports = { db, now };
  return async (request, uid = request.account) =>
    jsonRoundTrip(
      await handle({ input: input.parse(jsonRoundTrip(request)), uid }, ports, pageLimits),
    );
}

/** A phone's `send` and `now` on a line of so many kbit/s, with the app's 20 s limit on a call. */
export function slowLink(server, kbits) {
  const [latencyMs, limitMs] = [1000, 20_000];
  let time = NOON;
  async function send(request) {
    const page = await server(request);
    const ms = Math.round(latencyMs + (bytesOf([request, page]) * 8) / kbits);
    time += Math.min(ms, limitMs);
    if (ms > limitMs) throw new Problem('tooSlow');
    return page;
  }
  return { send, now: () => time };
}

/** A MediaStore over a Map, `uploaded`. */
export const memoryMedia = (uploaded = new Map()) => ({
  uploaded,
  async put(uri, { photoId }) {
    uploaded.set(photoId, uri);
    return photoId;
  },
  async url(photoKey) {
    if (!uploaded.has(photoKey)) throw new Problem('photoMissing');
    return uploaded.get(photoKey);
  },
  remove: async (photoKey) => uploaded.delete(photoKey),
});

const memoryFiles = (kept) => ({
  keep: async (name, uri) => kept.set(name, uri),
  uriOf: async (name) => kept.get(name),
  remove: async (name) => kept.delete(name),
});

/** The real log, photos and sync over a storage in memory. `restart()` opens it afresh. */
export async function aPhone(given = {}) {
  const parts = {
    storage: memoryStorage(),
    keptPhotos: new Map(),
    media: memoryMedia(),
    uid: UID,
    now: () => NOON,
    newId: randomUUID,
    ...given,
  };
  const account = await openAccount(parts);
  await account.log.reserveKeys();
  const photos = createPhotos({ ...parts, account, files: memoryFiles(parts.keptPhotos) });
  return {
    ...account,
    photos,
    keptPhotos: parts.keptPhotos,
    storage: parts.storage,
    sync: createSync({ ...parts, account, photos }),
    restart: () => aPhone({ ...parts, storage: memoryStorage(parts.storage.texts) }),
  };
}

export async function syncOneByOne(...phones) {
  for (const { sync } of phones) await sync.run();
}

export const aDrink = (date = TODAY, ml = 250) => ({ at: `${date}T09:00:00Z`, ml });

export const anOpenFast = (date = TODAY, clock = '08:00') => ({
  start: `${date}T${clock}:00Z`,
  end: null,
  targetHours: 16,
  state: 'fasting',
});
