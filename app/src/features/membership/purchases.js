import { isProblem } from '@demilune/core/problems';
import { ports } from '@/services/ports';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';
import { fetchMembership, currentAllowance, refreshMembership, membershipStatus } from './status';

/** Receipts that she has paid for and the server has not yet answered. */
export const unconfirmedReceipts = accountValue('pendingReceipts');

/** When the store left a purchase waiting for approval, until she is a subscriber. */
export const pendingSince = accountValue('purchasePendingSince');

// After a refund the store gives no receipt, so the server must hold one by then to ask about it.
const receiptSent = accountValue('receiptSent');

/** Whether the server has said no to a receipt, as against not having answered. */
export const isRefusal = (error) =>
  isProblem(error, 'receiptInvalid', 'receiptExpired', 'receiptTaken', 'badRequest', 'tooLarge');

const unconfirmedExcept = (receipt) => unconfirmedReceipts.get().filter((kept) => kept !== receipt);

// A failed write, as on a full disk, must not block the purchase.
const addUnconfirmed = (receipt) =>
  unconfirmedReceipts.set([...unconfirmedExcept(receipt), receipt]).catch(reportUnexpected);
const removeUnconfirmed = (receipt) =>
  unconfirmedReceipts.set(unconfirmedExcept(receipt)).catch(reportUnexpected);

async function confirmReceipt(receipt) {
  try {
    await fetchMembership('confirmPurchase', { receipt });
  } catch (error) {
    if (isRefusal(error)) await removeUnconfirmed(receipt);
    // It may have been granted but not acknowledged, and a store refunds such a purchase.
    else if (isProblem(error, 'storeUnavailable')) await addUnconfirmed(receipt);
    throw error;
  }
  await removeUnconfirmed(receipt);
  await Promise.all([receiptSent.set(true), pendingSince.set(null)]).catch(reportUnexpected);
}

export async function retryUnconfirmedReceipts() {
  for (const receipt of unconfirmedReceipts.get()) await confirmReceipt(receipt);
}

/** Gives 'purchased', 'pending' or 'cancelled'. */
export async function buy(plan) {
  const { outcome, receipt } = await ports.billing.purchase(plan);
  if (outcome === 'pending') await pendingSince.set(Date.now());
  if (outcome === 'purchased') {
    await addUnconfirmed(receipt);
    await confirmReceipt(receipt);
  }
  return outcome;
}

/** Gives 'restored' or 'nothingToRestore'. */
export async function restore() {
  const confirmations = await Promise.allSettled(
    (await ports.billing.restore()).map(confirmReceipt),
  );
  if (confirmations.some(({ status }) => status === 'fulfilled')) return 'restored';
  const failed = confirmations.find(({ reason }) => !isProblem(reason, 'receiptExpired'));
  if (failed) throw failed.reason;
  return 'nothingToRestore';
}

/** Whether the store, which says that she subscribes, knows something that the server does not. */
function isServerOutOfDate({ expiresAt = Date.now(), willRenew }) {
  const known = membershipStatus.get()?.entitlement;
  if (!receiptSent.get() || pendingSince.get() || !(known?.expiresAt >= expiresAt)) return true;
  return willRenew !== undefined && willRenew === (known.state === 'cancelled');
}

/**
 * Fetches her membership, and where the phone's store disagrees with it, has the server ask the
 * store again. That covers a payment approved later, and a renewal, cancellation or refund whose
 * event was lost. Gives whether it made her a subscriber.
 */
export async function reconcileWithStore() {
  await refreshMembership();
  const owned = await ports.billing.getEntitlement();
  const wasSubscriber = currentAllowance().subscriber;
  if (owned.active) {
    if (isServerOutOfDate(owned)) await confirmReceipt(owned.receipt);
  } else if (wasSubscriber) {
    await fetchMembership('membership', { askStore: true });
  }
  return !wasSubscriber && currentAllowance().subscriber;
}
