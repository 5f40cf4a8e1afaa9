import { MINUTE } from '@demilune/core/dates';
import { isProblem, Problem } from '@demilune/core/problems';
import { presentPasskey } from '@/services/auth/passkeys';
import { callFunction } from '@/services/functions';
import { ports } from '@/services/ports';
import { formatDuration } from '@/shared/copy';
import { reportUnexpected } from '@/shared/overlays';
import { signInWithIdToken, signInWithToken } from './session';

// The limits on codes can last for hours, so "wait a little" would mislead.
function withRetryTime(error) {
  if (!isProblem(error, 'tooManyRequests')) throw error;
  const minutes = Math.ceil(error.details.retryAfterSeconds / 60);
  throw new Problem('tooManyTries', { wait: formatDuration(minutes * MINUTE) });
}

/** Sends a code to `{ channel, to }`, and gives the instant from which another can be sent. */
export async function sendCode(recipient) {
  const { resendInSeconds } = await callFunction('requestCode', recipient).catch(withRetryTime);
  return Date.now() + resendInSeconds * 1000;
}

/** With the same `attemptId`, a right code can be sent again when its answer was lost. */
export async function signInWithCode(recipient, { code, attemptId }) {
  const { token } = await callFunction('verifyCode', { ...recipient, code, attemptId }).catch(
    withRetryTime,
  );
  await signInWithToken(token);
}

export async function signInWithPasskey() {
  const answer = await presentPasskey();
  if (answer) await signInWithToken(answer.token);
}

export async function signInWithProvider(provider) {
  const tokens = await provider.requestCredential();
  if (tokens) await signInWithIdToken(provider.id, tokens);
}

/** Before a deletion. False if she backs out; a provider's failure does not hold the deletion up. */
export async function revokeProviders() {
  for (const { revoke } of ports.signInProviders)
    if ((await revoke?.().catch(reportUnexpected)) === false) return false;
  return true;
}
