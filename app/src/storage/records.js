import { useMemo, useSyncExternalStore } from 'react';
import { resolveOrphanedEdit } from './log/orphanedEdits';
import { LOADING, watchRecords } from './log/watchRecords';
import { currentAccount, useOpenAccount, useSyncStatus, useToday } from './openLog';

const onOpenLog =
  (method) =>
  async (...given) =>
    currentAccount().log[method](...given);

/** The open log. Each call resolves only once it is stored, and otherwise throws a Problem. */
export const log = {
  add: onOpenLog('add'),
  addAll: onOpenLog('addAll'),
  update: onOpenLog('update'),
  remove: onOpenLog('remove'),
  removeAll: onOpenLog('removeAll'),
  discardImport: onOpenLog('discardImport'),
  restore: onOpenLog('restore'),
  read: onOpenLog('read'),
  collections: onOpenLog('collections'),
};

/** Calls `listener({ collection })` after each change to the open log. Gives an unsubscribe. */
export const onLogChange = (listener) => currentAccount().log.subscribe(listener);

/**
 * Adds one change of `{ profile, plan, exception }`. A form passes the `{ profile, plan }` that it
 * opened with as well, and then only what she changed is stored.
 */
export const saveSettings = onOpenLog('saveSettings');

/** Answers one of the account value `orphanedEdits` with `{ keep }`. */
export const answerOrphanedEdit = async (orphaned, answer) =>
  resolveOrphanedEdit(currentAccount(), orphaned, answer);

/** Notes that she has read what `useSyncStatus` lists under `losses` for a collection. */
export const dismissLosses = async (collection) => currentAccount().sync.dismissLosses(collection);

const NO_LOG = { snapshot: () => LOADING, subscribe: () => () => {}, retry: () => {} };

/**
 * Live `{ records, status, retry, isIncomplete }`, oldest first, for the dates `from` and `to` or
 * the `latest` few. `isIncomplete` says that the server may have more of them than this phone.
 */
export function useRecords(collection, { from, to, latest } = {}) {
  const openedLog = useOpenAccount((account) => account?.log);
  const query = useMemo(
    () => (openedLog ? watchRecords(openedLog, collection, { from, to, latest }) : NO_LOG),
    [openedLog, collection, from, to, latest],
  );
  const snapshot = useSyncExternalStore(query.subscribe, query.snapshot);
  // A restore brings today's records first.
  const isOnlyToday = useToday((today) => from >= today?.date);
  const isIncomplete = useSyncStatus(
    ({ incomplete }) => !isOnlyToday && incomplete.includes(collection),
  );
  return useMemo(
    () => ({ ...snapshot, retry: query.retry, isIncomplete }),
    [snapshot, query, isIncomplete],
  );
}
