import dayjs from 'dayjs';
import { t } from 'i18next';

/** Tuesday lunches */
export const slotName = ({ date, mealType }) =>
  t(`suggestion:slots.${mealType}`, { weekday: dayjs(date).format('dddd') });

/** 486 kcal; Café, about 420 kcal; or with numbers hidden, the place or the time to make. */
export function dishFacts({ kcal, minutes, place: placeId }, showsKcal) {
  if (placeId) {
    const place = t(`suggestion:places.${placeId}`);
    const roughKcal = Math.round(kcal / 10) * 10;
    return showsKcal ? t('suggestion:aboutKcal', { place, kcal: roughKcal }) : place;
  }
  if (showsKcal) return t('suggestion:kcal', { kcal });
  return minutes ? t('duration.minutes', { minutes }) : '';
}
