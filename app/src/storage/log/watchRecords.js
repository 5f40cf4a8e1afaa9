import { shallow } from 'zustand/vanilla/shallow';

export const LOADING = { records: [], status: 'loading' };

/** A live query. Its snapshot, `{ records, status }`, keeps its identity until the answer changes. */
export function watchRecords(log, collection, range) {
  const listeners = new Set();
  const cached = log.peek(collection, range);
  let snapshot = cached ? { records: cached, status: 'ready' } : LOADING;

  function show(status, records = snapshot.records) {
    const isSame = shallow(records, snapshot.records);
    if (isSame && status === snapshot.status) return;
    snapshot = { records: isSame ? snapshot.records : records, status };
    for (const listener of listeners) listener();
  }

  function refresh() {
    const records = log.peek(collection, range);
    if (records) show('ready', records);
    else log.read(collection, range).then(refresh, () => show('failed'));
  }

  return {
    snapshot: () => snapshot,

    subscribe(listener) {
      listeners.add(listener);
      const stop = log.subscribe((change) => change.collection === collection && refresh());
      refresh();
      return () => {
        listeners.delete(listener);
        stop();
      };
    },

    retry() {
      if (snapshot.status !== 'failed') return;
      show('loading');
      refresh();
    },
  };
}
