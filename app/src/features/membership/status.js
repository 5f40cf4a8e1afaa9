import { allowanceAt } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { useSession } from '@/features/account';
import { callFunction } from '@/services/functions';
import { isOnline } from '@/services/network';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

/** The `{ entitlement, allowance, aiProvider }` that the server last sent. It decides nothing there. */
export const membershipStatus = accountValue('membership');

export const currentAllowance = () => allowanceAt(membershipStatus.get(), Date.now());

// Intl is slow at its first use, and offline no call is made.
const phoneZone = () => isOnline() && Intl.DateTimeFormat().resolvedOptions().timeZone;
const currentUid = () => useSession.getState().uid;

// One at a time, so that an answer from before a purchase cannot land after it.
const inTurn = pLimit(1);

/** Calls a function that answers with her membership status, and keeps that. */
export function fetchMembership(name, data) {
  const uid = currentUid();
  return inTurn(async () => {
    if (uid !== currentUid()) throw new Problem('signedOut');
    const answer = await callFunction(name, { ...data, zone: phoneZone() });
    if (uid === currentUid()) await membershipStatus.set(answer);
  });
}

export const refreshMembership = () => fetchMembership('membership');

function keepAllowance(uid, allowance) {
  if (!allowance || uid !== currentUid()) return;
  // A renewal or a refund that this phone has not heard of.
  if (allowance.subscriber !== currentAllowance().subscriber)
    refreshMembership().catch(reportUnexpected);
  membershipStatus.set({ ...membershipStatus.get(), allowance }).catch(reportUnexpected);
}

/** Calls an AI function, and keeps the allowance that comes with its answer or its refusal. */
export async function callWithAllowance(name, data) {
  const uid = currentUid();
  try {
    const answer = await callFunction(name, { ...data, zone: phoneZone() });
    keepAllowance(uid, answer.allowance);
    return answer;
  } catch (error) {
    keepAllowance(uid, error.details?.allowance);
    throw error;
  }
}
