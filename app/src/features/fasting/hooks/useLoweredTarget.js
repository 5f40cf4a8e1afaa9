import { lowerOpenFast } from '@demilune/core/fasting';
import { useEffect } from 'react';
import { reportUnexpected } from '@/shared/overlays';
import { log, todayInput, useSyncStatus, useToday } from '@/storage';

function fastToLower(today) {
  const { openFast, targetHours } = today?.fasting ?? {};
  return openFast && targetHours < openFast.targetHours ? openFast : null;
}

/** Stores the lower target that a period gives the open fast, so that nothing lengthens it again. */
export function useLoweredTarget() {
  const fast = useToday(fastToLower);
  // The sync that brought the period may yet bring this fast's end, which an edit would undo.
  const ready = useSyncStatus(({ syncing }) => fast !== null && !syncing);
  useEffect(() => {
    const lowered = ready && lowerOpenFast(todayInput());
    if (lowered) log.update('fasts', fast, lowered).catch(reportUnexpected);
  }, [fast, ready]);
}
