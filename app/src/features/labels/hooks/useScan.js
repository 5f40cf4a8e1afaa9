import { useEffect, useEffectEvent, useMemo } from 'react';
import { reportUnexpected } from '@/shared/overlays';
import { log, useRecords } from '@/storage';
import { judgedFields, judgeScan } from '../scans';

/** The latest copy of a scan and its full judgement. It is `gone` once deleted, here or elsewhere. */
export function useScan(opened) {
  const { records, status } = useRecords('scans', { from: opened.date, to: opened.date });
  const stored = records.find(({ id }) => id === opened.id);
  const scan = stored ?? opened;
  const judged = useMemo(() => judgeScan(scan), [scan]);

  // A newer lexicon may judge an old scan differently, and History must not disagree with it.
  const bringUpToDate = useEffectEvent(() => {
    if (judged.verdict === scan.verdict) return;
    log.update('scans', scan, judgedFields(scan)).catch(reportUnexpected);
  });
  useEffect(() => bringUpToDate(), [opened.id]);

  return { scan, judged, gone: status === 'ready' && !stored };
}
