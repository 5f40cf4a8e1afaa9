import { HOUR } from '@demilune/core/dates';
import { isProblem, Problem } from '@demilune/core/problems';
import { FieldValue } from 'firebase-admin/firestore';

/** Stops only a flood, as many people may share an address. The limits that matter are stored. */
export const SIGNED_OUT_RATE = { calls: 300, seconds: 60 };

export const secondsUntil = (instant, now) => Math.ceil((instant - now) / 1000);

export const tooManyUntil = (instant, now) =>
  new Problem('tooManyRequests', { retryAfterSeconds: secondsUntil(instant, now) });

export function refuseIfOff(method, { signIn }) {
  if (!signIn.methods[method]) throw new Problem('signInMethodOff');
}

/**
 * Does `work` as one more of the caller's `attempts` (codes, guesses or challenges) in this hour.
 * If it fails through a fault of ours, the attempt is given back.
 */
export async function withCallerLimit(attempts, caller, { db, now, signIn }, work) {
  const at = now();
  const discardAt = (Math.floor(at / HOUR) + 1) * HOUR;
  const tally = db.collection('signInCallers').doc(signIn.fingerprint(caller, discardAt));
  // Adding first and reading after needs no lock, and can only err on the strict side.
  await tally.set({ [attempts]: FieldValue.increment(1), discardAt }, { merge: true });
  const count = (await tally.get()).get(attempts);
  if (count > signIn.hourlyLimitsByCaller[attempts]) throw tooManyUntil(discardAt, at);
  try {
    return await work();
  } catch (error) {
    if (!isProblem(error) || isProblem(error, 'mailOutage'))
      await tally.update({ [attempts]: FieldValue.increment(-1) });
    throw error;
  }
}
