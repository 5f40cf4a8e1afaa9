import { allowanceOf, usageAt, withoutUse, withUse } from '@demilune/core/allowance';
import { entitlementAt } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import { accountRef, refuseIfDeleted } from '../platform/account.js';

export const usageRef = (db, uid) => db.collection('aiUsage').doc(uid);

/**
 * Her `{ entitlement, usage, allowance }` at this moment, with nothing counted. `reader` may be a
 * transaction. Nothing that she can write is consulted.
 */
export async function readAllowance({ uid, zone }, { db, now }, reader = db) {
  const [account, paid, stored] = await reader.getAll(
    accountRef(db, uid),
    db.collection('entitlements').doc(uid),
    usageRef(db, uid),
  );
  refuseIfDeleted(account);
  const entitlement = entitlementAt(paid.data(), now());
  const usage = usageAt(stored.data(), { now: now(), zone });
  return { entitlement, usage, allowance: allowanceOf(usage, entitlement.active) };
}

/** Counts a request against the tally that `transaction` read. Gives the use, to settle later. */
export function reserveUse(transaction, { uid, usage, allowance }, request, { db, now }) {
  const { subscriber } = allowance;
  const at = now();
  const charged = withUse(usage, { ...request, at, subscriber });
  transaction.set(usageRef(db, uid), charged);
  const onceAnswered = { ...charged, pending: usage.pending };
  return { key: request.key, at, allowance: allowanceOf(onceAnswered, subscriber) };
}

/** Refunds the reserved use of a failed request, and returns her new allowance. */
export const refundUse = ({ uid, zone }, use, { db, now }) =>
  db.runTransaction(async (transaction) => {
    const stored = await transaction.get(usageRef(db, uid));
    // Only the deletion of her account removes the tally.
    if (!stored.exists) throw new Problem('accountDeleted');
    const usage = withoutUse(usageAt(stored.data(), { now: now(), zone }), use);
    transaction.set(stored.ref, usage);
    return allowanceOf(usage, use.allowance.subscriber);
  });
