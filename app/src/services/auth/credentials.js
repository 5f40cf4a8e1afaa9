import { Problem } from '@demilune/core/problems';
import { OAuthProvider, signInWithCredential, signInWithCustomToken, signOut } from 'firebase/auth';
import { loadFirebase } from '../firebase';

async function identify(signIn) {
  const { auth } = await loadFirebase();
  try {
    const { user } = await signIn(auth);
    return { uid: user.uid, contact: user.email ?? user.phoneNumber };
  } catch (cause) {
    const kind = cause.code === 'auth/network-request-failed' ? 'offline' : 'signInFailed';
    throw new Problem(kind, {}, { cause });
  }
}

export const acceptCustomToken = (token) => identify((auth) => signInWithCustomToken(auth, token));

export const acceptProviderToken = (providerId, tokens) =>
  identify((auth) => signInWithCredential(auth, new OAuthProvider(providerId).credential(tokens)));

export async function forgetCredentials() {
  const { auth } = await loadFirebase();
  await signOut(auth);
}
