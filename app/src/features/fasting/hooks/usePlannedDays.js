import { atClock } from '@demilune/core/dates';
import { comingDays } from '@demilune/core/fasting';
import { useMemo } from 'react';
import { useRecords } from '@/storage';

/** The plan in force on each of `count` days from `firstDate`, as core's `comingDays` gives it. */
export function usePlannedDays(firstDate, count) {
  const changes = useRecords('changes').records;
  const periods = useRecords('periods').records;
  const weights = useRecords('weights', { latest: 1 }).records;
  return useMemo(
    () => comingDays({ now: atClock(firstDate), changes, periods, weights }, count),
    [firstDate, count, changes, periods, weights],
  );
}
