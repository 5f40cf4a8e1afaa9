import { distance } from 'fastest-levenshtein';
import { ADDITIVES } from './lexicon/additives/index.js';
import { SUGARS } from './lexicon/sugars.js';
import { once } from './once.js';

const MOST_CHANGED_SHARE = 0.4;
// Longer than this, a strange word is several words run together.
const LONGEST_WORD = 12;

const flaggedWords = once(() => {
  const flagged = [...SUGARS, ...ADDITIVES.filter(({ risk }) => risk !== 'low')];
  const lastWords = flagged.flatMap(({ phrases }) => phrases.map(({ words }) => words.at(-1)));
  return [...new Set([...lastWords, 'colour', 'sweetener'])].filter(({ length }) => length > 4);
});

/** Whether a word too misread to repair could have been one that changes the verdict. */
export const resemblesAFlaggedName = (letters) =>
  letters.length > LONGEST_WORD ||
  flaggedWords().some(
    (word) =>
      word.startsWith(letters) ||
      word.endsWith(letters) ||
      distance(word, letters) <= MOST_CHANGED_SHARE * word.length,
  );
