import { useMemo } from 'react';
import { combineReads } from '@/shared/combineReads';
import { useRecords, useToday } from '@/storage';

// Enough to give each day of a week the weight that its budget came from.
const LATEST_WEIGHTS = 30;

/** `{ input, status, retry }`: her records for some dates, as core's Progress takes them. */
export function useLogBetween(dates, ranges = {}) {
  const date = useToday((today) => today.date);
  const reads = [
    useRecords('changes'),
    useRecords('periods'),
    useRecords('weights', ranges.weights ?? { to: dates.to, latest: LATEST_WEIGHTS }),
    useRecords('meals', dates),
    useRecords('fasts', dates),
    useRecords('workoutLogs', dates),
  ];
  const { status, retry } = combineReads(...reads);
  const [changes, periods, weights, meals, fasts, workoutLogs] = reads.map((read) => read.records);
  const input = useMemo(
    () =>
      status === 'ready' ? { date, changes, periods, weights, meals, fasts, workoutLogs } : null,
    [status, date, changes, periods, weights, meals, fasts, workoutLogs],
  );
  return { input, status, retry };
}
