import { TEXT_LIMITS } from '@demilune/core/input';
import { Problem } from '@demilune/core/problems';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { z } from 'zod';
import { accountRef, refuseIfDeleted } from '../platform/account.js';
import { refuseIfOff } from './guards.js';
import { ceremony, CEREMONY_MS, credentialField, passkeyRef } from './webauthn.js';

const MAX_PASSKEYS = 10;

export const rate = { calls: 30, seconds: 60 };
export const maxBytes = 32 * 1024;
export const input = z.discriminatedUnion('action', [
  z.object({ action: z.literal('list') }),
  z.object({ action: z.literal('begin') }),
  z.object({
    action: z.literal('finish'),
    credential: credentialField,
    name: z.string().trim().min(1).max(TEXT_LIMITS.name),
  }),
  z.object({ action: z.literal('remove'), id: z.string() }),
]);

const passkeysOf = (db, uid) => db.collection('passkeys').where('uid', '==', uid);
const adding = (uid, ports) => ceremony(`add for ${uid}`, ports);

/** Gives her passkeys if one more may join them. `read` fetches a document or a query. */
async function requireRoom(db, uid, read) {
  refuseIfDeleted(await read(accountRef(db, uid)));
  const { docs } = await read(passkeysOf(db, uid));
  if (docs.length >= MAX_PASSKEYS) throw new Problem('tooManyPasskeys', { max: MAX_PASSKEYS });
  return docs;
}

async function list({ uid }, { db }) {
  const { docs } = await passkeysOf(db, uid).select('id', 'name', 'createdAt', 'lastUsedAt').get();
  return { passkeys: docs.map((doc) => doc.data()).sort((a, b) => a.createdAt - b.createdAt) };
}

async function begin({ uid }, ports) {
  refuseIfOff('passkey', ports);
  const held = await requireRoom(ports.db, uid, (source) => source.get());
  const { email, phoneNumber } = await ports.auth.getUser(uid);
  const userName = email ?? phoneNumber ?? 'Demilune';
  const options = await generateRegistrationOptions({
    rpName: 'Demilune',
    rpID: ports.signIn.relyingParty.id,
    userID: new TextEncoder().encode(uid),
    userName,
    userDisplayName: userName,
    excludeCredentials: held.map((doc) => ({ id: doc.get('id') })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    timeout: CEREMONY_MS,
  });
  return adding(uid, ports).begin(options);
}

async function finish({ uid, input: { credential, name } }, ports) {
  refuseIfOff('passkey', ports);
  const { db, now } = ports;
  const { registrationInfo } = await adding(uid, ports).finish(verifyRegistrationResponse, {
    response: credential,
  });
  const { id, publicKey, counter } = registrationInfo.credential;

  await db.runTransaction(async (transaction) => {
    await requireRoom(db, uid, (source) => transaction.get(source));
    const taken = await transaction.get(passkeyRef(db, id));
    if (taken.exists) throw new Problem('passkeyExists');
    transaction.create(taken.ref, {
      id,
      uid,
      name,
      publicKey,
      counter,
      createdAt: now(),
      lastUsedAt: null,
    });
  });
  return list({ uid }, ports);
}

async function remove({ uid, input: { id } }, ports) {
  const passkey = await passkeyRef(ports.db, id).get();
  if (passkey.get('uid') === uid) await passkey.ref.delete();
  return list({ uid }, ports);
}

const ACTIONS = { list, begin, finish, remove };

export const handle = (request, ports) => ACTIONS[request.input.action](request, ports);
