// Finds the row names and amounts in a line of print, which may have lost spaces and letters.
import { distance } from 'fastest-levenshtein';
import { ROW_NAMES } from './rowNames.js';

const LONGEST_SHORT_NAME = 4;

// OCR can hardly tell these letters apart.
const blurred = (letters) => letters.replace(/[l1]/g, 'i').replace(/c/g, 'e');

const NAMES = Object.entries(ROW_NAMES).flatMap(([nutrient, names]) =>
  names
    .split(/\s+/)
    .map((name) => ({ nutrient, name, slips: name.length < 6 ? 0 : Math.floor(name.length / 4) })),
);
const isShort = ({ name }) => name.length <= LONGEST_SHORT_NAME && /[a-z]/.test(name);
const LONG_NAMES = NAMES.filter((name) => !isShort(name)).map((long) => ({
  ...long,
  name: blurred(long.name),
}));
const SHORT_NAMES = new Map(NAMES.filter(isShort).map(({ name, nutrient }) => [name, nutrient]));
// A short name must stand alone, unless its amount has stuck to it as letters ("FatOg").
const SHORT_NAME = new RegExp(
  `(?<![a-z])(?:${[...SHORT_NAMES.keys()].join('|')})(?=[^a-z]|$|[oil][.,\\dg]|in ?g|total)`,
  'g',
);
// Italian and Spanish titles say "values", which is a letter or two from "calories".
const LOOKALIKE = /valor(?:i|es)/g;

const UNITS = {
  kcal: 'k[ /.]?c[a-z]?[a-z1]?|cal(?![a-z])|千卡|大卡',
  kJ: 'k[jil]?(?![a-z])|千焦',
  mg: '(?:m|mc|u|µ|μ)[g9q]|毫克|微克',
  ml: 'm[l1i]?(?![a-z])|毫升',
  oz: '(?:fl\\.? ?)?oz',
  g: 'g(?:rams?|ms?|r)?|q(?![a-z])|公?克',
  percent: '%',
};
const LESS_THAN = '[<≤]|l?ess ?th?an|^than|moins ?de|weniger ?als|menos ?de|meno ?di|minder ?dan';
const DIGITS = "\\d \\d{3}(?= ?k)|0[.,] \\d+|\\d+(?:[.,·']{1,2}\\d+)?(?: 9(?![\\w.,%]| g))?";
const TRACE = '(?<![a-z])(?:t[a-z]aces?|tracce|trazas|spuren|sporen|nil|negligible)(?![a-z]| am)';
const UNIT = Object.entries(UNITS)
  .map(([, pattern]) => `(${pattern})`)
  .join('|');
const AMOUNT = new RegExp(`(?:(${LESS_THAN}) ?)?(${DIGITS})(?: ?(?:${UNIT}))?|${TRACE}`, 'g');

/** Lower case with no accents, and as long as the text, so that a position holds in both. */
export const folded = (text) =>
  text
    .replace(/[^ -~]/g, (character) => (character === 'ß' ? 'b' : character.normalize('NFKD')[0]))
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase());

const asDigits = (letters) => letters.replace(/o/g, '0').replace(/[ilt]/g, '1');

