import { addDays } from '@demilune/core/dates';
import { HABIT_MEALS } from '@demilune/core/meals';
import { MOVEMENT_HISTORY_DAYS, usualMeals } from '@demilune/core/suggestion';
import { useDeferredValue, useMemo } from 'react';
import { useCurrentMeals } from '@/features/meals';
import { combineReads } from '@/shared/combineReads';
import { useRecords } from '@/storage';
import { mealModes } from '../storedSuggestion';

const NO_RECORDS = { latest: 0 };

/**
 * Her habits as the planner takes them, with the status of each read. Nothing is read until Home has
 * been drawn, and her meals only if she has chosen "My usuals" for some meal.
 */
export function useSuggestionHabits(date) {
  const isDrawn = useDeferredValue(true, false);
  const modes = mealModes.use();
  const readsMeals = isDrawn && Object.values(modes).includes('usuals');
  const lastWeeks = { from: addDays(date, -MOVEMENT_HISTORY_DAYS), to: date };

  const workouts = useRecords('workoutLogs', isDrawn ? lastWeeks : NO_RECORDS);
  const meals = useCurrentMeals(
    useRecords('meals', readsMeals ? { latest: HABIT_MEALS } : NO_RECORDS),
  );
  const favourites = useCurrentMeals(useRecords('favouriteMeals', readsMeals ? {} : NO_RECORDS));
  const workoutsStatus = isDrawn ? workouts.status : 'loading';
  const usualsStatus = readsMeals ? combineReads(meals, favourites).status : 'loading';

  const read = useDeferredValue(
    useMemo(
      () => ({
        modes,
        workoutLogs: workoutsStatus === 'ready' ? workouts.records : undefined,
        meals: meals.records,
        favourites: favourites.records,
        workoutsStatus,
        usualsStatus,
      }),
      [modes, workouts.records, meals.records, favourites.records, workoutsStatus, usualsStatus],
    ),
  );
  return useMemo(() => ({ ...read, usuals: usualMeals(read.meals, read.favourites) }), [read]);
}
