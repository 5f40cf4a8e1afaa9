import { useMemo, useState } from 'react';
import { useRecords } from '@/storage';

/** Her ended `fasts`, newest first and `pageSize` at a time, with their `read` and `showMore`. */
export function usePastFasts(pageSize) {
  const [{ count, shown }, setPaging] = useState({ count: pageSize, shown: [] });
  // One more than is shown, since the latest may still be running.
  const read = useRecords('fasts', { latest: count + 1 });
  const records = read.status === 'ready' ? read.records : shown;
  const fasts = useMemo(
    () =>
      records
        .filter(({ end }) => end !== null)
        .reverse()
        .slice(0, count),
    [records, count],
  );

  function showMore() {
    if (read.records.length > count) setPaging({ count: count + pageSize, shown: records });
  }

  return { fasts, read, showMore };
}
