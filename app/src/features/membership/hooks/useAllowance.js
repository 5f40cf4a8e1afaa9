import { HOUR, MINUTE } from '@demilune/core/dates';
import { allowanceAt, allowanceChangesAt } from '@demilune/core/membership';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/appState';
import { useNow } from '@/shared/hooks/useNow';
import { membershipStatus } from '../status';

/** Her membership status, with a `now` that moves on at midnight and at her expiry. */
export function useMembership() {
  const status = membershipStatus.use();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setTimeout(tick, Math.min(allowanceChangesAt(status, now) - Date.now(), HOUR));
    const stopWatching = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [status, now]);

  return { status, now, allowance: allowanceAt(status, now) };
}

/** Gives `{ subscriber, used, limit, left, resetsAt, freeSuggestionUsed }`. */
export const useAllowance = () => useMembership().allowance;

/** Whether the next photo of a scan is within the use that it has already cost. */
export function useIsScanCovered(scanId) {
  const { coveredScans } = useAllowance();
  const now = useNow(MINUTE);
  return coveredScans.some(({ id, until }) => id === scanId && now + MINUTE < until);
}
