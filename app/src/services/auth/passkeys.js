import { Problem } from '@demilune/core/problems';
import {
  create as createCredential,
  get as getCredential,
  isSupported,
} from 'react-native-passkeys';
import { callFunction } from '../functions';

export const canUsePasskeys = () => isSupported();

/** Gives null when she closed the prompt. A browser, iOS and Android each say so in another field. */
function readRefusal(cause) {
  const said = `${cause.name} ${cause.code} ${cause.message}`;
  if (/NotAllowedError|User_?Cancelled/i.test(said)) return null;
  throw new Problem(
    said.includes('InvalidStateError') ? 'passkeyExists' : 'passkeyFailed',
    {},
    { cause },
  );
}

async function runCeremony(functionName, prompt, fields) {
  const { options } = await callFunction(functionName, { action: 'begin' });
  const credential = await prompt(options).catch(readRefusal);
  return credential && callFunction(functionName, { action: 'finish', credential, ...fields });
}

/** Gives `{ token }`, or null if she backed out. */
export const presentPasskey = () => runCeremony('passkeySignIn', getCredential);

/** These give `{ passkeys }` as they now stand; adding gives null if she backed out. */
export const addPasskey = (name) => runCeremony('passkeys', createCredential, { name });
export const listPasskeys = () => callFunction('passkeys', { action: 'list' });
export const removePasskey = (id) => callFunction('passkeys', { action: 'remove', id });
