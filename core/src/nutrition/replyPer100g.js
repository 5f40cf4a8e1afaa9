// A model may give the figures for 100 g beside another weight.
import { FIGURES, fitIn, gap, isNear } from './replyFigures.js';

// How many `times` off for the weight, and `within` what share of the table's 100 g. A small helping
// needs more proof, since a little oil is enough to double its energy.
const PROOF = {
  small: [
    { times: 1.6, within: 0.07 },
    { times: 2.3, within: 0.2 },
  ],
  large: [
    { times: 1.45, within: 0.07 },
    { times: 1.6, within: 0.25 },
    { times: 2.3, within: 0.33 },
  ],
};
const CLEARLY_NEARER = Math.log(1.25);

const gapForWeight = (kcal, grams, per100g) => gap(kcal, (per100g.kcal * grams) / 100);

/** Like the table's figures for 100 g, and too far from those for this weight to be chance. */
export function arePer100g(figures, grams, per100g) {
  if (!(per100g?.kcal > 10)) return false;
  const offBy = gapForWeight(figures.kcal, grams, per100g);
  const isAlike = (share) =>
    FIGURES.every((key) => isNear(figures[key], per100g[key], share, 10 * share));
  return PROOF[grams < 100 ? 'small' : 'large'].some(
    ({ times, within }) => offBy > Math.log(times) && isAlike(within),
  );
}

/** Short of proof: a large helping's energy is clearly nearer to the table's 100 g than to its own. */
export const seemPer100g = (figures, grams, per100g) =>
  grams > 100 &&
  fitIn(figures, 100) &&
  per100g?.kcal > 10 &&
  gapForWeight(figures.kcal, grams, per100g) - gap(figures.kcal, per100g.kcal) > CLEARLY_NEARER;
