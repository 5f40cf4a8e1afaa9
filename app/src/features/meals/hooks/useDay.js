import { describePastDay } from '@demilune/core/day';
import { isBeforeJoining } from '@demilune/core/fasting';
import { combineReads } from '@/shared/combineReads';
import { useRecords } from '@/storage';

/** `{ day, status, retry }`: the budget that `date` had and her intake, bar the meal `withoutId`. */
export function useDay(date, withoutId) {
  const changes = useRecords('changes');
  const periods = useRecords('periods');
  const weights = useRecords('weights', { to: date, latest: 1 });
  const workoutLogs = useRecords('workoutLogs', { from: date, to: date });
  const meals = useRecords('meals', { from: date, to: date });
  const reading = combineReads(changes, periods, weights, workoutLogs, meals);
  if (reading.status !== 'ready') return reading;
  const day = describePastDay({
    date,
    changes: changes.records,
    periods: periods.records,
    weights: weights.records,
    workoutLogs: workoutLogs.records,
    meals: meals.records.filter(({ id }) => id !== withoutId),
  });
  return { ...reading, day: { ...day, beforeJoining: isBeforeJoining(changes.records, date) } };
}
