import { isProblem } from '@demilune/core/problems';
import { ports } from '@/services/ports';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';
import { fetchMembership, currentAllowance, refreshMembership, membershipStatus } from './status';

/** Receipts that she has paid for and the server has not yet answered. */
export const unconfirmed = accountValue('pendingReceipts');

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
}

export async function finishUnconfirmed() {
  for (const receipt of unconfirmed.get()) await claim(receipt);
}

/** Gives 'purchased', 'pending' or 'cancelled'. */
export async function buy(plan) {
  const { outcome, receipt } = await ports.billing.purchase(plan);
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

/**
 * Fetches her membership status, and shows the server whatever the store knows and it does not: a payment
 * approved later, one that the app did not live to see, or a renewal whose event was lost.
 * Gives whether that made her a subscriber.
 */
export async function catchUpWithStore() {
  await refreshMembership();
  // Google Play tells the phone that she subscribes, but not until when.
  const { active, expiresAt = Date.now(), receipt } = await ports.billing.getEntitlement();
  if (!active || membershipStatus.get()?.entitlement?.expiresAt >= expiresAt) return false;
  const wasSubscriber = currentAllowance().subscriber;
  await claim(receipt);
  return !wasSubscriber;
}
