// Reads a number, in digits or in words, from a list of terms.
import { FRACTIONS, LOOSE_COUNTS, MULTIPLIERS, NUMBER_WORDS } from '../lexicon/units.js';

const DIGITS = /^[.,]?\d[\d.,']*$/;
const FRACTION = /^(\d+)\/(\d+)$/;
const GROUPED = /^[1-9]\d{0,2}([.,'])\d{3}(?:\1\d{3})*(?:[.,]\d\d?)?$/;
// "1 200 g" and "2 000 ml" are one number, where "2 150 g" is two of something.
const SPACED = /^(?:1 \d{3} |[2-9] 0\d\d |[2-9] \d{3} kj)/;
// Nobody eats a thousand of these, so "1,250 kg" has a decimal comma.
const LARGE_UNIT = /^(?:kg|l|lb|oz|cup)$/;

export const isArticle = (term) => term === 'a' || term === 'an';

function fractionOf(term) {
  const [, above, below] = FRACTION.exec(term) ?? [];
  return above && above / below;
}

function inDigits(terms, at) {
  const term = terms[at];
  if (/^\d[\d.,]*e/.test(term)) return { value: NaN, next: at + 1 };
  if (FRACTION.test(term)) return { value: fractionOf(term), next: at + 1 };
  if (!DIGITS.test(term)) return undefined;
  if (SPACED.test(terms.slice(at, at + 3).join(' ')))
    return { value: Number(term + terms[at + 1]), next: at + 2, orEach: Number(terms[at + 1]) };

  const [, mark] = (!LARGE_UNIT.test(terms[at + 1]) && GROUPED.exec(term)) || [];
  const value = Number((mark ? term.split(mark).join('') : term).replace(',', '.'));
  // "1 1/2" and "1-1/2".
  const part = terms[at + 1] === '-' ? at + 2 : at + 1;
  if (Number.isInteger(value) && fractionOf(terms[part]) < 1)
    return { value: value + fractionOf(terms[part]), next: part + 1 };
  return { value, next: at + 1, isGuess: mark === '.' };
}

function inWords(terms, from) {
  let [value, at] = [0, from];
  for (; ; at += 1) {
    const isAfterHundreds = value > 0 && value % 100 === 0;
    const word = NUMBER_WORDS.get(terms[at]);
    if (word && (value === 0 || isAfterHundreds || (value % 10 === 0 && value > 10 && word < 10)))
      value += word;
    else if (MULTIPLIERS.has(terms[at])) value = (value || 1) * MULTIPLIERS.get(terms[at]);
    else if (!(isAfterHundreds && terms[at] === 'and' && NUMBER_WORDS.has(terms[at + 1]))) break;
  }
  if (FRACTIONS.has(terms[at]) && value < 8)
    return { value: (value || 1) * FRACTIONS.get(terms[at]), next: at + 1 };
  if (value > 0) return { value, next: at };
  const count = LOOSE_COUNTS.get(terms[at]);
  return count && { value: count, next: at + 1, isGuess: count > 2, isAFew: count > 2 };
}

/** Her share is a guess: half of what is "shared", or less "between 4" or "with 2 friends". */
function asAShare(terms, at) {
  if (!/^(?:shared|split) (?!pea|lentil|moong|dal)/.test(`${terms[at]} ${terms[at + 1]}`))
    return undefined;
  const others = /^(?:between|with)$/.test(terms[at + 1]) && readNumber(terms, at + 2);
  const eaters = others ? others.value + (terms[at + 1] === 'with') : 2;
  return {
    value: 1 / eaters,
    next: others?.next ?? at + 1,
    isGuess: true,
    isAFew: eaters > 2,
    isShared: true,
  };
}

/** "And a half" after a number or its unit, as `{ value, next }`. */
export function addedFraction(terms, at) {
  const next = isArticle(terms[at + 1]) ? at + 2 : at + 1;
  const value = next > at + 1 ? FRACTIONS.get(terms[next]) : fractionOf(terms[next]);
  return terms[at] === 'and' && value < 1 ? { value, next: next + 1 } : { value: 0, next: at };
}

/** The number that starts here as `{ value, next, isGuess }`, or undefined. A range is its middle. */
export function readNumber(terms, at) {
  const single = (from) => inDigits(terms, from) ?? inWords(terms, from) ?? asAShare(terms, from);
  const number = single(at);
  if (!number) return undefined;
  const upper = /^(?:-|~|to|or)$/.test(terms[number.next]) && single(number.next + 1);
  if (upper && upper.value > number.value && upper.value <= 3 * number.value)
    return { value: (number.value + upper.value) / 2, next: upper.next, isGuess: true };
  const { value, next } = addedFraction(terms, number.next);
  return { ...number, value: number.value + value, next };
}
