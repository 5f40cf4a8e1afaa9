import { mean, median } from '../../ocr/statistics.js';

// The recogniser is slow to see a decimal point, so between two digits a faint one counts.
const FAINT_POINT = 0.1;
// It also leans to letters. Inside a number, or between one and its unit, a faint digit counts.
const FAINT_DIGIT = 0.05;
const LETTER_IN_NUMBER =
  /(?<=\d)[a-fh-jn-z](?=\d| ?g\b)|(?<=\()[a-z](?=\d+ ?g)|(?<= )[a-ln-z](?=g\b)/gi;
// No figure has this many digits, so such a run is parted where its gaps are wider than usual.
const JOINED_NUMBERS = /\d{5,}/g;
const GAP_BETWEEN_NUMBERS = 1.9;

const textOf = (characters) => characters.map(({ character }) => character).join('');
const isDigit = (seen) => /\d/.test(seen?.character ?? '');
const likeliest = (guesses) => guesses.reduce((a, b) => (b.likelihood > a.likelihood ? b : a));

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

function withFaintDigits(seen, steps) {
  const misplaced = [...textOf(seen).matchAll(LETTER_IN_NUMBER)].map(({ index }) => index);
  return seen.map((each, at) => {
    const digit = misplaced.includes(at) && steps[each.step].find(isDigit);
    return digit?.likelihood >= FAINT_DIGIT ? { ...each, ...digit } : each;
  });
}

/** The point or space that was lost between two digits, if any. */
function lostBetween(before, after, steps, maxGap) {
  const point = steps
    .slice(before.step, after.step + 1)
    .flat()
    .filter(({ character }) => character === '.' || character === ',')
    .reduce((total, { likelihood }) => total + likelihood, 0);
  if (point >= FAINT_POINT) return '.';
  return after.step - before.step >= maxGap ? ' ' : '';
}

/**
 * The text of a line of a panel, from the `{ character, likelihood }` guesses at each step along it.
 * `places` says how far along the line each character is, from 0 to 1.
 */
export function spell(steps) {
  const seen = withFaintDigits(plainlySeen(steps), steps);
  const usualGap = median(seen.slice(1).map(({ step }, at) => step - seen[at].step));
  const runs = [...textOf(seen).matchAll(JOINED_NUMBERS)];
  const maxGapAt = (at) =>
    runs.some(({ 0: digits, index }) => at > index && at < index + digits.length)
      ? GAP_BETWEEN_NUMBERS * usualGap
      : Infinity;
  const characters = seen.flatMap((each, at) => {
    const before = seen[at - 1];
    const lost = isDigit(before) && isDigit(each) && lostBetween(before, each, steps, maxGapAt(at));
    return lost ? [{ character: lost, step: (before.step + each.step) / 2 }, each] : [each];
  });
  return {
    text: textOf(characters),
    places: characters.map(({ step }) => (step + 0.5) / steps.length),
    confidence: mean(
      seen.filter(({ character }) => character !== ' '),
      ({ likelihood }) => likelihood,
    ),
  };
}
