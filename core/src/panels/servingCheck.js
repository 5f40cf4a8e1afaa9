// A serving's weight scales every figure alike, so no sum can show that it was misread.
import { withPlainFractions } from './readings.js';
import { folded } from './terms.js';

// The least and most grams of each measure, from dried herbs and popcorn to honey.
const GRAMS_IN = { tsp: [0.5, 9], tbsp: [1.5, 26], cup: [5, 360], floz: [26, 43], oz: [25, 32] };
const MEASURE = new RegExp(
  `(?<![\\d/.,])(?:(\\d)[ -]?(?=\\d/))?(\\d+(?:\\.\\d+)?)(?:/(\\d))? ?(${Object.keys(GRAMS_IN).join('|')})`,
  'g',
);
// In "11 pie10g", glare has taken the end of the word, the bracket and perhaps a digit.
const RUNS_INTO_WEIGHT = /\d ?[a-z]{2,}(?<!of|de|von|van|da|per|pour|size)\d[\d.]* ?(?:g|ml)/;

function fitsMeasure(grams, [, whole = 0, over, under = 1, unit]) {
  const each = grams / (Number(whole) + over / under);
  const [least, most] = GRAMS_IN[unit];
  return each >= least && each <= most;
}

/** Whether a serving's `wording` gives no reason to doubt that it weighs `grams`. */
function bearsOut(wording, grams) {
  const text = folded(withPlainFractions(wording));
  const measures = [...text.replace(/fl\.? ?oz/g, 'floz').matchAll(MEASURE)];
  return (
    !RUNS_INTO_WEIGHT.test(text) &&
    (measures.length === 0 || measures.some((measure) => fitsMeasure(grams, measure)))
  );
}

/**
 * Whether to trust a serving of `grams`, given the `wordings` that it was read from in some of the
 * `looks` taken. Of several looks, two must have read it, and most of those must bear it out.
 */
export const isSureServing = (grams, wordings, looks) =>
  wordings.length >= Math.min(2, looks) &&
  wordings.filter((wording) => bearsOut(wording, grams)).length > wordings.length / 2;
