import { mean, sum } from '../../ocr/statistics.js';

/**
 * How far bare paper may lie from the paper between letters, away from the ink (as a share of
 * their contrast) and towards it (as a share of the tint of blurred print).
 */
export const TINTS = {
  inShade: [-0.8, 2],
  usual: [-0.4, 0.7],
  strict: [-0.4, 0.5],
  ofOneRow: [-0.2, 0.68],
};
const MAX_SHINE = 0.05;
// In levels of 255.
const MAX_CAST = 18;
const OVEREXPOSED = 248;
const VIVID = 45;
// The cosine of the angle between two hues.
const SAME_HUE = 0.94;

export const brightnessOf = ([red, green, blue]) => 0.3 * red + 0.6 * green + 0.1 * blue;
export const averageOf = (pixels) => [0, 1, 2].map((at) => mean(pixels, (pixel) => pixel[at]));

const differenceOf = (a, b) => Math.max(...a.map((level, at) => Math.abs(level - b[at])));
const chromaOf = (colour) => colour.map((level) => level - mean(colour));

/** A JPEG keeps less colour than detail, so vivid paper looks duller between letters than beside them. */
function hasTheHueOf(colour, paper) {
  const shade = Math.min(1, brightnessOf(colour) / brightnessOf(paper)) || 0;
  const [seen, expected] = [chromaOf(colour), chromaOf(paper).map((level) => shade * level)];
  if (differenceOf(seen, expected) < MAX_CAST) return true;
  const [strength, usual] = [seen, expected].map((chroma) => Math.hypot(...chroma));
  const agreement = sum(seen.map((level, at) => level * expected[at])) / (strength * usual);
  return usual > VIVID && strength > 0.8 * usual && agreement > SAME_HUE;
}

/** Whether a colour is that of some print's paper, within one of the TINTS. */
export function isPaperColoured(colour, print, [minTint, maxTint]) {
  const { paper, palest, smear, contrast, isLight } = print;
  if (Math.min(...colour) > OVEREXPOSED) return differenceOf(colour, palest) < MAX_SHINE * contrast;
  const [tint, ofBlur] = [colour, smear].map(
    (one) => ((isLight ? 1 : -1) * (brightnessOf(paper) - brightnessOf(one))) / contrast,
  );
  return tint > minTint && tint < maxTint * ofBlur && hasTheHueOf(colour, paper);
}
