import { stampOf } from '@demilune/core/dates';
import { typeOf } from '@demilune/core/meals';
import { t } from 'i18next';
import { offerToEndFast } from '@/features/fasting';
import { doneFeedback } from '@/services/haptics';
import { showUndo } from '@/shared/overlays';
import { log } from '@/storage';

/** Logs a meal, which is a typed one eaten now unless `fields` say otherwise. */
export async function saveMeal(fields) {
  const dated = { source: 'text', eatenAt: stampOf(Date.now()), ...fields };
  const meal = await log.add('meals', { ...dated, type: typeOf(dated) });
  doneFeedback();
  showUndo(t('meals:logged', { type: t(`mealTypes.${meal.type}`) }), () =>
    log.remove('meals', meal),
  );
  // The meal is safe by now, so the screen that saved it need not wait for her answer.
  offerToEndFast(meal.eatenAt);
}
