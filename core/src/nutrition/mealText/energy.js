// An energy that she states, "protein bar 210 kcal", stands in place of the table's.
import { sort } from 'd3-array';
import { roundToTenth } from '../../units/index.js';
import { isLoggable, rounded, scaled } from '../items.js';
import { isExact } from './amounts.js';
import { totalOf } from './contents.js';

const MAX_KCAL_PER_GRAM = 9;
const FAR_MORE = 1.8;

/** The foods from the first that an energy is for. Far more than they could hold speaks of those before too. */
function covered(foods, at) {
  const { energy } = foods[at];
  const own = foods.filter((each) => each.energy === energy);
  for (
    let from = at - 1;
    foods[from]?.food && !foods[from].energy && !energy.energy.per;
    from -= 1
  ) {
    if (
      own[0].link === 'line' ||
      !own[0].food ||
      FAR_MORE * totalOf(own.filter(({ food }) => food)) >= energy.energy.kcal
    )
      break;
    own.unshift(foods[from]);
  }
  return own;
}

/** Foods that share one energy become one, under her own words: "toast with butter 200 kcal". */
export function withEnergies(foods) {
  const groups = foods.flatMap(({ energy }, at) =>
    energy && energy !== foods[at - 1]?.energy ? [covered(foods, at)] : [],
  );
  return foods.flatMap((each) => {
    const group = groups.find((some) => some.length > 1 && some.includes(each));
    if (each !== group?.[0]) return group ? [] : each;
    const words = sort(
      group.flatMap((one) => one.words),
      ({ start }) => start,
    );
    return { ...each, words, title: undefined, energy: group.at(-1).energy };
  });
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
