import { clockOf } from '@demilune/core/dates';
import { mealTypeAt } from '@demilune/core/meals';
import { saveMeal } from '@/features/meals';

/** Logs a bought or a usual dish as eaten now. */
export function logDish({ items, mealType, lastMeal }) {
  const typeNow = mealTypeAt(clockOf(Date.now()));
  // A snack is one at any hour, and so is a lunch that she gets to between mealtimes.
  const type = mealType === 'snack' || typeNow === 'snack' ? mealType : typeNow;
  const source = lastMeal?.source === 'recipe' ? 'recipe' : 'text';
  return saveMeal({ items, type, source }, { namesFoods: true });
}
