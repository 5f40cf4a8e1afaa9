import { Problem } from '../../problems/index.js';
import { namesExcludedFood } from '../../tone/index.js';
import { foodTerms } from '../terms.js';
import { endsOnNoun, foodNamed } from './foods.js';

export const CHIP_LIMITS = { count: 12, length: 40, text: 600 };
const MAX_WORDS_IN_A_NAME = 4;

const SEPARATOR = /[,;:/|+&\n\r\t•·，、；]|\.(?!\d)|\s[-–—]\s|\b(?:and|with|plus)\b/;
const WORD = /\p{L}+(?:['’-]\p{L}+)*/gu;
const UNITS =
  'x|k?g|grams?|m?l|oz|lbs?|(?:cup|tin|can|jar|bag|pack|packet|tub|head|slice|handful|bit|piece)s?|bunch(?:es)?';
const COUNTS = '[\\d.½¼¾]+|(?:an?|one|two|three|four|five|six|half|some|few|couple|little)\\b';
const LEADING_AMOUNT = new RegExp(`^(?:(?:${COUNTS})[ )%]*)+(?:(?:${UNITS}) )?(?:of )?`);
const TRAILING_AMOUNT = new RegExp(` (?:\\(.*|x? ?[\\d.]+ ?(?:${UNITS})?)$`);

const withoutAmount = (piece) =>
  piece
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$/gu, '')
    .replace(LEADING_AMOUNT, '')
    .replace(TRAILING_AMOUNT, '')
    .match(WORD)
    ?.join(' ');

const isChip = (phrase) => phrase.length <= CHIP_LIMITS.length && Boolean(foodNamed(phrase));

/** Foods with only spaces between them, longest names first; nothing unless every word is taken. */
function foodsAmong(piece) {
  if (isChip(piece)) return [piece];
  const words = piece.split(' ');
  const foods = [];
  for (let from = 0; from < words.length;) {
    const name = Array.from({ length: MAX_WORDS_IN_A_NAME }, (_, fewer) =>
      words.slice(from, from + MAX_WORDS_IN_A_NAME - fewer).join(' '),
    ).find((phrase) => endsOnNoun(phrase) && isChip(phrase));
    if (!name) return undefined;
    foods.push(name);
    from += name.split(' ').length;
  }
  return foods;
}

const keyOf = (chip) => foodTerms(chip).join(' ');

/**
 * Adds what she typed or pasted to her chips: `{ chips, rest, problem }`. What could not be added
 * stays in `rest` for her to mend, and `problem` is chipTextTooLong, notFood or tooManyChips.
 */
export function addChips(existing, text) {
  if (text.length > CHIP_LIMITS.text) {
    const problem = new Problem('chipTextTooLong', { max: CHIP_LIMITS.text });
    return { chips: existing, rest: text, problem };
  }
  const all = new Map(existing.map((chip) => [keyOf(chip), chip]));
  const pieces = text.toLowerCase().split(SEPARATOR).map(withoutAmount).filter(Boolean);
  const unknown = pieces.length === 0 && /[^\s,;]/.test(text) ? [text.trim()] : [];
  for (const piece of pieces) {
    const foods = foodsAmong(piece);
    if (!foods) unknown.push(piece);
    for (const food of foods ?? []) if (!all.has(keyOf(food))) all.set(keyOf(food), food);
  }

  const chips = [...all.values()];
  const surplus = chips.splice(CHIP_LIMITS.count);
  const rest = [...unknown, ...surplus].join(', ');
  if (unknown.length > 0)
    return { chips, rest, problem: new Problem('notFood', { words: unknown.join(', ') }) };
  if (surplus.length > 0)
    return { chips, rest, problem: new Problem('tooManyChips', { max: CHIP_LIMITS.count }) };
  return { chips, rest, problem: null };
}

/** The chips to cook with: all but those she does not eat. Throws noChips or onlyExcludedChips. */
export function usableChips(chips, exclusions) {
  if (chips.length === 0) throw new Problem('noChips');
  const usable = chips.filter((chip) => !namesExcludedFood(chip, exclusions));
  if (usable.length === 0) throw new Problem('onlyExcludedChips');
  return usable;
}
