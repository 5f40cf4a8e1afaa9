import { checkRecord, COLLECTION_NAMES, isSameCopy, mergeCopies } from '@demilune/core/records';
import { noteRelease } from '../media/uploads.js';
import { accountRef, refuseIfDeleted } from '../platform/account.js';
import { recordIn, recordsRef } from './stored.js';

// Half an emoji, left by a cut at a length limit, would make Firestore fail the whole transaction.
const wellFormed = (record) =>
  JSON.parse(JSON.stringify(record), (_, value) =>
    typeof value === 'string' ? value.toWellFormed() : value,
  );

function judge({ collection, record }) {
  if (!COLLECTION_NAMES.includes(collection))
    return { refusal: { reason: 'notHerCollection', name: collection } };
  const { data, error } = checkRecord(collection, record);
  if (data) return { collection, record: wellFormed(data) };
  const stray = error.issues.find(({ code }) => code === 'unrecognized_keys');
  return {
    refusal: stray
      ? { reason: 'notHerField', name: [...stray.path, stray.keys[0]].join('.') }
      : { reason: 'invalidField', name: error.issues[0].path.join('.') },
  };
}

/** Splits a push into the `accepted` items, one for each record, and the `refused`, by name. */
export function sortPush(push) {
  const accepted = new Map();
  const refused = [];
  push.map(judge).forEach(({ collection, record, refusal }, index) => {
    if (refusal) {
      refused.push({ index, ...refusal });
      return;
    }
    const path = `${collection}/${record.id}`;
    accepted.set(path, {
      collection,
      record: mergeCopies(accepted.get(path)?.record ?? record, record),
    });
  });
  return { accepted: [...accepted.values()], refused };
}

function countersIn(account) {
  refuseIfDeleted(account);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, account.get('seq')?.[name] ?? 0]),
  );
}

/**
 * Merges items into her records, and numbers each one that changes from its collection's counter.
 * Gives the `counters` afterwards, and what was `written`, as `{ collection, seq, isAsSent }`.
 */
export async function storePush(db, uid, items, receivedAt) {
  const account = accountRef(db, uid);
  if (items.length === 0) return { counters: countersIn(await account.get()), written: [] };

  const refs = items.map(({ collection, record }) =>
    recordsRef(db, uid, collection).doc(record.id),
  );
  return db.runTransaction(async (transaction) => {
    const [accountSnapshot, ...snapshots] = await transaction.getAll(account, ...refs);
    const counters = countersIn(accountSnapshot);
    const written = [];
    items.forEach(({ collection, record }, at) => {
      const held = recordIn(collection, snapshots[at]);
      const merged = mergeCopies(held ?? record, record);
      if (held && snapshots[at].get('seq') && isSameCopy(held, merged)) return;
      counters[collection] += 1;
      const seq = counters[collection];
      transaction.set(refs[at], { ...merged, seq });
      if (held?.photoKey && held.photoKey !== merged.photoKey)
        noteRelease(transaction, account, held.photoKey, receivedAt);
      written.push({ collection, seq, isAsSent: isSameCopy(merged, record) });
    });
    if (written.length > 0) transaction.set(account, { seq: counters }, { merge: true });
    return { counters, written };
  });
}
