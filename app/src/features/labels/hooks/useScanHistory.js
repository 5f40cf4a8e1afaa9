import { useDeferredValue, useMemo, useState } from 'react';
import { useRecords } from '@/storage';
import { searchScans } from '../searchScans';

const RECENT = { latest: 30 };
const EVERYTHING = { query: '', verdict: 'all' };

/** Her scans, newest first. Older ones are read only once she searches, filters or scrolls to them. */
export function useScanHistory() {
  const [search, setSearch] = useState(EVERYTHING);
  const [wantsOlder, setWantsOlder] = useState(false);
  const recent = useRecords('scans', RECENT);
  const wanted = useRecords('scans', wantsOlder ? undefined : RECENT);
  const { records } = wanted.status === 'ready' ? wanted : recent;

  const settledSearch = useDeferredValue(search);
  const scans = useMemo(
    () => searchScans(records, settledSearch).reverse(),
    [records, settledSearch],
  );

  return {
    scans,
    recent,
    older: wanted,
    search,
    loadOlder: () => setWantsOlder(true),
    clearSearch: () => setSearch(EVERYTHING),
    narrow(change) {
      setWantsOlder(true);
      setSearch({ ...search, ...change });
    },
  };
}
