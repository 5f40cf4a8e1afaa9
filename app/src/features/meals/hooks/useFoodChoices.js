import { distinctBy, foodsKey, itemOfOwnFood } from '@demilune/core/meals';
import { t } from 'i18next';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { combineReads } from '@/shared/combineReads';
import { navigationRef } from '@/shared/navigationRef';
import { openSheet, removeWithUndo } from '@/shared/overlays';
import { OwnFoodSheet } from '../components/OwnFoodSheet';
import { namesOf } from '../wording';
import { useFoodSearch } from './useFoodSearch';
import { useHabits } from './useHabits';
import { useOwnFoods } from './useOwnFoods';

const RECENT_MEALS_SHOWN = 6;

const rowOf = (items) => ({ items });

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

const ROWS_BY_TAB = {
  recent: ({ recents, usuals }) =>
    distinctBy(
      [...recents.slice(0, RECENT_MEALS_SHOWN), ...usuals.map((item) => [item])],
      foodsKey,
    ).map(rowOf),
  favourites: ({ favourites }) => favourites.map(favouriteRow).reverse(),
  own: ({ ownFoods }) => ownFoods.map(ownFoodRow).reverse(),
};

export const TABS = Object.keys(ROWS_BY_TAB);

/** The `rows` to offer for her `text`, with `lookUp`'s `meal` or `problem`; with no text, a `tab`'s. */
export function useFoodChoices({ text, tab, mealType }) {
  const habits = useHabits(mealType);
  const own = useOwnFoods();
  const { usuals } = habits;
  const ownFoods = own.records;
  const found = useFoodSearch(text, { ownFoods, usuals });
  const rows = found
    ? found.matches.map((item) => rowOf([item]))
    : ROWS_BY_TAB[tab]({ ...habits, ownFoods });
  return { ...combineReads(habits, own), ...found, rows, ownFoods, isSearch: Boolean(found) };
}
