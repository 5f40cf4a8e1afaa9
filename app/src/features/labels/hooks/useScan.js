import { useMemo } from 'react';
import { useRecords } from '@/storage';
import { judgeScan } from '../scans';

/** The latest copy of a scan and its full judgement. It is `gone` once deleted, here or elsewhere. */
export function useScan(opened) {
  const { records, status } = useRecords('scans', { from: opened.date, to: opened.date });
  const stored = records.find(({ id }) => id === opened.id);
  const scan = stored ?? opened;
  const judged = useMemo(() => judgeScan(scan), [scan]);
  return { scan, judged, gone: status === 'ready' && !stored };
}
