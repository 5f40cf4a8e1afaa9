// The law fixes the order of a panel's rows, so a name lost to glare is known by the one under it.
import { overlap } from '../../ocr/lines.js';

const ROW_ABOVE = { fatEnergy: 'energy', saturates: 'fat', sugars: 'carbs', salt: 'protein' };
// Only in Australia, so there must be words in its place.
const OFTEN_ABOVE = { fat: 'protein' };
// In heights of the print.
const PITCH = { least: 0.5, usual: 1.2, most: 1.9 };

/** A label with no words, a row above another. */
const blankAbove = (label, height) => ({
  ...label,
  nutrient: undefined,
  line: { ...label.line },
  y: label.y - PITCH.usual * height,
  level: label.level - PITCH.usual * height,
  lineLevel: label.lineLevel - PITCH.usual * height,
});

/** The labels, given from the top down, with one for each missing main row that is `impliedBy` another. */
export function withImpliedNames(labels, height) {
  const all = new Set(labels);
  for (const [impliedBy, nutrient] of Object.entries({ ...ROW_ABOVE, ...OFTEN_ABOVE })) {
    const under = labels.findLast((label) => label.nutrient === impliedBy);
    if (under?.line.labels.length !== 1 || labels.some((label) => label.nutrient === nutrient))
      continue;
    const isJustAbove = ({ whole, level }) =>
      overlap(whole, under.whole) > 0 &&
      under.level - level > PITCH.least * height &&
      under.level - level < PITCH.most * height;
    if (impliedBy in OFTEN_ABOVE && !labels.some(isJustAbove)) continue;
    const above = labels.findLast(isJustAbove) ?? blankAbove(under, height);
    if (!above.nutrient) all.add(Object.assign(above, { nutrient, impliedBy }));
  }
  return [...all];
}
