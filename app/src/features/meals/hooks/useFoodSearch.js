import { lookUp } from '@demilune/core/meals/entry';
import { searchPreparation } from '@demilune/core/nutrition';
import { useEffect, useMemo } from 'react';
import { runWhenIdle } from '@/services/idle';
import { useOnlineFoods } from './useOnlineFoods';

/** `lookUp` of her text, at once from the phone and then with the server's foods; null with no text. */
export function useFoodSearch(text, { ownFoods, usuals }) {
  const { foods: onlineFoods, isSearching, searchOnline } = useOnlineFoods();
  const found = useMemo(
    () => (text.trim() ? lookUp(text, { ownFoods, onlineFoods, usuals }) : null),
    [text, ownFoods, onlineFoods, usuals],
  );
  const wanted = found?.wantsLookUp ? text.trim() : '';
  useEffect(() => searchOnline(wanted), [searchOnline, wanted]);

  // The table loads while the keyboard rises, so that her first letter does not wait for it.
  useEffect(() => {
    let cancel = runWhenIdle([() => (cancel = runWhenIdle(searchPreparation(ownFoods)))]);
    return () => cancel();
  }, [ownFoods]);

  return found && { ...found, isSearching };
}
