import { randomInt } from 'node:crypto';
import { CODE_RULES, recipientField } from '@demilune/core/accounts';
import { DAY, HOUR, MINUTE } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { z } from 'zod';
import { secondsUntil, tooManyUntil } from './guards.js';

const { digits, minutes, tries, resendSeconds } = CODE_RULES;

// Longest first, so that a refusal names the whole wait. Twelve codes allow 60 guesses a day.
const LIMITS_BY_RECIPIENT = [
  { codes: 12, period: DAY },
  { codes: 5, period: HOUR },
];

/** The schema of a request that names a recipient, `{ channel, to }`, beside its own `fields`. */
export const addressedInput = (fields) =>
  z.discriminatedUnion(
    'channel',
    ['email', 'phone'].map((channel) =>
      z.object({ channel: z.literal(channel), to: recipientField(channel), ...fields }),
    ),
  );

const codeRef = (to, { db, signIn }) => db.collection('signInCodes').doc(signIn.fingerprint(to));

function refuseIfTooMany(sentAt, at) {
  for (const { codes, period } of LIMITS_BY_RECIPIENT) {
    const recent = sentAt.filter((instant) => instant > at - period);
    if (recent.length >= codes) throw tooManyUntil(recent[0] + period, at);
  }
}

/** Puts back what was stored `before` a code that could not be sent, so that it counts for nothing. */
const withdraw = (ref, hash, before) =>
  ref.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    if (stored?.hash !== hash) return;
    // One that was guessed at does count, or an outage would allow endless guesses.
    if (stored.triesLeft < tries) transaction.update(ref, { triesLeft: 0 });
    else if (before) transaction.set(ref, before);
    else transaction.delete(ref);
  });

/**
 * Makes a code in place of the last one and hands it to `deliver`. Asking again at once, as a
 * double tap or a lost reply does, leaves the code that is on its way, if it still works. Gives
 * the seconds until another can be sent.
 */
export async function issueCode(to, deliver, ports) {
  const { db, now, signIn } = ports;
  const ref = codeRef(to, ports);
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const hash = signIn.fingerprint(to, code);

  const { wait, before } = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    const { sentAt = [], resendAt = 0, triesLeft } = stored ?? {};
    const at = now();
    if (triesLeft && at < resendAt) return { wait: secondsUntil(resendAt, at) };

    refuseIfTooMany(sentAt, at);
    transaction.set(ref, {
      hash,
      triesLeft: tries,
      expiresAt: at + minutes * MINUTE,
      resendAt: at + resendSeconds * 1000,
      sentAt: [...sentAt.filter((instant) => instant > at - DAY), at],
      discardAt: at + DAY,
    });
    return { before: stored };
  });
  if (wait) return wait;

  try {
    await deliver(code);
  } catch (error) {
    await withdraw(ref, hash, before);
    throw error;
  }
  return resendSeconds;
}

/**
 * Uses the code up, or throws `wrongCode` or `codeExpired`. The answer may be lost on its way, so
 * the phone that used a code can repeat the call, with the same random `attemptId`.
 */
export async function redeemCode(to, { code, attemptId }, ports) {
  const { db, now, signIn } = ports;
  const ref = codeRef(to, ports);
  const usedBy = attemptId ? signIn.fingerprint(to, code, attemptId) : null;

  // The refusal is thrown outside the transaction, or the wrong try would be rolled back.
  const refusal = await db.runTransaction(async (transaction) => {
    const sent = (await transaction.get(ref)).data();
    if (!sent || now() >= sent.expiresAt) return new Problem('codeExpired');
    if (usedBy && usedBy === sent.usedBy) return null;
    if (!sent.triesLeft) return new Problem('codeExpired');
    if (sent.hash === signIn.fingerprint(to, code)) {
      transaction.set(ref, { usedBy, expiresAt: sent.expiresAt, discardAt: sent.expiresAt });
      return null;
    }
    const triesLeft = sent.triesLeft - 1;
    transaction.update(ref, { triesLeft });
    return new Problem('wrongCode', { triesLeft });
  });
  if (refusal) throw refusal;
}
