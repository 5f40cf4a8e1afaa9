import { totalsOf } from '@demilune/core/meals';
import { t } from 'i18next';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Egg, Toast, Butter */
export const namesOf = (items) => items.map(({ name }) => name).join(', ');

/** Egg +2 */
export const shortNameOf = ([{ name }, ...others]) =>
  others.length > 0 ? t('meals:andMore', { name, more: others.length }) : name;

/** 1 × 6 oz container, since “1 6 oz” reads as sixteen. */
export const portionNameOf = ({ label }) => label.replace(/^1 (?=[\d.]+[ -])/, '1 × ');

export const kcalOf = (items) => t('meals:kcalFigure', { kcal: totalsOf(items).kcal });

/** The weight of a lone item, if it has one. */
export const weightOf = ([{ grams, unweighed }, ...others]) =>
  unweighed || others.length > 0 ? '' : t('meals:gramsFigure', { grams });
