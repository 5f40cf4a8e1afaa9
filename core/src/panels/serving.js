// A serving's weight scales every figure alike, so no sum can show that it was misread.
import { weightIn, withPlainFractions } from './readings.js';
import { readingsOf } from './spellings.js';
import { folded } from './terms.js';

// The least and most grams of each measure, from dried herbs and popcorn to honey.
const GRAMS_IN = { tsp: [0.5, 9], tbsp: [1.5, 26], cup: [5, 360], floz: [26, 43], oz: [25, 32] };
const MEASURE = new RegExp(
  `(?<![\\d/.,])(?:(\\d)[ -]?(?=\\d/))?(\\d+(?:\\.\\d+)?)(?:/(\\d))? ?(${Object.keys(GRAMS_IN).join('|')})`,
  'g',
);
// In "11 pie10g", glare has taken the end of the word, the bracket and perhaps a digit.
const RUNS_INTO_WEIGHT = /\d ?[a-z]{2,}(?<!of|de|von|van|da|per|pour|size)\d[\d.]* ?(?:g|ml)/;
const MISFIT_COST = 4.5;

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

/** The weights that the print about a serving could give, each with its `unit`. */
export const servingReadings = (print) =>
  readingsOf(print, (text) => {
    const weight = weightIn(text);
    return weight ? [{ ...weight, cost: bearsOut(text, weight.value) ? 0 : MISFIT_COST }] : [];
  });
