import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { saveMeal } from '@/features/meals';

/**
 * `logItem(item)` logs a food as a meal of its own and leaves the screen. If she came from a meal or
 * a recipe on the screen `addsTo`, it takes the item back there instead. `label` is the button's.
 */
export function useLogFood(addsTo) {
  const { t } = useTranslation('packaged');
  const navigation = useNavigation();

  async function logItem(item) {
    if (addsTo) return navigation.popTo(addsTo, { scannedItem: item }, { merge: true });
    await saveMeal({ items: [item] }, { namesFoods: true });
    return navigation.isFocused() && navigation.goBack();
  }
  return { logItem, label: t(addsTo ? 'addToMeal' : 'log') };
}
