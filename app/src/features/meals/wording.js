import { totalsOf } from '@demilune/core/meals';
import { t } from 'i18next';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Egg, Toast, Butter */
export const namesOf = (items) => items.map(({ name }) => name).join(', ');

/** 1 × 6 oz container, since “1 6 oz” reads as sixteen. */
export const portionNameOf = ({ label }) => label.replace(/^1 (?=[\d.]+[ -])/, '1 × ');

export const kcalOf = (items) => t('meals:kcalFigure', { kcal: totalsOf(items).kcal });

/** The weight of a lone item, if it has one. */
export const weightOf = ([{ grams, unweighed }, ...others]) =>
  unweighed || others.length > 0 ? '' : t('meals:gramsFigure', { grams });

const MAX_AMOUNTS_NAMED = 2;

/** 80 g Oats, 300 g Milk +2 */
export function amountsOf(items) {
  const name = items
    .slice(0, MAX_AMOUNTS_NAMED)
    .map((item) => `${weightOf([item])} ${item.name}`.trim())
    .join(', ');
  const more = items.length - MAX_AMOUNTS_NAMED;
  return more > 0 ? t('meals:andMore', { name, more }) : name;
}
