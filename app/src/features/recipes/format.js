import { t } from 'i18next';

/** 1½ */
export const formatHalves = (count) => `${Math.floor(count) || ''}${count % 1 ? '½' : ''}`;

/** 460 kcal · 15 min */
export function formatFacts({ kcal, minutes }, hideNumbers) {
  const time = t('duration.minutes', { minutes }).replace(' ', '\u00a0');
  return hideNumbers ? time : `${t('recipes:kcal', { kcal })} · ${time}`;
}
