import { Problem } from '@demilune/core/problems';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { loadFirebase } from '../firebase';

export const APPLE = 'apple.com';

const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Shows Apple's sheet, and gives null if she closes it. */
const prompt = (options) =>
  signInAsync(options).catch((cause) => {
    if (cause.code === 'ERR_REQUEST_CANCELED') return null;
    throw new Problem('signInFailed', {}, { cause });
  });

async function requestCredential() {
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const answer = await prompt({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
  return answer && { idToken: answer.identityToken, rawNonce };
}

// An iPhone gets a code, and the JavaScript SDK's `revokeAccessToken` takes only an access token.
async function revokeCode(auth, token) {
  const idToken = await auth.currentUser.getIdToken();
  const { ok, status } = await fetch(`${REVOKE_URL}?key=${auth.config.apiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': applicationId },
    body: JSON.stringify({ providerId: APPLE, tokenType: 'CODE', token, idToken }),
  });
  if (!ok) throw new Error(`Revoking Apple's sign-in failed with status ${status}`);
}

/** Unlinks the app from her Apple Account, if she signed in with it. False if she backs out. */
async function revoke() {
  const { auth } = await loadFirebase();
  if (!auth.currentUser?.providerData.some(({ providerId }) => providerId === APPLE)) return true;
  const answer = await prompt();
  if (answer) await revokeCode(auth, answer.authorizationCode);
  return Boolean(answer);
}

export const appleProvider = { id: APPLE, name: 'Apple', requestCredential, revoke };
