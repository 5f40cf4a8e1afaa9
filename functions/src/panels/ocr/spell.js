import { mean, median, minBy, sum } from '../../ocr/statistics.js';

const FAINT_ZERO = 0.15;
// No figure has this many digits, so such a run is parted where its gaps are wider than usual.
const JOINED_NUMBERS = /\d{5,}/g;
const GAP_BETWEEN_NUMBERS = 1.9;

const textOf = (characters) => characters.map(({ character }) => character).join('');
const likeliest = (guesses) => minBy(guesses, ({ likelihood }) => -likelihood);

/** The likeliest character at each step. One character can span several steps. */
function plainlySeen(steps) {
  const seen = [];
  steps.map(likeliest).forEach(({ character, likelihood }, step, all) => {
    if (!character) return;
    if (character !== all[step - 1]?.character)
      seen.push({ character: character[0], likelihood, step });
    else seen.at(-1).likelihood = Math.max(seen.at(-1).likelihood, likelihood);
  });
  return seen;
}

/** A zero that is all of a cell, or all but its "g", is often seen as a box or as nothing. */
function withFaintZero(seen, steps) {
  if (!/^[^\dg]?g?$/.test(textOf(seen))) return seen;
  const unit = seen.filter(({ character }) => character === 'g');
  const asZero = ({ character, likelihood }) => (/[0o口]/i.test(character) ? likelihood : 0);
  const zeros = steps.map((all, step) => ({ character: '0', likelihood: sum(all, asZero), step }));
  const zero = likeliest(zeros.slice(0, unit[0]?.step));
  return zero?.likelihood >= FAINT_ZERO ? [zero, ...unit] : seen;
}

function withLostSpaces(seen) {
  const gaps = seen.slice(1).map(({ step }, at) => ({ step, width: step - seen[at].step }));
  const spaces = [...textOf(seen).matchAll(JOINED_NUMBERS)]
    .flatMap(({ 0: digits, index }) => gaps.slice(index, index + digits.length - 1))
    .filter(({ width }) => width >= GAP_BETWEEN_NUMBERS * median(gaps.map((gap) => gap.width)))
    .map(({ step, width }) => ({ character: ' ', step: step - width / 2 }));
  return [...seen, ...spaces].sort((a, b) => a.step - b.step);
}

/**
 * The text of a line of a panel, from the `{ character, likelihood }` guesses at its `steps`.
 * `places` says how far along the line each character is, from 0 to 1.
 */
export function spell(steps) {
  const seen = withLostSpaces(withFaintZero(plainlySeen(steps), steps));
  const inked = seen.filter(({ character }) => character !== ' ');
  const places = seen.map(({ step }) => (step + 0.5) / steps.length);
  return { text: textOf(seen), steps, places, confidence: mean(inked, (each) => each.likelihood) };
}
