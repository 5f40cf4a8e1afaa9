import { allowanceOf, usageAt, withoutUse, withUse } from '@demilune/core/allowance';
import { entitlementAt } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import { accountRef, refuseIfDeleted } from '../platform/account.js';

const usageRef = (db, uid) => db.collection('aiUsage').doc(uid);

/** `reader` is the database or a transaction. Nothing that she can write is consulted. */
async function readStored(reader, { uid, zone }, { db, now }) {
  const [account, entitlement, stored] = await reader.getAll(
    accountRef(db, uid),
    db.collection('entitlements').doc(uid),
    usageRef(db, uid),
  );
  refuseIfDeleted(account);
  return {
    entitlement: entitlementAt(entitlement.data(), now()),
    usage: usageAt(stored.data(), { now: now(), zone }),
  };
}

/** Her `{ entitlement, allowance }` as they stand, with nothing counted. */
export async function readStanding(member, ports) {
  const { usage, entitlement } = await readStored(ports.db, member, ports);
  return { entitlement, allowance: allowanceOf(usage, entitlement.active) };
}

/** Counts one use, unless `key` has been counted. Gives `{ key, at, isRepeat, allowance }`. */
export const reserveUse = (member, { key, isSuggestion }, ports) =>
  ports.db.runTransaction(async (transaction) => {
    const { usage, entitlement } = await readStored(transaction, member, ports);
    const subscriber = entitlement.active;
    const earlier = usage.requests.find((request) => request.key === key);
    if (earlier)
      return { key, at: earlier.at, isRepeat: true, allowance: allowanceOf(usage, subscriber) };

    const at = ports.now();
    const charged = withUse(usage, { key, at, subscriber, isSuggestion });
    transaction.set(usageRef(ports.db, member.uid), charged);
    return { key, at, isRepeat: false, allowance: allowanceOf(charged, subscriber) };
  });

/** Settles a reserved use that came to nothing, and gives her allowance after it. */
export const giveUseBack = ({ uid, zone }, use, { db, now }) =>
  db.runTransaction(async (transaction) => {
    const stored = await transaction.get(usageRef(db, uid));
    // Only the deletion of her account removes the tally.
    if (!stored.exists) throw new Problem('accountDeleted');
    const usage = withoutUse(usageAt(stored.data(), { now: now(), zone }), use);
    transaction.set(stored.ref, usage);
    return allowanceOf(usage, use.allowance.subscriber);
  });
