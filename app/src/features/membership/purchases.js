import { isProblem } from '@demilune/core/problems';
import { ports } from '@/services/ports';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';
import { fetchMembership, currentAllowance, refreshMembership, membershipStatus } from './status';

/** Receipts that she has paid for and the server has not yet answered. */
export const unconfirmed = accountValue('pendingReceipts');

/** When the store left a purchase waiting for approval, until she is a subscriber. */
export const pendingSince = accountValue('purchasePendingSince');

// After a refund the store gives no receipt, so the server must hold one by then to ask about it.
const receiptSent = accountValue('receiptSent');

/** Whether the server has said no to a receipt, as against not having answered. */
export const isRefusal = (error) =>
  isProblem(error, 'receiptInvalid', 'receiptExpired', 'receiptTaken', 'badRequest', 'tooLarge');

const unconfirmedBut = (receipt) => unconfirmed.get().filter((kept) => kept !== receipt);

// A full phone must not keep her from what she has paid for.
const remember = (receipt) =>
  unconfirmed.set([...unconfirmedBut(receipt), receipt]).catch(reportUnexpected);
const forget = (receipt) => unconfirmed.set(unconfirmedBut(receipt)).catch(reportUnexpected);

async function claim(receipt) {
  try {
    await fetchMembership('confirmPurchase', { receipt });
  } catch (error) {
    if (isRefusal(error)) await forget(receipt);
    // It may have been granted but not acknowledged, and a store refunds such a purchase.
    else if (isProblem(error, 'storeUnavailable')) await remember(receipt);
    throw error;
  }
  await forget(receipt);
  await Promise.all([receiptSent.set(true), pendingSince.set(null)]).catch(reportUnexpected);
}

export async function finishUnconfirmed() {
  for (const receipt of unconfirmed.get()) await claim(receipt);
}

/** Gives 'purchased', 'pending' or 'cancelled'. */
export async function buy(plan) {
  const { outcome, receipt } = await ports.billing.purchase(plan);
  if (outcome === 'pending') await pendingSince.set(Date.now());
  if (outcome === 'purchased') {
    await remember(receipt);
    await claim(receipt);
  }
  return outcome;
}

/** Gives 'restored' or 'nothingToRestore'. */
export async function restore() {
  const claims = await Promise.allSettled((await ports.billing.restore()).map(claim));
  if (claims.some(({ status }) => status === 'fulfilled')) return 'restored';
  const failed = claims.find(({ reason }) => !isProblem(reason, 'receiptExpired'));
  if (failed) throw failed.reason;
  return 'nothingToRestore';
}

/** Whether the store, which says that she subscribes, knows something that the server does not. */
function isNewsToServer({ expiresAt = Date.now(), willRenew }) {
  const known = membershipStatus.get()?.entitlement;
  if (!receiptSent.get() || pendingSince.get() || !(known?.expiresAt >= expiresAt)) return true;
  return willRenew !== undefined && willRenew === (known.state === 'cancelled');
}

/**
 * Fetches her membership, and where the phone's store disagrees with it, has the server ask the
 * store again. That covers a payment approved later, and a renewal, cancellation or refund whose
 * event was lost. Gives whether it made her a subscriber.
 */
export async function catchUpWithStore() {
  await refreshMembership();
  const owned = await ports.billing.getEntitlement();
  const wasSubscriber = currentAllowance().subscriber;
  if (owned.active) {
    if (isNewsToServer(owned)) await claim(owned.receipt);
  } else if (wasSubscriber) {
    await fetchMembership('membership', { askStore: true });
  }
  return !wasSubscriber && currentAllowance().subscriber;
}
