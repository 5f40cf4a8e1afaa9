import { Problem } from '@demilune/core/problems';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { removePickedFiles } from '../services/files';
import { callFunction } from '../services/functions';
import { newId } from '../services/ids';
import { onForeground } from '../services/appState';
import { ports } from '../services/ports';
import { removeSharedFiles } from '../services/shareFile';
import { eraseAccount, openAccount } from './account';
import { ACCOUNT_VALUES } from './keys';
import { watchToday } from './log/watchToday';
import { createPhotos } from './photos/createPhotos';
import { photoFiles } from './photos/photoFiles';
import { createSync, IDLE_STATUS } from './sync/createSync';

/** The open account, `{ uid, log, values, today, sync, photos, close }`, or null. */
export const useOpenAccount = create(() => null);

// These outlive any one account, so that whatever subscribes to them need do so only once.
export const useToday = create(() => null);
export const useSyncStatus = create(() => IDLE_STATUS);
export const useAccountValues = create(() => ACCOUNT_VALUES);

const oneAtATime = pLimit(1);
const now = () => Date.now();

export function currentAccount() {
  const account = useOpenAccount.getState();
  if (!account) throw new Problem('signedOut');
  return account;
}

function mirror(source, target) {
  target.setState(source.getState(), true);
  return source.subscribe((state) => target.setState(state, true));
}

async function open(uid) {
  const account = await openAccount({ storage: AsyncStorage, uid, now, newId });
  const today = await watchToday({
    log: account.log,
    now,
    show: (day) => useToday.setState(day, true),
  });
  const photos = createPhotos({ account, files: photoFiles(uid), media: ports.media, now, newId });
  const send = (request) => callFunction('syncLogs', request);
  const sync = createSync({ account, now, send, photos });
  const stops = [today.stop, onForeground(today.refresh), onForeground(account.log.reserveKeys)];

  useOpenAccount.setState({ ...account, today, sync, photos, stops }, true);
  stops.push(mirror(account.values.store, useAccountValues), mirror(sync.status, useSyncStatus));
  today.refresh();
  account.log.reserveKeys();
}

async function close() {
  const account = useOpenAccount.getState();
  if (!account) return;
  for (const stop of account.stops) stop();
  for (const store of [useToday, useOpenAccount, useSyncStatus, useAccountValues])
    store.setState(store.getInitialState(), true);
  await account.close();
}

/** Opens an account's log in place of any other, reading only what Home shows. */
export const openLog = (uid) =>
  oneAtATime(async () => {
    if (useOpenAccount.getState()?.uid === uid) return;
    await close();
    await open(uid);
  });

/** Closes the log. What is unsent stays on the phone for when the same account opens it again. */
export const closeLog = () => oneAtATime(close);

/** Removes an account's records, values, photos and exports from this phone. */
export const wipeAccount = (uid) =>
  oneAtATime(async () => {
    if (useOpenAccount.getState()?.uid === uid) await close();
    await eraseAccount({ storage: AsyncStorage, uid });
    await photoFiles(uid).removeAll();
    removeSharedFiles();
    removePickedFiles();
  });

/** What `useToday` was worked out from, with a fresh `now`, for core's commands. */
export const todayInput = () => currentAccount().today.input();
