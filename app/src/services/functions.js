import { isProblem, Problem } from '@demilune/core/problems';
import { httpsCallable } from 'firebase/functions';
import { loadFirebase } from './firebase';
import { isOnline } from './network';

const TIMEOUT_MS = 20_000;

const KIND_BY_CODE = {
  'functions/deadline-exceeded': 'tooSlow',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
};

function problemOf(error) {
  if (isProblem(error)) return error;
  const kind = error.details?.kind ?? KIND_BY_CODE[error.code] ?? 'serverTrouble';
  return new Problem(kind, error.details?.details, { cause: error });
}

// The SDK sends a call with no token when it cannot refresh one, which reads as signed out. That is
// right only when her session has ended: the SDK has dropped it, or its refresh token is void.
const refreshToken = (auth) =>
  auth.currentUser?.getIdToken().catch((error) => {
    if (auth.currentUser && error.code !== 'auth/invalid-refresh-token') throw error;
  });

async function prepareCall(name) {
  const { auth, functions } = await loadFirebase();
  await refreshToken(auth);
  return httpsCallable(functions, name);
}

/** Calls a Cloud Function with her ID token. Every failure comes back as a Problem. */
export async function callFunction(name, data) {
  if (!isOnline()) throw new Problem('offline');
  // The SDK's own timeout starts once it has a token, for which it waits up to a minute on a phone.
  let timer;
  const tooSlow = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new Problem('tooSlow')), TIMEOUT_MS);
  });
  try {
    const call = await Promise.race([prepareCall(name), tooSlow]);
    // The SDK would send a field left undefined as null.
    const sent = JSON.parse(JSON.stringify(data ?? {}));
    return (await Promise.race([call(sent), tooSlow])).data;
  } catch (error) {
    throw problemOf(error);
  } finally {
    clearTimeout(timer);
  }
}
