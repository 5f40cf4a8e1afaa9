import { addDays, MINUTE } from '@demilune/core/dates';
import { earlierStarts, fastBetweenMeals } from '@demilune/core/fasting';
import { useNow } from '@/shared/hooks/useNow';
import { useRecords, useToday } from '@/storage';
import { useScheduleInput } from './useComingDays';

const NOTHING = { lastMealAt: null, closedAt: null, isStartMissed: false, betweenMeals: null };

/** Core's `earlierStarts`, and the fast that lies `betweenMeals` of yesterday and today. */
export function useMissedTaps() {
  const now = useNow(MINUTE);
  const today = useToday(({ date }) => date);
  const schedule = useScheduleInput();
  const meals = useRecords('meals', { from: addDays(today, -1), to: today });
  const fasts = useRecords('fasts', { from: addDays(today, -4) });
  // A meal or a fast that is still to be read could make any of these untrue.
  if ([meals, fasts].some(({ status, isIncomplete }) => status !== 'ready' || isIncomplete))
    return NOTHING;
  // To the end of this minute, since a meal can be logged between two ticks.
  const endOfMinute = now - (now % MINUTE) + MINUTE - 1;
  const input = { ...schedule, now: endOfMinute, meals: meals.records, fasts: fasts.records };
  return { ...earlierStarts(input), betweenMeals: fastBetweenMeals(input) };
}
