import { datesForReview, reviewWeek } from '@demilune/core/progress';
import { useMemo } from 'react';
import { useLogBetween } from './useLogBetween';

/** `{ review, status, retry }` for the week from `monday`. */
export function useWeekReview(monday) {
  const { input, ...read } = useLogBetween(datesForReview(monday));
  const review = useMemo(() => input && reviewWeek(input, monday), [input, monday]);
  return { ...read, review };
}
