import { allowanceAt } from '@demilune/core/membership';
import { Problem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { useSession } from '@/features/account';
import { callFunction } from '@/services/functions';
import { newId } from '@/services/ids';
import { reportUnexpected } from '@/shared/overlays';
import { accountValue } from '@/storage';

/** The `{ entitlement, allowance }` that the server last sent. It is only ever shown, never trusted. */
export const standing = accountValue('membership');

export const currentAllowance = () => allowanceAt(standing.get(), Date.now());

const phoneZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
const currentUid = () => useSession.getState().uid;

// One at a time, so that an answer from before a purchase cannot land after it.
const inTurn = pLimit(1);

/** Calls a function that answers with her standing, and keeps that. */
export function askForStanding(name, data) {
  const uid = currentUid();
  return inTurn(async () => {
    if (uid !== currentUid()) throw new Problem('signedOut');
    const answer = await callFunction(name, { ...data, zone: phoneZone() });
    if (uid === currentUid()) await standing.set(answer);
  });
}

export const refreshStanding = () => askForStanding('membership');

function keepAllowance(uid, allowance) {
  if (!allowance || uid !== currentUid()) return;
  // A renewal or a refund that this phone has not heard of.
  if (allowance.subscriber !== currentAllowance().subscriber)
    refreshStanding().catch(reportUnexpected);
  standing.set({ ...standing.get(), allowance }).catch(reportUnexpected);
}

/** Calls an AI function, and keeps the allowance that comes with its answer or its refusal. */
export async function callAi(name, data) {
  const uid = currentUid();
  const request = { ...data, zone: phoneZone(), requestId: data?.requestId ?? newId() };
  try {
    const answer = await callFunction(name, request);
    keepAllowance(uid, answer.allowance);
    return answer;
  } catch (error) {
    keepAllowance(uid, error.details?.allowance);
    throw error;
  }
}
