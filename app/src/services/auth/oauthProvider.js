import { Problem } from '@demilune/core/problems';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

/**
 * A sign-in provider that uses OAuth with PKCE in the system's browser. `id` is its name in
 * Firebase. `requestCredential()` gives `{ idToken }`, or null if she closed the page or declined.
 */
export function oauthProvider({ id, name, clientId, endpoints, nativeRedirect }) {
  // In a browser the provider's window comes back to the app, which hands the result to its opener.
  maybeCompleteAuthSession();

  async function requestCredential() {
    const redirectUri = makeRedirectUri({ native: nativeRedirect });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
    });
    const { type, params, error } = await request.promptAsync(endpoints);
    if (type === 'error' && params.error !== 'access_denied') throw error;
    if (type !== 'success') return null;

    const extraParams = { code_verifier: request.codeVerifier };
    const exchange = { clientId, redirectUri, code: params.code, extraParams };
    const { idToken } = await exchangeCodeAsync(exchange, endpoints);
    return { idToken };
  }

  return {
    id,
    name,
    requestCredential: () =>
      requestCredential().catch((cause) => {
        throw new Problem('signInFailed', {}, { cause });
      }),
  };
}
