import { dateOfStamp } from '@demilune/core/dates';
import { totalsOf, typeOf } from '@demilune/core/meals';
import { countedAs, isEstimate, portionInWords } from '@demilune/core/meals/entry';
import { t } from 'i18next';
import { formatDay, formatNumber } from '@/shared/copy';

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** Egg, Toast, Butter */
export const namesOf = (items) => items.map(({ name }) => name).join(', ');

/** Yesterday · Lunch */
export const occasionOf = (draft, today) =>
  dotted(formatDay(dateOfStamp(draft.eatenAt), today), t(`mealTypes.${typeOf(draft)}`));

export const kcalOf = (items) => t('meals:kcalFigure', { kcal: totalsOf(items).kcal });

/** A day's grams of a macro: "42", "42+" if some food was calories alone, and "–" if all was. */
export function gramsEaten({ eaten, kcalWithoutMacros }, macro) {
  const grams = formatNumber(Math.round(eaten[macro]));
  if (kcalWithoutMacros === 0) return grams;
  return kcalWithoutMacros < eaten.kcal ? `${grams}+` : '–';
}

/** The weight of a lone item, if it has one. */
export const weightOf = ([{ grams, unweighed }, ...others]) =>
  unweighed || others.length > 0 ? '' : t('meals:gramsFigure', { grams });

/** 80 g Oats, 300 g Milk +2 */
export function amountsOf(items, maxNamed = 2) {
  const name = items
    .slice(0, maxNamed)
    .map((item) => `${weightOf([item])} ${item.name}`.trim())
    .join(', ');
  const more = items.length - maxNamed;
  return more > 0 ? t('meals:andMore', { name, more }) : name;
}

/** A lone item's portion and weight: 2 eggs, 100 g. */
export const portionAndWeightOf = (items) =>
  weightOf(items) && [portionInWords(items[0]), weightOf(items)].filter(Boolean).join(', ');

/** Where a lone item's figures came from, if its name does not say: Counted as Wotsits. */
export function sourceOf([item, ...others]) {
  if (others.length > 0) return '';
  const food = countedAs(item);
  return dotted(food && t('meals:countedAs', { food }), isEstimate(item) && t('meals:estimate'));
}
