import { limitReached, membershipStateAt } from '@demilune/core/membership';
import { openSheet, reportUnexpected } from '@/shared/overlays';
import { useToday } from '@/storage';
import { ConsentSheet } from './components/ConsentSheet';
import { FairUseSheet } from './components/FairUseSheet';
import { visitPaywall } from './paywallVisit';
import { catchUpWithStore } from './purchases';
import { currentAllowance, standing } from './standing';

const askIn = async (Sheet, purpose) => (await openSheet(Sheet, { purpose })) ?? 'declined';

async function limitFor(purpose) {
  const reached = () => limitReached(currentAllowance(), purpose);
  // Someone who may well have paid is not shown the Paywall before that has been looked into.
  const mayHavePaid =
    standing.get()?.allowance.subscriber ||
    membershipStateAt(standing.get(), Date.now()) === 'renewalDue';
  if (reached() === 'freeLimit' && mayHavePaid) await catchUpWithStore().catch(reportUnexpected);
  return reached();
}

/**
 * The gate before every use of the AI, for a `purpose` of 'meal', 'label', 'fridge' or
 * 'suggestion'. Resolves 'granted', 'manual' (she will do it by hand) or 'declined'.
 */
export async function askToUseAi({ purpose }) {
  // Consent comes first, so that she never pays for something she would not agree to.
  if (!useToday.getState().profile.aiConsent) {
    const answer = await askIn(ConsentSheet, purpose);
    if (answer !== 'granted') return answer;
  }
  const limit = await limitFor(purpose);
  if (limit === 'fairUse') return askIn(FairUseSheet, purpose);
  return limit === 'freeLimit' ? visitPaywall(purpose) : 'granted';
}
