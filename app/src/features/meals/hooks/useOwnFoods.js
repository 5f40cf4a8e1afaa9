import { foodOfRecipe } from '@demilune/core/meals';
import { useMemo } from 'react';
import { combineReads } from '@/shared/combineReads';
import { useRecords } from '@/storage';

const NO_DATES = { to: '0000-01-01' };

/** Her own foods, and her own recipes as foods, like `useRecords`. It reads nothing unless they are `wanted`. */
export function useOwnFoods(wanted = true) {
  const foods = useRecords('ownFoods', wanted ? undefined : NO_DATES);
  const recipes = useRecords('recipes', wanted ? undefined : NO_DATES);
  const records = useMemo(
    () => [
      ...recipes.records.filter(({ origin }) => origin === 'own').map(foodOfRecipe),
      ...foods.records,
    ],
    [foods.records, recipes.records],
  );
  return { ...combineReads(foods, recipes), records };
}
