import { isProblem } from '@demilune/core/problems';
import pLimit from 'p-limit';
import { create } from 'zustand';
import {
  acceptCustomToken,
  acceptProviderToken,
  forgetCredentials,
} from '@/services/auth/credentials';
import { callFunction } from '@/services/functions';
import {
  closeLog,
  deviceValue,
  loadDeviceValues,
  openLog,
  useSyncStatus,
  wipeAccount,
} from '@/storage';

const NO_USER = { uid: null, contact: null, problem: null, expired: false, deleted: false };

/**
 * `status` is 'starting', 'signedOut', 'open' (her log is open) or 'failed'.
 * `expired`: the server no longer takes her token. `deleted`: why she has just been signed out.
 */
export const useSession = create(() => ({ status: 'starting', ...NO_USER }));

const show = (status, state) => useSession.setState({ status, ...NO_USER, ...state });

// Stored as `{ uid, contact }`. `step` is added while leaving or signing in again, so that the
// next start can finish whatever a kill interrupted.
const stored = deviceValue('session');
const oneAtATime = pLimit(1);

/** Whether the server says that the account is deleted; undefined when it does not answer. */
const fetchIsDeleted = (uid) =>
  callFunction('accountStatus', { uid }).then(
    ({ deleted }) => deleted,
    () => undefined,
  );

/** A refused token means an expired session or a deleted account; only the server can say which. */
async function handleRefusedToken(uid) {
  const deleted = await fetchIsDeleted(uid);
  // With no answer nothing changes, and the next refused sync asks again.
  if (deleted === undefined || useSession.getState().uid !== uid) return;
  if (deleted) await wipeDeletedAccount(uid);
  else useSession.setState({ expired: true });
}

export function watchSessionExpiry(uid) {
  return useSyncStatus.subscribe(({ problem }, before) => {
    if (problem === before.problem) return;
    if (isProblem(problem, 'signedOut')) handleRefusedToken(uid);
    else if (!problem) useSession.setState({ expired: false });
  });
}

async function open({ uid, contact }) {
  await openLog(uid);
  show('open', { uid, contact });
}

async function showSignInAndCloseLog(state) {
  show('signedOut', state);
  await closeLog();
}

async function wipe(uid) {
  await wipeAccount(uid);
  await forgetCredentials();
  await stored.set(null);
}

async function resume(session = stored.get()) {
  try {
    const { step, ...account } = session ?? {};
    if (step === 'leaving') await wipe(account.uid);
    if (step === 'signingIn') {
      // The token may now be another account's, and her unsent records must never be sent with it.
      await forgetCredentials();
      await stored.set(account);
    }
    if (stored.get()) await open(account);
    else show('signedOut', { deleted: useSession.getState().deleted });
  } catch (problem) {
    show('failed', { problem });
  }
}

async function closeLogForSignIn(state) {
  await stored.set({ ...stored.get(), step: 'signingIn' });
  await showSignInAndCloseLog(state);
}

const leave = (uid, state) =>
  oneAtATime(async () => {
    // A late answer about one account must not wipe the next.
    if (stored.get()?.uid !== uid) return;
    const leaving = { uid, step: 'leaving' };
    // The wipe goes ahead even if a full disk refuses to store the step.
    await stored.set(leaving).catch(() => {});
    await showSignInAndCloseLog(state);
    await resume(leaving);
  });

export const wipeDeletedAccount = (uid) => leave(uid, { deleted: true });

const signIn = (accept) =>
  oneAtATime(async () => {
    if (useSession.getState().status === 'open') await closeLogForSignIn();
    await stored.set(await accept());
    await resume();
  });

/** Opens her log from the session kept on the phone, with no network. After 'failed', it retries. */
export const restoreSession = () =>
  oneAtATime(async () => {
    if (useSession.getState().status === 'open') return;
    // A phone whose storage cannot be read is not a signed-out one, so that shows as a failure.
    await loadDeviceValues().then(resume, (problem) => show('failed', { problem }));
  });

export const signInWithToken = (customToken) => signIn(() => acceptCustomToken(customToken));

export const signInWithIdToken = (providerId, tokens) =>
  signIn(() => acceptProviderToken(providerId, tokens));

/** Shows Sign-in but keeps her log and its queue; `restoreSession` goes back to them. */
export const signInAgain = () =>
  oneAtATime(() => closeLogForSignIn({ expired: true, contact: stored.get().contact }));

/** Removes her log from this phone, unsent records included. */
export const signOut = () => leave(useSession.getState().uid);

export async function deleteAccount() {
  const { uid } = useSession.getState();
  try {
    await callFunction('deleteAccount');
  } catch (problem) {
    // The reply may have been lost, or the server may still be deleting a long history.
    if (!(await fetchIsDeleted(uid))) throw problem;
  }
  await wipeDeletedAccount(uid);
}
