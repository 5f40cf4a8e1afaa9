import { atClock } from '@demilune/core/dates';
import { comingDays } from '@demilune/core/fasting';
import { useMemo } from 'react';
import { useRecords, useToday } from '@/storage';

/** What core needs to work out the plan of any day. */
export function useScheduleInput() {
  const today = useToday(({ date }) => date);
  const changes = useRecords('changes').records;
  const periods = useRecords('periods').records;
  const weights = useRecords('weights', { latest: 1 }).records;
  return useMemo(
    () => ({ now: atClock(today), changes, periods, weights }),
    [today, changes, periods, weights],
  );
}

/** The plan for each of `count` days from today, as core's `comingDays` gives it. */
export function useComingDays(count) {
  const input = useScheduleInput();
  return useMemo(() => comingDays(input, count), [input, count]);
}
