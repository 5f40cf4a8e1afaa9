import { randomInt } from 'node:crypto';
import { CODE_RULES, recipientField } from '@demilune/core/accounts';
import { DAY, HOUR, MINUTE } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { z } from 'zod';
import { secondsUntil, tooManyUntil } from './gates.js';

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

/**
 * Makes a code in place of the last one and hands it to `deliver`. Asking again at once, as a
 * double tap or a lost reply does, leaves the code that is on its way. Gives the seconds until
 * another can be sent.
 */
export async function issueCode(to, deliver, ports) {
  const { db, now, signIn } = ports;
  const ref = codeRef(to, ports);
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');

  const wait = await db.runTransaction(async (transaction) => {
    const { sentAt = [], resendAt = 0 } = (await transaction.get(ref)).data() ?? {};
    const at = now();
    if (at < resendAt) return secondsUntil(resendAt, at);

    refuseIfTooMany(sentAt, at);
    transaction.set(ref, {
      hash: signIn.fingerprint(to, code),
      triesLeft: tries,
      expiresAt: at + minutes * MINUTE,
      resendAt: at + resendSeconds * 1000,
      sentAt: [...sentAt.filter((instant) => instant > at - DAY), at],
      discardAt: at + DAY,
    });
    return 0;
  });
  if (wait) return wait;

  try {
    await deliver(code);
  } catch (error) {
    // She may try again at once. It still counts, or a failing mailbox would allow endless guesses.
    await ref.update({ resendAt: 0 });
    throw error;
  }
  return resendSeconds;
}

/** Uses the code up, or throws `wrongCode` or `codeExpired`. */
export async function redeemCode(to, code, ports) {
  const { db, now, signIn } = ports;
  const ref = codeRef(to, ports);

  // The refusal is thrown outside the transaction, or the wrong try would be rolled back.
  const refusal = await db.runTransaction(async (transaction) => {
    const sent = (await transaction.get(ref)).data();
    if (!sent?.triesLeft || now() >= sent.expiresAt) return new Problem('codeExpired');
    if (sent.hash === signIn.fingerprint(to, code)) {
      transaction.delete(ref);
      return null;
    }
    const triesLeft = sent.triesLeft - 1;
    transaction.update(ref, { triesLeft });
    return new Problem('wrongCode', { triesLeft });
  });
  if (refusal) throw refusal;
}
