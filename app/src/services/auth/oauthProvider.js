import { Problem } from '@demilune/core/problems';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

/**
 * The `signInProvider` port: OAuth with PKCE in the system's browser. `requestIdToken()` gives the
 * provider's ID token, or null if she closed the page or declined.
 */
export function oauthProvider({ name, clientId, endpoints, nativeRedirect }) {
  // In a browser the provider's window comes back to the app, which hands the result to its opener.
  maybeCompleteAuthSession();

  async function requestIdToken() {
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
    return (await exchangeCodeAsync(exchange, endpoints)).idToken;
  }

  return {
    name,
    requestIdToken: () =>
      requestIdToken().catch((cause) => {
        throw new Problem('signInFailed', {}, { cause });
      }),
  };
}
