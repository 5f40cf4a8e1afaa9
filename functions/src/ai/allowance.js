import { allowanceOf, usageAt, withoutUse, withUse } from '@demilune/core/allowance';
import { Problem } from '@demilune/core/problems';
import { accountRef, refuseIfDeleted } from '../platform/account.js';

const usageRef = (db, uid) => db.collection('aiUsage').doc(uid);

/** `reader` is the database or a transaction. Nothing that she can write is consulted. */
async function readStanding(reader, { uid, zone }, { db, now }) {
  const [account, entitlement, stored] = await reader.getAll(
    accountRef(db, uid),
    db.collection('entitlements').doc(uid),
    usageRef(db, uid),
  );
  refuseIfDeleted(account);
  return {
    subscriber: entitlement.get('expiresAt') > now(),
    usage: usageAt(stored.data(), { now: now(), zone }),
  };
}

/** Her allowance as it stands, with nothing counted. */
export async function readAllowance(member, ports) {
  const { usage, subscriber } = await readStanding(ports.db, member, ports);
  return allowanceOf(usage, subscriber);
}

/** Counts one use, unless `key` has been counted. Gives `{ key, at, isRepeat, allowance }`. */
export const reserveUse = (member, { key, isSuggestion }, ports) =>
  ports.db.runTransaction(async (transaction) => {
    const { usage, subscriber } = await readStanding(transaction, member, ports);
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
