import { canUsePasskeys } from '@/services/auth/passkeys';
import { callFunction } from '@/services/functions';
import { deviceValue } from '@/storage';
import { useFetch } from './useFetch';

const lastKnown = deviceValue('signInMethods');
const refresh = async () => lastKnown.set(await callFunction('signInMethods'));

/** The sign-in methods that both the server and this phone offer, or null until first fetched. */
export function useSignInMethods() {
  const offered = lastKnown.use();
  const methods = offered && { ...offered, passkey: offered.passkey && canUsePasskeys() };
  return { methods, ...useFetch(refresh) };
}
