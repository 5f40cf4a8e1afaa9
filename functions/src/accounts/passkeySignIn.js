import { Problem } from '@demilune/core/problems';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { z } from 'zod';
import { refuseIfOff, withCallerLimit } from './guards.js';
import { allowMissingUser, isDeleted } from './users.js';
import { ceremony, CEREMONY_MS, credentialField, passkeyRef } from './webauthn.js';

export { SIGNED_OUT_RATE as rate } from './guards.js';
export const open = true;
export const maxBytes = 16 * 1024;
export const input = z.discriminatedUnion('action', [
  z.object({ action: z.literal('begin') }),
  z.object({ action: z.literal('finish'), credential: credentialField }),
]);

async function begin(ports) {
  // No account is named: her phone offers the passkeys that it holds.
  const options = await generateAuthenticationOptions({
    rpID: ports.signIn.relyingParty.id,
    userVerification: 'required',
    timeout: CEREMONY_MS,
  });
  return ceremony('signIn', ports).begin(options);
}

// Signing in with a custom token would recreate a deleted user.
const userExists = async (uid, ports) =>
  !(await isDeleted(uid, ports)) && Boolean(await ports.auth.getUser(uid).catch(allowMissingUser));

async function finish(credential, ports) {
  const ref = passkeyRef(ports.db, credential.id);
  const passkey = (await ref.get()).data();
  if (!passkey || !(await userExists(passkey.uid, ports))) throw new Problem('passkeyUnknown');

  const { authenticationInfo } = await ceremony('signIn', ports).finish(
    verifyAuthenticationResponse,
    {
      response: credential,
      credential: {
        id: credential.id,
        publicKey: new Uint8Array(passkey.publicKey),
        counter: passkey.counter,
      },
    },
  );
  await ref.update({ counter: authenticationInfo.newCounter, lastUsedAt: ports.now() });
  return { token: await ports.auth.createCustomToken(passkey.uid) };
}

export function handle({ input: { action, credential }, caller }, ports) {
  refuseIfOff('passkey', ports);
  return action === 'begin'
    ? withCallerLimit('challenges', caller, ports, () => begin(ports))
    : finish(credential, ports);
}
