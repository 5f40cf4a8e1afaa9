// An energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { roundToTenth } from '../../units/index.js';
import { isLoggable, rounded, scaled } from '../items.js';
import { isExact } from './amounts.js';
import { totalOf } from './contents.js';

const MAX_KCAL_PER_GRAM = 9;
// An energy of this many times a food's own is for the foods before it too.
const FAR_MORE = 1.8;

function covers({ energy }, [first, ...others], before) {
  if (before?.energy) return before.energy.energy === energy;
  const isTooMuch = () => FAR_MORE * totalOf([first, ...others]) < energy.kcal;
  return before?.food && first && first.link !== 'line' && !energy.per && isTooMuch();
}

/** Foods that share one energy become one, under her own words: "toast with butter 200 kcal". */
export function withEnergies(foods) {
  const result = [];
  foods.forEach((each, at) => {
    const [{ energy }, group] = [each, [each]];
    const isItsLast = energy && energy !== foods[at + 1]?.energy;
    while (
      isItsLast &&
      covers(
        energy,
        group.filter(({ food }) => food),
        result.at(-1),
      )
    )
      group.unshift(result.pop());
    const words = group.flatMap((one) => one.words).sort((a, b) => a.start - b.start);
    result.push(group.length > 1 ? { ...group[0], words, title: undefined, energy } : each);
  });
  return result;
}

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