/** Puts back the digits that were read as letters: "Og", "1o0", "l.5g", "7ig", and an "O" that is all of a cell. */
export const withDigitsCorrected = (text) =>
  text
    .replace(/(?<=^|# )o(?= ?(?:$|#))/g, asDigits)
    .replace(/(?:\d[.,]?|[il](?=oo ?[gm]))o[\do]*(?![a-fh-jn-z])/g, asDigits)
    .replace(/(?<![a-z\d])(?:o|[il]{1,2})(?=[.,]\d)|(?<![a-z])o[.,]o+(?=[g\d])/g, asDigits)
    .replace(/(?<![a-z])[oilt]{1,3}(?= ?(?:m?g|ml)(?![a-z]))/g, asDigits);

/** Every place where a long name nearly stands among `letters`, the closest and longest first. */
function nearMatches(letters) {
  const matches = [];
  for (const { nutrient, name, slips } of LONG_NAMES) {
    for (let from = 0; from <= letters.length - name.length + slips; from++) {
      if (letters[from] !== name[0] && letters[from] !== name[1] && letters[from + 1] !== name[1])
        continue;
      for (const to of slips
        ? [0, -1, 1].map((more) => from + name.length + more)
        : [from + name.length]) {
        const slipped = to > letters.length ? Infinity : distance(name, letters.slice(from, to));
        if (slipped <= slips)
          matches.push({ nutrient, from, to, score: name.length - 2.5 * slipped });
      }
    }
  }
  return matches.sort((a, b) => b.score - a.score);
}

function longNamesIn(text) {
  const names = [];
  for (const { 0: stretch, index } of text.matchAll(/(?:\D|(?<=[a-z])[01](?=[a-fh-jn-z]))+/g)) {
    const places = [...stretch.matchAll(/[\p{L}\d]/gu)].map((letter) => index + letter.index);
    const letters = blurred(places.map((at) => text[at]).join(''));
    for (const { nutrient, from, to } of nearMatches(letters)) {
      const [start, end] = [places[from], places[to - 1] + 1];
      if (names.every((name) => name.end <= start || end <= name.start))
        names.push({ nutrient, start, end });
    }
  }
  return names;
}

const blankedOut = (text, ranges) =>
  ranges.reduce(
    (rest, { start, end }) => rest.slice(0, start) + '#'.repeat(end - start) + rest.slice(end),
    text,
  );

const rangeOf = ({ 0: found, index }) => ({ start: index, end: index + found.length });

/** Each amount in a text, as `{ digits, unit, isLimit, start, end }`. "Trace" is 0 g. */
export const amountsIn = (text) =>
  [...withDigitsCorrected(folded(text)).matchAll(AMOUNT)].map((match) => {
    const [, lessThan, digits, ...units] = match;
    return {
      digits: digits?.replace(/[.,·']+/, '.').replace(' ', '') ?? '0',
      unit: digits ? Object.keys(UNITS)[units.findIndex(Boolean)] : 'g',
      isLimit: Boolean(lessThan),
      ...rangeOf(match),
    };
  });

/** "Saturated fat" and "calories from fat" are not fat. Otherwise the last name counts. */
function nutrientOf(names) {
  const nutrients = names.map(({ nutrient }) => nutrient);
  if (!['fat', 'otherFat'].includes(nutrients.at(-1))) return nutrients.at(-1);
  if (nutrients.at(-2) === 'energy') return 'fatEnergy';
  return ['saturates', 'otherFat', 'fat'].find((kind) => nutrients.includes(kind));
}

/**
 * A line's `amounts`, and its `labels` as `{ nutrient, start, end }`. A label is all the names
 * between two amounts. `otherWords` is the line with a "#" for each character of those.
 */
export function termsIn(line) {
  // A capital O after a name is its amount, as in "CaloriesO".
  const text = folded(line.replace(/(?<=[a-z] ?)O(?![a-z]|[A-Z]{2})/g, '0'));
  const long = longNamesIn(blankedOut(text, [...text.matchAll(LOOKALIKE)].map(rangeOf)));
  const short = [...blankedOut(text, long).matchAll(SHORT_NAME)].map((match) => ({
    nutrient: SHORT_NAMES.get(match[0]),
    ...rangeOf(match),
  }));
  const names = [...long, ...short].sort((a, b) => a.start - b.start);
  const amounts = amountsIn(blankedOut(text, names));
  const labels = [...amounts, { start: text.length }]
    .map((next, at) =>
      names.filter(({ start }) => start >= (amounts[at - 1]?.end ?? 0) && start < next.start),
    )
    .filter((run) => run.length > 0)
    .map((run) => ({ nutrient: nutrientOf(run), start: run[0].start, end: run.at(-1).end }));
  return { labels, amounts, otherWords: blankedOut(text, [...names, ...amounts]) };
}

export const nutrientNamed = (name) => termsIn(name).labels[0]?.nutrient;
