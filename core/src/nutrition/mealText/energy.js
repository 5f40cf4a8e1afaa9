// An energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { roundToTenth } from '../../units/index.js';
import { isLoggable, rounded, scaled } from '../items.js';
import { isExact } from './amounts.js';

const MAX_KCAL_PER_GRAM = 9;

/** Foods that share one energy become one, under her own words: "toast with butter 200 kcal". */
export const withEnergies = (foods) =>
  foods.flatMap((each) => {
    const [first, ...others] = foods.filter(({ energy }) => energy && energy === each.energy);
    if (others.length === 0) return each;
    const words = [first, ...others].flatMap((one) => one.words).sort((a, b) => a.start - b.start);
    return each === first ? { ...each, words, title: undefined } : [];
  });

/** The `grams` and figures of a food at her stated energy, or undefined if her weight cannot hold it. */
export function portionAtEnergy({ energy: { energy }, amount, food: { per100g } }, ourGrams) {
  const times = { '100g': ourGrams / 100, each: isExact(amount) ? 1 : amount?.count };
  const kcal = energy.kcal * (times[energy.per] ?? 1);
  const figures = { ...scaled(per100g, kcal / (per100g.kcal || 1)), ...energy.macros };
  const { proteinG, carbsG, fatG } = figures;
  const least = Math.max(proteinG + carbsG + fatG, kcal / MAX_KCAL_PER_GRAM);
  const grams = isExact(amount) || energy.per === '100g' ? ourGrams : Math.max(least, ourGrams);
  if (!isLoggable(grams) || !(kcal <= MAX_KCAL_PER_GRAM * grams)) return undefined;
  const fitted = scaled(figures, Math.min(1, grams / least));
  return { grams: roundToTenth(grams), ...rounded({ ...fitted, kcal }) };
}
