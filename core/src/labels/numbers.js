import { ADDITIVES } from './lexicon/additives/index.js';

const BY_CODE = new Map(ADDITIVES.map((additive) => [additive.code, additive]));

const US_COLOURS = new Map(
  Object.entries({
    'red 2': 'e123',
    'red 3': 'e127',
    'red 4': 'e125',
    'red 40': 'e129',
    'yellow 5': 'e102',
    'yellow 6': 'e110',
    'yellow 10': 'e104',
    'blue 1': 'e133',
    'blue 2': 'e132',
    'green 3': 'e143',
  }),
);
export const US_COLOUR_NAMES = [...US_COLOURS.keys()];
const HUES = new Set(['red', 'yellow', 'blue', 'green']);
const AROUND_A_SHADE = new Set([
  'no',
  'nos',
  'n',
  'number',
  'lake',
  'dye',
  'fd',
  'and',
  'c',
  'color',
  ',',
]);
const MAX_SHADE_RUN = 8;

// Two letters for figures, or a last one that could as well be the 6 of the next additive. Only a
// prefix and the right job settle those.
const HARD_TO_REPAIR = /[lisb].*[lisb]|[sb]$/;
const DIGIT_FOR = { o: '0', l: '1', i: '1', s: '5', b: '8' };
// A subtype such as "(ii)" may follow, often misread as other thin letters.
const CODE = /^(e|ins|sin)?(\d{4}|[\dolisb]{3})([a-hj])?[ivlnr]{0,4}$/;
const UNITS = new Set([
  'g',
  'gm',
  'gram',
  'mg',
  'mcg',
  'ug',
  'kg',
  'ml',
  'l',
  'oz',
  'iu',
  'kcal',
  'kj',
  'ppm',
  '%',
]);
const PREFIXES = new Set(['e', 'ins', 'sin']);

const isAmount = (tokens, at) => UNITS.has(tokens[at + 1]?.stem) || /^\d+g$/.test(tokens[at].stem);

/** Whether this token is the "E" or "INS" of a number, and not the E of a vitamin. */
export const isNumberPrefix = (tokens, at) =>
  PREFIXES.has(tokens[at]?.stem) && !['vitamin', 'vit'].includes(tokens[at - 1]?.stem);

const unlisted = (code) => ({
  category: 'additive',
  risk: 'low',
  code,
  name: `E${code.slice(1)}`,
  reason: 'An uncommon additive that we have no notes on. It is not among those we flag.',
});

// Numbered as a colour, but it has many jobs.
const CHALK = 'e170';
const RELATED_JOBS = { antioxidant: 'preservative', 'flavour enhancer': 'sweetener' };
const isSameJob = (a, b) => (RELATED_JOBS[a] ?? a) === (RELATED_JOBS[b] ?? b);

/**
 * Whether a number has another plausible reading. One misread figure turns a plain additive into a
 * flagged one, so a number must agree with the job that the label states, or have its prefix.
 */
function isGuessed(substance, { job, isPrefixed, isRepaired, hasSpareLetter, mayBeAShare }) {
  const isFlagged = substance.risk !== 'low';
  if (hasSpareLetter && (isRepaired || substance.job === 'colour')) return true;
  if (isPrefixed || isSameJob(substance.job, job)) return false;
  if (!job) return isRepaired || (isFlagged && mayBeAShare);
  return isFlagged || (substance.code !== CHALK && [job, substance.job].includes('colour'));
}

/**
 * The additive whose E or INS number is token `at`, as `{ substance, from, isGuess }`. A number
 * with no prefix counts only if `isExpected`, as it is after the name of a `job`.
 */
export function numberedAt(tokens, at, { isExpected, job }) {
  const [, prefix, figures, letter = ''] =
    (tokens[at].kind === 'number' && CODE.exec(tokens[at].stem)) || [];
  if (!figures || (!prefix && isAmount(tokens, at))) return undefined;

  const before = ['n', 'no', ':', '-', '.'].includes(tokens[at - 1]?.stem) ? at - 2 : at - 1;
  const from = !prefix && isNumberPrefix(tokens, before) ? before : at;
  const isPrefixed = Boolean(prefix) || from < at;
  if (!isPrefixed && !isExpected) return undefined;

  const number = figures.replace(/\D/g, (char) => DIGIT_FOR[char]);
  const [code, isRepaired] = [`e${number}`, number !== figures];
  // The letter may stand apart: "150 d", "150(d)".
  const apart = tokens[at + (tokens[at + 1]?.mark === 'open' ? 2 : 1)]?.stem;
  const substance =
    BY_CODE.get(code + (letter || (/^[a-f]$/.test(apart) ? apart : ''))) ??
    BY_CODE.get(code) ??
    BY_CODE.get(`${code}a`) ??
    BY_CODE.get(`${code}b`);
  if (substance) {
    const hasSpareLetter = !substance.code.endsWith(letter);
    // A percent sign is often read as a 9: "cream (249)".
    const mayBeAShare =
      number.endsWith('9') && tokens[at - 1]?.mark === 'open' && tokens[at + 1]?.mark === 'close';
    const isGuess =
      (HARD_TO_REPAIR.test(figures) &&
        !(isPrefixed && substance.job === job && substance.risk === 'low')) ||
      isGuessed(substance, { job, isPrefixed, isRepaired, hasSpareLetter, mayBeAShare });
    return { substance, from, isGuess };
  }
  const isPlausible = isPrefixed && !isRepaired && !number.startsWith('0') && number < 1600;
  return isPlausible ? { substance: unlisted(code), from } : undefined;
}

/** The dye whose US shade is token `at`: the 40 of "Red No. 40", or the 6 of "Yellow 5 & 6". */
export function usColourAt(tokens, at) {
  const shade = /^[li]$/.test(tokens[at].stem)
    ? '1'
    : /^\d\d?(?=$|lake)/.exec(tokens[at].stem)?.[0];
  if (!shade || isAmount(tokens, at)) return undefined;

  let inherits = false;
  for (let back = at - 1; back >= Math.max(0, at - MAX_SHADE_RUN); back--) {
    const { stem, kind } = tokens[back];
    if (HUES.has(stem)) {
      const code = US_COLOURS.get(`${stem} ${shade}`);
      // Red 4 is long gone from food, and is more often Red 40 cut short.
      const isGuess = code === 'e125';
      return code && { substance: BY_CODE.get(code), from: inherits ? at : back, isGuess };
    }
    if (kind === 'number') inherits = true;
    else if (!AROUND_A_SHADE.has(stem)) break;
  }
  return undefined;
}
