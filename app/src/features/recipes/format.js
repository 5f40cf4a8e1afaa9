import { foodOfRecipe, servingGramsOf } from '@demilune/core/meals';
import { t } from 'i18next';

/** Undefined for a recipe that has only a cooked weight. */
export const servingGramsIn = (recipe) => servingGramsOf(foodOfRecipe(recipe));

/** 1½ */
export const formatHalves = (count) => `${Math.floor(count) || ''}${count % 1 ? '½' : ''}`;

/** 460 kcal · 15 min */
export function formatFacts(recipe, hideNumbers) {
  const { minutes } = recipe;
  const energy = t(servingGramsIn(recipe) ? 'recipes:kcal' : 'recipes:kcalPer100g', {
    kcal: Math.round(recipe.kcal),
  });
  const time = minutes && t('duration.minutes', { minutes }).replace(' ', '\u00a0');
  return [!hideNumbers && energy, time].filter(Boolean).join(' · ');
}
