import { isProblem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { callFunction } from '../../services/functions';
import {
  closeLog,
  deviceValue,
  openLog,
  startSync,
  useSyncStatus,
  wipeAccount,
} from '../../storage';

const NOBODY = { uid: null, contact: null, problem: null, expired: false, deleted: false };

/**
 * `status` is 'starting', 'signedOut', 'open' (her log is open and syncing) or 'failed'.
 * `expired`: the server no longer takes her token. `deleted`: why she has just been signed out.
 */
export const useSession = create(() => ({ status: 'starting', ...NOBODY }));

const show = (status, state) => useSession.setState({ status, ...NOBODY, ...state });

// Stored as `{ uid, contact }`. `step` is added while leaving or signing in again, so that the
// next start can finish whatever a kill interrupted.
const stored = deviceValue('session');
const loadCredentials = () => import('../../services/auth/credentials');
const inTurn = pLimit(1);
let stops = [];

/** A refused token means an expired session or a deleted account; only the server can say which. */
async function explainRefusal(uid) {
  // With no answer nothing changes, and the next refused sync asks again.
  const status = await callFunction('accountStatus', { uid }).catch(() => null);
  if (!status || useSession.getState().uid !== uid) return;
  if (status.deleted) await forgetDeletedAccount();
  else useSession.setState({ expired: true });
}

function watchForRefusal(uid) {
  return useSyncStatus.subscribe(({ problem }, before) => {
    if (problem === before.problem) return;
    if (isProblem(problem, 'signedOut')) explainRefusal(uid);
    else if (!problem) useSession.setState({ expired: false });
  });
}

async function open({ uid, contact }) {
  await openLog(uid);
  stops = [watchForRefusal(uid), startSync({ onAccountDeleted: forgetDeletedAccount })];
  show('open', { uid, contact });
}

async function close() {
  for (const stop of stops.splice(0)) stop();
  await closeLog();
}

async function forgetCredentials() {
  await (await loadCredentials()).forgetCredentials();
}

async function wipe(uid) {
  await wipeAccount(uid);
  await forgetCredentials();
  await stored.set(null);
}

async function resume() {
  try {
    const { step, ...account } = stored.get() ?? {};
    if (step === 'leaving') await wipe(account.uid);
    if (step === 'signingIn') {
      // The token may by now be another account's, which must never carry her queue.
      await forgetCredentials();
      await stored.set(account);
    }
    if (stored.get()) await open(account);
    else show('signedOut', { deleted: useSession.getState().deleted });
  } catch (problem) {
    show('failed', { problem });
  }
}

/** Closes her log behind Sign-in, having noted on the phone which `step` is under way. */
async function stepOut(step, state) {
  const session = stored.get();
  if (!session) return;
  await stored.set({ ...session, step });
  show('signedOut', state);
  await close();
}

const leave = (state) =>
  inTurn(async () => {
    await stepOut('leaving', state);
    await resume();
  });

const signIn = (accept) =>
  inTurn(async () => {
    if (useSession.getState().status === 'open') await stepOut('signingIn');
    await stored.set(await accept(await loadCredentials()));
    await resume();
  });

/** Opens her log from the session kept on the phone, with no network. After 'failed', it retries. */
export const resumeSession = () =>
  inTurn(async () => {
    if (useSession.getState().status !== 'open') await resume();
  });

export const signInWithToken = (customToken) =>
  signIn((credentials) => credentials.acceptCustomToken(customToken));

export const signInWithProvider = (idToken) =>
  signIn((credentials) => credentials.acceptProviderToken(idToken));

/** Shows Sign-in but keeps her log and its queue; `resumeSession` goes back to them. */
export const signInAgain = () =>
  inTurn(() => stepOut('signingIn', { expired: true, contact: stored.get().contact }));

/** Removes her log from this phone, unsent records included. */
export const signOut = () => leave();

export const forgetDeletedAccount = () => leave({ deleted: true });
