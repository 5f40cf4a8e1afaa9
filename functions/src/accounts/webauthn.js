import { createHash } from 'node:crypto';
import { MINUTE } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { z } from 'zod';

export const CEREMONY_MS = 5 * MINUTE;

/** An authenticator's answer. Its inner fields are checked by the library that verifies it. */
export const credentialField = z.looseObject({
  id: z.base64url().min(1),
  response: z.looseObject({ clientDataJSON: z.string() }),
});

// The authenticator chooses its id, and not every string can name a document.
export const passkeyRef = (db, credentialId) =>
  db.collection('passkeys').doc(createHash('sha256').update(credentialId).digest('hex'));

/**
 * One passkey ceremony, for a `purpose`: signing in, or adding a passkey to one account. Its
 * challenge can be answered once, within five minutes, and for that purpose alone.
 */
export function ceremony(purpose, { db, now, signIn }) {
  const refOf = (challenge) =>
    db.collection('passkeyChallenges').doc(signIn.fingerprint(purpose, challenge));

  const redeem = (challenge) =>
    db.runTransaction(async (transaction) => {
      const issued = await transaction.get(refOf(challenge));
      if (issued.exists) transaction.delete(issued.ref);
      return issued.exists && now() < issued.get('discardAt');
    });

  return {
    // No extension is needed, and the app's passkey library warns her of any that goes unanswered.
    async begin({ extensions, ...options }) {
      await refOf(options.challenge).create({ discardAt: now() + CEREMONY_MS });
      return { options };
    },

    async finish(verify, given) {
      const outcome = await verify({
        ...given,
        expectedChallenge: redeem,
        expectedOrigin: signIn.relyingParty.origins,
        expectedRPID: signIn.relyingParty.id,
        requireUserVerification: true,
      }).catch((cause) => ({ cause }));
      if (!outcome.verified) throw new Problem('passkeyFailed', {}, { cause: outcome.cause });
      return outcome;
    },
  };
}
