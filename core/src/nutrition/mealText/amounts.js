// Reads an amount from a list of terms. Each reader takes the place to start at and gives what it
// found with `next`, the place after it, or undefined.
import {
  ENERGY_UNITS,
  FRACTIONS,
  LOOSE_COUNTS,
  MULTIPLIERS,
  NUMBER_WORDS,
  SIZES,
  UNITS,
} from '../lexicon/units.js';

const ARTICLES = new Set(['a', 'an', 'another']);
const WHOLE_ONE = new Set([...ARTICLES, 'one']);
const TIMES = new Set(['x', '×', '*']);
const RANGE_MARKS = new Set(['-', '–', 'to', 'or']);
const FRACTION = /^(\d+)[/⁄](\d+)$/;
const COUNTED_IN_THOUSANDS = new Set(['g', 'ml', ...ENERGY_UNITS.keys()]);
const THOUSANDS = /^[1-9]\d{0,2}(?:[.,]\d{3})+$/;

export const AMOUNT_WORDS = new Set(
  [NUMBER_WORDS, MULTIPLIERS, FRACTIONS, LOOSE_COUNTS, SIZES, UNITS, ARTICLES, TIMES]
    .flatMap((words) => [...words.keys()])
    .concat('point', 'apiece', ...ENERGY_UNITS.keys()),
);

const past = (terms, at, words) => (words.has(terms[at]) ? at + 1 : at);
const pastOf = (terms, at) => (terms[at] === 'of' ? at + 1 : at);

function readFraction(terms, at) {
  const [, above, below] = FRACTION.exec(terms[at]) ?? [];
  const value = above ? above / below : FRACTIONS.get(terms[at]);
  return value === undefined ? undefined : { value, next: at + 1 };
}

/** Figures that are no plain number, such as "1e2", give NaN, so as to be refused by name. */
function readFigures(terms, at) {
  const term = terms[at] ?? '';
  if (!/^\.?\d[\d.,e+-]*$/.test(term)) return undefined;
  // Nobody weighs to a thousandth of a gram: "1,500 g" has a separator, "1,500 kg" a decimal comma.
  const isGrouped = THOUSANDS.test(term) && COUNTED_IN_THOUSANDS.has(terms[at + 1]);
  const plain = isGrouped ? term.replace(/\D/g, '') : term.replace(',', '.');
  return { value: plain.includes('e') ? NaN : Number(plain), next: at + 1 };
}

function readNumberWords(terms, at) {
  let value = 0;
  let next = at;
  const isSpokenShort = /^(?:\w+ ){2,3}(?:g|ml) of\b/.test(terms.slice(at, at + 5).join(' '));
  for (; ; next += 1) {
    const word = NUMBER_WORDS.get(terms[next]);
    const isAfterHundreds = value > 0 && value % 100 === 0;
    if (MULTIPLIERS.has(terms[next])) value = (value || 1) * MULTIPLIERS.get(terms[next]);
    // "One fifty grams."
    else if (word >= 20 && value > 0 && value < 10 && isSpokenShort) value = value * 100 + word;
    else if (word && (value % 100 === 0 || (value % 10 === 0 && word < 10))) value += word;
    else if (!(isAfterHundreds && terms[next] === 'and' && NUMBER_WORDS.has(terms[next + 1])))
      break;
  }
  const tenths = terms[next] === 'point' && NUMBER_WORDS.get(terms[next + 1]);
  if (tenths) return { value: value + tenths / 10, next: next + 2 };
  return next > at ? { value, next } : undefined;
}

export const readNumber = (terms, at) => readFigures(terms, at) ?? readNumberWords(terms, at);

function readAndAFraction(terms, at) {
  const fraction = terms[at] === 'and' && terms[at + 1] === 'a' && readFraction(terms, at + 2);
  return fraction || undefined;
}

