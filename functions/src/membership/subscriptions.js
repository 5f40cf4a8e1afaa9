import { createHash } from 'node:crypto';
import {
  entitlementOf,
  expiryOf,
  latestOf,
  PLANS,
  RUNNING_STATES,
  STOPPED_STATES,
} from '@demilune/core/membership';
import { z } from 'zod';
import { accountRef, refuseIfDeleted } from '../platform/account.js';

const instant = z.int().positive();

/** What a receipt port gives, whichever store is behind it. */
export const subscriptionSchema = z
  .object({
    id: z.string().min(1),
    plan: z.enum(PLANS),
    nextPlan: z.enum(PLANS).nullable().default(null),
    state: z.enum([...RUNNING_STATES, ...STOPPED_STATES]),
    paidUntil: instant,
    graceUntil: instant.nullable().default(null),
    refundedAt: instant.nullable().default(null),
    manageUrl: z.url({ protocol: /^https?$/ }),
    asOf: instant,
  })
  .refine(({ state, graceUntil }) => state !== 'grace' || graceUntil, { path: ['graceUntil'] });

// A store's id can be longer than a document's may be, or hold a slash.
const receiptRef = (db, id) =>
  db.collection('receipts').doc(createHash('sha256').update(id).digest('hex'));

const latestReceiptRef = (db, uid) =>
  accountRef(db, uid).collection('billing').doc('latestReceipt');

// Each account keeps its subscriptions in one document, since a query would lock other accounts'.
async function rewriteEntitlement(transaction, db, uid, changed) {
  const accountSubscriptions = await transaction.get(
    accountRef(db, uid).collection('billing').doc('subscriptions'),
  );
  const all = { ...accountSubscriptions.data(), ...changed };
  transaction.set(accountSubscriptions.ref, all);
  transaction.set(db.collection('entitlements').doc(uid), entitlementOf(Object.values(all)));
}

/**
 * Stores a subscription's latest state, and rewrites its owner's entitlement. One that is running
 * and has no owner goes to the `claimant` who sent its `receipt`. Gives `{ owner, running }`.
 */
export function recordSubscription(heard, { claimant = null, receipt }, { db, now }) {
  const parsed = subscriptionSchema.parse(heard);
  const ref = receiptRef(db, parsed.id);
  return db.runTransaction(async (transaction) => {
    if (claimant) refuseIfDeleted(await transaction.get(accountRef(db, claimant)));
    const kept = await transaction.get(ref);
    const subscription = latestOf(kept.get('subscription'), parsed);
    const running = expiryOf(subscription) > now();

    // The deletion marker frees an account's receipt at once, however long its purge takes.
    const holder = kept.get('uid') && (await transaction.get(accountRef(db, kept.get('uid'))));
    const isHeld = holder && !holder.get('deletedAt');
    const owner = isHeld ? holder.id : running ? claimant : null;

    if (owner) await rewriteEntitlement(transaction, db, owner, { [ref.id]: subscription });
    if (receipt && running && owner === claimant)
      transaction.set(latestReceiptRef(db, owner), { receipt });
    transaction.set(ref, { uid: owner, subscription });
    return { owner, running };
  });
}

/** Asks the store how her latest subscription stands, in case an event about it was lost. */
export async function recheckSubscription(uid, ports) {
  const receipt = (await latestReceiptRef(ports.db, uid).get()).get('receipt');
  if (receipt) await recordSubscription(await ports.receipts.verify(receipt), {}, ports);
}
