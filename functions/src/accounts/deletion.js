import { HOUR } from '@demilune/core/dates';
import { FieldValue } from 'firebase-admin/firestore';
import { accountRef } from '../platform/account.js';
import { allowMissingUser } from './users.js';

// A custom token made just before the mark can be exchanged for an hour, and then works for another.
const LAST_TOKEN_MS = 2 * HOUR;

const NAMED_BY_UID = ['users', 'entitlements', 'aiUsage'];
const WITH_UID_FIELD = ['passkeys', 'receipts'];

/** Blocks the account at once. `sweepAt` stays on the mark until housekeeping has swept after it. */
export const markAsDeleted = (uid, { db, now }) =>
  accountRef(db, uid).set({ deletedAt: now(), sweepAt: now() + LAST_TOKEN_MS });

/** Waits for every piece of work, so that one which fails holds up no other, then throws. */
export async function finishAll(work) {
  const failed = (await Promise.allSettled(work)).filter(({ status }) => status === 'rejected');
  const reasons = failed.map(({ reason }) => reason);
  if (reasons.length > 0) throw new AggregateError(reasons, reasons.join('; '));
}

/** Removes everything of hers but the mark. It can be run any number of times. */
export function purge(uid, { db, auth, media }) {
  async function removeMatches(name) {
    const { docs } = await db.collection(name).where('uid', '==', uid).select().get();
    await finishAll(docs.map(({ ref }) => ref.delete()));
  }
  async function removeUnderMark() {
    const collections = await accountRef(db, uid).listCollections();
    await finishAll(collections.map((collection) => db.recursiveDelete(collection)));
  }
  return finishAll([
    auth.deleteUser(uid).catch(allowMissingUser),
    media.removeAll(uid),
    removeUnderMark(),
    ...NAMED_BY_UID.map((name) => db.recursiveDelete(db.collection(name).doc(uid))),
    ...WITH_UID_FIELD.map(removeMatches),
  ]);
}

/** Purges each deleted account once more: for an interrupted purge, and for writes that raced it. */
export async function sweepDeletedAccounts(ports) {
  const { docs } = await ports.db.collection('accounts').where('sweepAt', '<=', ports.now()).get();
  await finishAll(
    docs.map(async ({ id, ref }) => {
      await purge(id, ports);
      await ref.update({ sweepAt: FieldValue.delete() });
    }),
  );
}
