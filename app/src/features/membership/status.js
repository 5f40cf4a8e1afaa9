import { allowanceAt } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { useSession } from '@/features/account';
import { callFunction } from '@/services/functions';
import { isOnline } from '@/services/network';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

/** A cache of the `{ entitlement, allowance, aiProvider }` that the server last sent. */
export const membershipStatus = accountValue('membership');

export const currentAllowance = () => allowanceAt(membershipStatus.get(), Date.now());

// Intl is slow at its first use, and offline no call is made.
const phoneZone = () => isOnline() && Intl.DateTimeFormat().resolvedOptions().timeZone;
const currentUid = () => useSession.getState().uid;

// One at a time, so that an answer from before a purchase cannot land after it.
const oneAtATime = pLimit(1);

/** Calls a function that answers with her membership status, and keeps that. */
export function fetchMembership(name, data) {
  const uid = currentUid();
  return oneAtATime(async () => {
    if (uid !== currentUid()) throw new Problem('signedOut');
    const answer = await callFunction(name, { ...data, zone: phoneZone() });
    if (uid === currentUid()) await membershipStatus.set(answer);
  });
}

export const refreshMembership = () => fetchMembership('membership');

function storeAllowance(uid, allowance) {
  if (!allowance || uid !== currentUid()) return;
  // The cached entitlement has missed a renewal or a refund.
  if (allowance.subscriber !== currentAllowance().subscriber)
    refreshMembership().catch(reportUnexpected);
  membershipStatus.set({ ...membershipStatus.get(), allowance }).catch(reportUnexpected);
}

/** Calls an AI function, and keeps the allowance that comes with its answer or its refusal. */
export async function callWithAllowance(name, data) {
  const uid = currentUid();
  try {
    const answer = await callFunction(name, { ...data, zone: phoneZone() });
    storeAllowance(uid, answer.allowance);
    return answer;
  } catch (error) {
    storeAllowance(uid, error.details?.allowance);
    throw error;
  }
}
