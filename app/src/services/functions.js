import { Problem } from '@demilune/core/problems';
import { loadFirebase } from './firebase';
import { isOnline } from './network';

const PATIENCE_MS = 20_000;

const KIND_BY_CODE = {
  'functions/deadline-exceeded': 'tooSlow',
  'functions/unauthenticated': 'signedOut',
  'auth/network-request-failed': 'offline',
};

function problemOf(error) {
  const kind = error.details?.kind ?? KIND_BY_CODE[error.code] ?? 'serverTrouble';
  return new Problem(kind, error.details?.details, { cause: error });
}

// The SDK sends a call with no token when it cannot refresh one, which would read as signed out.
const refreshToken = (auth) =>
  auth.currentUser?.getIdToken().catch((error) => {
    if (auth.currentUser) throw error;
  });

/** Calls a Cloud Function with her ID token. Every failure comes back as a Problem. */
export async function callFunction(name, data, { timeoutMs = PATIENCE_MS } = {}) {
  if (!isOnline()) throw new Problem('offline');
  const { auth, functions } = await loadFirebase();
  const { httpsCallable } = require('firebase/functions');
  try {
    await refreshToken(auth);
    // The SDK would send a field left undefined as null.
    const sent = JSON.parse(JSON.stringify(data ?? {}));
    return (await httpsCallable(functions, name, { timeout: timeoutMs })(sent)).data;
  } catch (error) {
    throw problemOf(error);
  }
}
