import { clockOf } from '@demilune/core/dates';
import { HABIT_MEALS, mealTypeAt, recentMeals, usualFoods } from '@demilune/core/meals';
import { useMemo, useState } from 'react';
import { combineReads } from '@/shared/combineReads';
import { useRecords } from '@/storage';
import { useCurrentMeals } from './useCurrentMeals';

/** Her `recents`, likeliest for a meal of `type` (or else of this hour) first, `usuals` and `favourites`. */
export function useHabits(type) {
  const [typeNow] = useState(() => mealTypeAt(clockOf(Date.now())));
  const meals = useCurrentMeals(useRecords('meals', { latest: HABIT_MEALS }));
  const favourites = useCurrentMeals(useRecords('favouriteMeals'));
  const wanted = type ?? typeNow;
  return {
    ...combineReads(meals, favourites),
    recents: useMemo(() => recentMeals(meals.records, wanted), [meals.records, wanted]),
    usuals: useMemo(() => usualFoods(meals.records), [meals.records]),
    favourites: favourites.records,
  };
}
