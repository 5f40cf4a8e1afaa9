import { Problem } from '@demilune/core/problems';
import {
  create as createCredential,
  get as getCredential,
  isSupported,
} from 'react-native-passkeys';
import { callFunction } from '../functions';

export const canUsePasskeys = () => isSupported();

// A browser names the failure in an error's `name`, iOS in its `code` and Android in its `message`.
const CANCELLED = /NotAllowedError|ERR_USER_CANCELLED|UserCancelled/;
const KINDS = {
  passkeyExists: /InvalidStateError/,
  noPasskey: /NoCredentials/,
  // On iOS the library refuses without Face ID or Touch ID, though a passcode would do.
  passkeyNeedsBiometrics: /Biometric/i,
  passkeysUnavailable: /Not_?Supported|Not_?Configured|NoCreateOption|SecurityError/i,
};

/** Gives null when she closed the prompt. */
function classifyError(cause) {
  const errorText = `${cause.name} ${cause.code} ${cause.message}`;
  if (CANCELLED.test(errorText)) return null;
  const kind = Object.keys(KINDS).find((each) => KINDS[each].test(errorText)) ?? 'passkeyFailed';
  throw new Problem(kind, {}, { cause });
}

async function runCeremony(functionName, prompt, fields) {
  const { options } = await callFunction(functionName, { action: 'begin' });
  const credential = await prompt(options).catch(classifyError);
  return credential && callFunction(functionName, { action: 'finish', credential, ...fields });
}

/** Gives `{ token }`, or null if she backed out. */
export const presentPasskey = () => runCeremony('passkeySignIn', getCredential);

/** These give `{ passkeys }` as they now stand; adding gives null if she backed out. */
export const addPasskey = (name) => runCeremony('passkeys', createCredential, { name });
export const listPasskeys = () => callFunction('passkeys', { action: 'list' });
export const removePasskey = (id) => callFunction('passkeys', { action: 'remove', id });
