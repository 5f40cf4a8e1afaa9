import {
  COLLECTION_NAMES,
  FORMAT_VERSION,
  isSameCopy,
  mergeCopies,
  photoName,
  photosOf,
} from '@demilune/core/records';
import { bytesOf, QUOTA } from '@demilune/core/sync';
import { noteRelease } from '../media/uploads.js';
import { accountRef, refuseIfDeleted } from '../platform/account.js';
import { recordIn, recordsRef } from './stored.js';

// About what Firestore adds to a document for its name, so that tiny records count too.
const DOCUMENT_BYTES = 150;
// Format 1 kept no total, so it is estimated from how many records were written.
const AVERAGE_RECORD_BYTES = 500;

const sizeOf = (record) => (record ? bytesOf(record) + DOCUMENT_BYTES : 0);

/** `seq` has a counter for each collection; `corrections` are those of clockErrors.js that wait. */
function accountIn(snapshot) {
  refuseIfDeleted(snapshot);
  const { seq, format, recordBytes, corrections = [] } = snapshot.data() ?? {};
  const counters = COLLECTION_NAMES.map((name) => [name, seq?.[name] ?? 0]);
  return {
    seq: Object.fromEntries(counters),
    format: format ?? (seq ? 1 : FORMAT_VERSION),
    recordBytes:
      recordBytes ?? counters.reduce((sum, [, count]) => sum + count * AVERAGE_RECORD_BYTES, 0),
    corrections,
  };
}

/** The photos that one of `copies` showed and `merged` does not. */
function releasedPhotos(copies, merged) {
  const shown = photosOf(merged).map(photoName);
  const named = copies.flatMap((copy) => copy.photoIds ?? photosOf(copy).map(photoName));
  return new Set(named.filter((name) => !shown.includes(name)));
}

/**
 * Merges items into her records, and numbers each one that changes from its collection's counter.
 * Gives the `account` afterwards, the items that were `overQuota`, and what was `written`, as
 * `{ collection, id, seq, isNew, isAsSent }`. `accountFields(account, written)` gives further fields
 * to store on the account in the same transaction.
 */
export async function storePush({ db, now }, uid, items, accountFields) {
  const accountDocument = accountRef(db, uid);
  const refs = items.map(({ collection, record }) =>
    recordsRef(db, uid, collection).doc(record.id),
  );
  return db.runTransaction(async (transaction) => {
    const [accountSnapshot, ...snapshots] = await transaction.getAll(accountDocument, ...refs);
    const account = accountIn(accountSnapshot);
    const [written, overQuota] = [[], []];

    function store(item, at) {
      const { collection, record } = item;
      // What she wrote to Firestore herself has no number, and has not been counted.
      const held = recordIn(collection, snapshots[at]);
      const counted = snapshots[at].get('seq') && held;
      const merged = mergeCopies(held ?? record, record);
      const growth = sizeOf(merged) - sizeOf(counted);
      const isDeletion = merged.deleted && counted;
      if (growth > 0 && !isDeletion && account.recordBytes + growth > QUOTA.recordBytes) {
        overQuota.push(item);
        return;
      }
      for (const photo of releasedPhotos([held ?? record, record], merged))
        noteRelease(transaction, accountDocument, photo, now());
      if (counted && isSameCopy(held, merged)) return;

      account.recordBytes += growth;
      const seq = (account.seq[collection] += 1);
      transaction.set(refs[at], { ...merged, seq });
      written.push({
        collection,
        id: record.id,
        seq,
        isNew: !held,
        isAsSent: isSameCopy(merged, record),
      });
    }

    items.forEach(store);
    Object.assign(account, accountFields?.(account, written));
    if (!isSameCopy(account, accountIn(accountSnapshot)))
      transaction.set(accountDocument, account, { merge: true });
    return { account, written, overQuota };
  });
}

/** What `storePush` gives when there is nothing to store, at the cost of one read. */
export const nothingPushed = async ({ db }, uid) => ({
  account: accountIn(await accountRef(db, uid).get()),
  written: [],
  overQuota: [],
});
