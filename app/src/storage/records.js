import { useMemo, useSyncExternalStore } from 'react';
import { LOADING, watchRecords } from './log/watchRecords';
import { currentAccount, useOpenAccount } from './openLog';

const onOpenLog =
  (method) =>
  async (...given) =>
    currentAccount().log[method](...given);

/** The open log. Each call resolves only once it is stored, and otherwise throws a Problem. */
export const log = {
  add: onOpenLog('add'),
  update: onOpenLog('update'),
  remove: onOpenLog('remove'),
  restore: onOpenLog('restore'),
  read: onOpenLog('read'),
};

/** Adds one change of `{ profile, plan, normalDay }`, holding only what she changed. */
export const saveSettings = onOpenLog('saveSettings');

const NO_LOG = { snapshot: () => LOADING, subscribe: () => () => {}, retry: () => {} };

/** Live `{ records, status, retry }`, oldest first, for the dates `from` and `to` or the `latest` few. */
export function useRecords(collection, { from, to, latest } = {}) {
  const openedLog = useOpenAccount((account) => account?.log);
  const query = useMemo(
    () => (openedLog ? watchRecords(openedLog, collection, { from, to, latest }) : NO_LOG),
    [openedLog, collection, from, to, latest],
  );
  const snapshot = useSyncExternalStore(query.subscribe, query.snapshot);
  return useMemo(() => ({ ...snapshot, retry: query.retry }), [snapshot, query]);
}
