import { HOUR } from '@demilune/core/dates';
import { allowanceAt, allowanceChangesAt } from '@demilune/core/membership';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/appState';
import { standing } from '../standing';

/** Her standing, with a `now` that moves on at midnight and at her expiry. */
export function useStanding() {
  const known = standing.use();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setTimeout(tick, Math.min(allowanceChangesAt(known, now) - Date.now(), HOUR));
    const stopWatching = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [known, now]);

  return { known, now, allowance: allowanceAt(known, now) };
}

/** Gives `{ subscriber, used, limit, left, resetsAt, freeSuggestionUsed }`. */
export const useAllowance = () => useStanding().allowance;
