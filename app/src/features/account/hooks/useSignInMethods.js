import { canUsePasskeys } from '@/services/auth/passkeys';
import { callFunction } from '@/services/functions';
import { deviceValue } from '@/storage';
import { useFetch } from './useFetch';

const lastKnown = deviceValue('signInMethods');
const refresh = async () => lastKnown.set(await callFunction('signInMethods'));

/** The ways in that both the server and this phone offer: null until the server has once said. */
export function useSignInMethods() {
  const offered = lastKnown.use();
  const methods = offered && { ...offered, passkey: offered.passkey && canUsePasskeys() };
  return { methods, ...useFetch(refresh) };
}
