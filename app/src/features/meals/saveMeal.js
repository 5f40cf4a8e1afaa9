import { dateOf, stampOf } from '@demilune/core/dates';
import { typeOf } from '@demilune/core/meals';
import { t } from 'i18next';
import { offerToEndFast } from '@/features/fasting';
import { doneFeedback } from '@/services/haptics';
import { formatShortDate } from '@/shared/copy';
import { showUndo } from '@/shared/overlays';
import { log } from '@/storage';
import { amountsOf } from './wording';

function loggedMessage(meal, namesFoods) {
  const type = t(`mealTypes.${meal.type}`);
  // Home's total will not have moved, so she is told where the meal went.
  if (meal.date !== dateOf(Date.now()))
    return t('meals:loggedOn', { type, date: formatShortDate(meal.date) });
  return t(namesFoods ? 'meals:loggedFoods' : 'meals:logged', {
    type,
    foods: amountsOf(meal.items),
  });
}

/**
 * Logs a meal, which is a typed one eaten now unless `fields` say otherwise. With `namesFoods`, for
 * a meal that she has not reviewed, the toast says what was logged.
 */
export async function saveMeal(fields, { namesFoods } = {}) {
  const dated = { source: 'text', eatenAt: stampOf(Date.now()), ...fields };
  const meal = await log.add('meals', { ...dated, type: typeOf(dated) });
  doneFeedback();
  const message = loggedMessage(meal, namesFoods);
  const offerUndo = () => showUndo(message, () => log.remove('meals', meal));
  offerUndo();
  // Not awaited, since the meal is safe by now. The question hides the toast, which then comes back.
  offerToEndFast(meal.eatenAt, { onKeepFasting: offerUndo });
}
