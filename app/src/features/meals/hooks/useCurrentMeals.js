import { isOwnItem, withCurrentFoods } from '@demilune/core/meals';
import { useMemo } from 'react';
import { combineReads } from '@/shared/combineReads';
import { useOwnFoods } from './useOwnFoods';

/** A read of meals or favourites, as they would be logged now that she has corrected or deleted a food. */
export function useCurrentMeals(meals) {
  const foods = useOwnFoods(meals.records.some(({ items }) => items.some(isOwnItem)));
  const records = useMemo(() => {
    const current = withCurrentFoods(foods.records);
    return meals.records
      .map((meal) => ({ ...meal, items: current(meal.items) }))
      .filter(({ items }) => items.length > 0);
  }, [meals.records, foods.records]);
  return { ...combineReads(meals, foods), records };
}

/**
 * The same for the items in front of her, or undefined while her foods load. She can see these, so
 * one whose food is deleted stays as it is, and no longer points to that food.
 */
export function useCurrentItems(items) {
  const foods = useOwnFoods(items.some(isOwnItem));
  if (foods.status !== 'ready') return undefined;
  const current = withCurrentFoods(foods.records);
  return items.map(({ foodId, ...item }) => current([{ ...item, foodId }])[0] ?? item);
}
