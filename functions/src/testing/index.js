/** Helpers for tests on the emulators. Each test makes its own account, so none clears anything. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY } from '@demilune/core/dates';
import { Problem } from '@demilune/core/problems';
import { aChange, TEST_AI_PROVIDER } from '@demilune/core/testing';
import { AUTH_URL, FUNCTIONS_URL, STAND_INS_URL } from '../../../dev/addresses.js';
import { configuredModel } from '../ai/configuredModel.js';
import { firestoreMedia } from '../media/firestoreMedia.js';
import { accountRef } from '../platform/account.js';
import { firebasePorts } from '../platform/firebasePorts.js';
import { recordsRef } from '../sync/stored.js';

export { scriptedModel } from './scriptedModel.js';

assert(process.env.FIRESTORE_EMULATOR_HOST, 'These tests need the emulators: npm run test:server');

const firebase = firebasePorts();
export const { db, auth } = firebase;

export const newUid = () => randomUUID();

/** Ports for `perform`: the emulators, the real clock, production's photo store and no model. */
export const testPorts = (overrides) => ({
  ...firebase,
  media: firestoreMedia(db),
  model: configuredModel({}),
  ...overrides,
});

export const anAiRequest = (fields) => ({
  requestId: randomUUID(),
  zone: 'Europe/Berlin',
  ...fields,
});

export const subscribe = (uid, expiresAt = Date.now() + 30 * DAY) =>
  db.collection('entitlements').doc(uid).set({ plan: 'month', expiresAt });

/** Stores a change of her consent, as her phone would sync it. Gives her uid. */
export async function agreeToAi(uid = newUid(), fields = {}) {
  const change = aChange('2027-01-01', {
    profile: { aiConsent: true, aiProvider: TEST_AI_PROVIDER, ...fields },
  });
  await recordsRef(db, uid, 'changes').doc(change.id).set(change);
  return uid;
}

export const markDeleted = (uid) => accountRef(db, uid).set({ deletedAt: Date.now() });

async function send(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs an account in on the Auth emulator, and gives its uid and a real ID token. */
export async function signedIn(uid = newUid()) {
  const url = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=dev`;
  const token = await auth.createCustomToken(uid);
  const { idToken } = await send('POST', url, { token, returnSecureToken: true });
  return { uid, idToken };
}

/** Calls a function of the dev entry as the app does: gives its result or throws its Problem. */
export async function callOverHttp(name, data, { idToken } = {}) {
  const headers = idToken && { Authorization: `Bearer ${idToken}` };
  const { result, error } = await send('POST', `${FUNCTIONS_URL}/${name}`, { data }, headers);
  if (!error) return result;
  throw error.details
    ? new Problem(error.details.kind, error.details.details)
    : new Error(error.status);
}

/** Sets an account's failure switches, if any are given, and gives them with their counts. */
export const switches = (uid, positions = {}) =>
  send('PUT', `${STAND_INS_URL}/switches/${uid}`, positions);
