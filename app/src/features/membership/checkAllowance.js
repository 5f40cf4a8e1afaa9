import { limitReached, membershipStateAt } from '@demilune/core/membership';
import { openSheet, reportUnexpected } from '@/shared/overlays';
import { FairUseSheet } from './components/FairUseSheet';
import { openPaywall } from './openPaywall';
import { reconcileWithStore } from './purchases';
import { currentAllowance, membershipStatus } from './status';

async function limitFor(use) {
  const reached = () => limitReached(currentAllowance(), use);
  // A purchase or renewal that is not yet confirmed is checked before the Paywall is shown.
  const mayHavePaid =
    membershipStatus.get()?.allowance.subscriber ||
    membershipStateAt(membershipStatus.get(), Date.now()) === 'renewalDue';
  if (reached() === 'freeLimit' && mayHavePaid) await reconcileWithStore().catch(reportUnexpected);
  return reached();
}

/**
 * Shows the Paywall or the fair-use note if she has no use left for this. Resolves 'granted',
 * 'manual' (she will do it by hand) or 'declined'.
 */
export async function checkAllowance({ purpose, scanId, photo }) {
  const limit = await limitFor({ purpose, scanId });
  if (limit === 'fairUse') return (await openSheet(FairUseSheet, { purpose })) ?? 'declined';
  return limit === 'freeLimit' ? openPaywall({ purpose, photo }) : 'granted';
}
