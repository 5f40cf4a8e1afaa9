import { addDays } from '@demilune/core/dates';
import { DAYS_READ, describeProgress } from '@demilune/core/progress';
import { useMemo } from 'react';
import { useToday } from '@/storage';
import { useLogBetween } from './useLogBetween';

/** `{ input, progress, status, retry }`, where `progress` is `describeProgress(input)` once read. */
export function useProgress() {
  const date = useToday((today) => today.date);
  // It stops at yesterday, so that saving today's meal does not work it all out again.
  const read = useLogBetween(
    { from: addDays(date, -DAYS_READ.meals), to: addDays(date, -1) },
    { weights: { from: addDays(date, -DAYS_READ.weights) } },
  );
  const progress = useMemo(() => read.input && describeProgress(read.input), [read.input]);
  return { ...read, progress };
}
