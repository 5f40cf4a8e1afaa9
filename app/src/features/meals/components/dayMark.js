import { t } from 'i18next';

/** How the strip and the calendar mark a `date`, given the `shown` one and the `meals` around it. */
export function dayMark(date, shown, meals) {
  if (date === shown) return { look: 'filled', color: 'accent', spoken: t('meals:log.shown') };
  if (!meals.some((meal) => meal.date === date)) return undefined;
  return { look: 'washed', color: 'accent', spoken: t('meals:log.hasMeals') };
}
