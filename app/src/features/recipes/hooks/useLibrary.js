import { filterRecipes, ownRecipe, RECIPES } from '@demilune/core/recipes';
import { useMemo } from 'react';
import { useRecords, useToday } from '@/storage';

/** Her own recipes and the library's, for a search and the filters that FilterBar sets. */
export function useLibrary(query, filters) {
  const saved = useRecords('recipes');
  const hearts = useRecords('favouriteRecipes');
  const exclusions = useToday((today) => today.profile.exclusions);
  const kcalLeft = useToday((today) => (filters.fits ? today.remaining : Infinity));
  const own = useMemo(() => saved.records.map(ownRecipe).reverse(), [saved.records]);

  const favouriteIds = new Set(hearts.records.map(({ recipeId }) => recipeId));
  const candidates = (filters.own ? own : [...own, ...RECIPES]).filter(
    ({ id }) => !filters.favourites || favouriteIds.has(id),
  );
  const maxKcal = Math.min(kcalLeft, filters.underKcal ? filters.underKcal - 1 : Infinity);
  const matching = filterRecipes(candidates, { ...filters, query, maxKcal });
  const recipes = filterRecipes(matching, { exclusions });

  function emptyReason() {
    if (candidates.length === 0) return filters.favourites ? 'favourites' : 'own';
    return RECIPES.every(({ kcal }) => kcal > kcalLeft) ? 'fits' : 'any';
  }

  return {
    recipes,
    favouriteIds,
    hiddenCount: matching.length - recipes.length,
    empty: emptyReason(),
    read: saved.status === 'ready' ? hearts : saved,
  };
}
