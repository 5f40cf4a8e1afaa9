import { distinctBy, foodsKey, itemOfOwnFood } from '@demilune/core/meals';
import { lookUp, portionsOf } from '@demilune/core/meals/entry';
import { t } from 'i18next';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { combineReads } from '@/shared/combineReads';
import { navigationRef } from '@/shared/navigationRef';
import { openSheet, removeWithUndo } from '@/shared/overlays';
import { OwnFoodSheet } from '../components/OwnFoodSheet';
import { namesOf, portionNameOf } from '../wording';
import { useHabits } from './useHabits';
import { useOwnFoods } from './useOwnFoods';

const RECENT_MEALS_SHOWN = 6;

function rowOf(items) {
  const [item, ...others] = items;
  const portion = portionsOf(item)?.find(({ grams }) => grams === item.grams);
  return { items, portion: others.length === 0 && portion && portionNameOf(portion) };
}

const favouriteRow = (favourite) => ({
  ...rowOf(favourite.items),
  aside: {
    icon: HeartOff,
    label: t('meals:picker.unfavourite', { name: namesOf(favourite.items) }),
    onPress: () => removeWithUndo('favouriteMeals', favourite, t('meals:picker.unfavourited')),
  },
});

const ownFoodRow = (food) => ({
  items: [itemOfOwnFood(food)],
  aside: {
    icon: Pencil,
    label: t('meals:ownFood.edit', { name: food.name }),
    onPress: () =>
      food.isRecipe
        ? navigationRef.navigate('Recipe', { recipeId: food.id, date: food.date })
        : openSheet(OwnFoodSheet, { food }),
  },
});

const ROWS_BY_SHELF = {
  recent: ({ recents, usuals }) =>
    distinctBy(
      [...recents.slice(0, RECENT_MEALS_SHOWN), ...usuals.map((item) => [item])],
      foodsKey,
    ).map(rowOf),
  favourites: ({ favourites }) => favourites.map(favouriteRow).reverse(),
  own: ({ ownFoods }) => ownFoods.map(ownFoodRow).reverse(),
};

export const SHELVES = Object.keys(ROWS_BY_SHELF);

/** The `rows` to offer for her `text`, with `lookUp`'s `meal` or `problem`; with no text, a `shelf`'s. */
export function useFoodChoices({ text, shelf, mealType }) {
  const habits = useHabits(mealType);
  const own = useOwnFoods();
  const { usuals } = habits;
  const ownFoods = own.records;
  const found = useMemo(
    () => (text.trim() ? lookUp(text, { ownFoods, usuals }) : null),
    [text, ownFoods, usuals],
  );
  const rows = found
    ? found.matches.map((item) => rowOf([item]))
    : ROWS_BY_SHELF[shelf]({ ...habits, ownFoods });
  return { ...combineReads(habits, own), ...found, rows, isSearch: Boolean(found) };
}