/** "2", "1 1/2", "two and a half", "three quarters", "2-3", "half a dozen", "a couple". */
function readQuantity(terms, at) {
  const whole = readNumber(terms, at);
  if (!whole) {
    if (LOOSE_COUNTS.has(terms[at]))
      return { value: LOOSE_COUNTS.get(terms[at]), next: pastOf(terms, at + 1) };
    return readFraction(terms, at);
  }
  const { value, next } = whole;
  if (FRACTIONS.has(terms[next]) && value * FRACTIONS.get(terms[next]) < 1)
    return { value: value * FRACTIONS.get(terms[next]), next: next + 1 };
  const part = FRACTION.test(terms[next])
    ? readFraction(terms, next)
    : readAndAFraction(terms, next);
  if (part) return { value: value + part.value, next: part.next };
  const upper = RANGE_MARKS.has(terms[next]) && readNumber(terms, next + 1);
  const isRange = upper && upper.value > value && upper.value <= 2 * value;
  return isRange ? { value: (value + upper.value) / 2, next: upper.next } : whole;
}

/** A quantity, times a second one that has a unit: "2 x 125 ml", "two 12 oz", "half a dozen". */
function readCount(terms, at) {
  const first = readQuantity(terms, at);
  if (!first) return undefined;
  const next =
    first.value < 1
      ? past(terms, pastOf(terms, first.next), WHOLE_ONE)
      : past(terms, first.next, TIMES);
  const second =
    (first.value >= 1 || next > first.next || terms[next] === 'dozen') && readNumber(terms, next);
  const multiplies = second && (UNITS.get(terms[second.next])?.exact || terms[next] === 'dozen');
  return multiplies
    ? { value: first.value * second.value, next: second.next }
    : { value: first.value, next };
}

/**
 * The amount that starts here, as `{ count, size, unit, next }`, any of the first three perhaps
 * unsaid. `trails` marks "x4", which follows its food; `leads` marks "a" and "a cup of".
 */
export function readAmount(terms, at) {
  if (TIMES.has(terms[at]) && terms[at] !== '*') {
    const times = readQuantity(terms, at + 1);
    const isBare = times && !UNITS.has(terms[times.next]);
    return isBare ? { count: times.value, trails: true, next: times.next } : undefined;
  }

  // "A bagel and a half."
  const added = readAndAFraction(terms, at);
  if (added && !/^(?!with$|and$|for$)\p{L}/u.test(terms[added.next] ?? ''))
    return { count: added.value, adds: true, trails: true, next: added.next };

  const afterArticle = past(terms, at, ARTICLES);
  const counted = readCount(terms, afterArticle);
  let next = counted?.next ?? afterArticle;
  let count = counted?.value;
  const size = SIZES.has(terms[next]) ? terms[next++] : undefined;
  const unit = UNITS.has(terms[next]) ? terms[next++] : undefined;
  if (next === at || (next === at + 1 && UNITS.get(unit)?.exact)) return undefined;

  const extra = unit && readAndAFraction(terms, next);
  const startsAnother = extra && (UNITS.has(terms[extra.next]) || ARTICLES.has(terms[extra.next]));
  if (extra && !startsAnother) [count, next] = [(count ?? 1) + extra.value, extra.next];

  const isArticle = next === afterArticle;
  const ofWhat = terms[next] === 'of' ? terms[next + 1] : '';
  const trails = /^(?:it|them)$/.test(ofWhat);
  const leads = isArticle || (Boolean(ofWhat) && !trails && !/^(?:that|those)$/.test(ofWhat));
  return { count, size, unit, leads, trails, next };
}

export const isNumbered = (amount) => amount?.count !== undefined;
export const isStated = (amount) => isNumbered(amount) || Boolean(amount?.unit);
export const isCut = ({ unit }) => UNITS.has(unit) && !UNITS.get(unit).ml && !UNITS.get(unit).loose;
export const isLoose = (amount) => Boolean(UNITS.get(amount.unit)?.loose);
export const isExact = (amount) => Boolean(UNITS.get(amount?.unit)?.exact);
