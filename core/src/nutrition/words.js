import { SYNONYMS } from './lexicon/synonyms.js';

const PIECE =
  /\b(?:7 ?up|v8)\b|\d+(?:[.,]\d+)?e[+-]?\d+|\d+(?:\.\d+)? ?%|\d+[/⁄]\d+|\d+(?:[.,]\d+)*|\B\.\d+|\bw\/(?:o\b)?|[\p{L}\p{M}]+(?:['’]\p{L}+)*|\n|\S/giu;
const PLURALS = [
  [/(ss|us)$/, '$1'],
  [/(..)ies?$/, '$1y'],
  [/(o|ch|sh|x|ss)es$/, '$1'],
  [/che$/, 'ch'],
  [/s$/, ''],
];

/** One form for singular and plural. It need not be a word: "cookie" and "cookies" are "cooky". */
function stem(word) {
  const rule = word.length > 3 && PLURALS.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

export const folded = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’ ]/g, '');

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const stemmed = (phrase) => phrase.trim().split(' ').map(stem).join(' ');

/** Other ways to say a term, as stems: "courgette" and "whole wheat" among them. */
export const TERM_BY_SYNONYM = new Map(
  SYNONYMS.trim()
    .split(/[|\n]/)
    .flatMap((group) => {
      const [term, others] = group.split(':');
      return others.split(',').map((other) => [stemmed(other), stemmed(term)]);
    }),
);

const PAIR_OPENERS = new Set([...TERM_BY_SYNONYM.keys()].map((phrase) => phrase.split(' ')[0]));

export const stemOf = (word) => stem(folded(word));

/**
 * Splits text into words, numbers and marks, each as `{ term, start, end }`.
 * `stemmer` is there for callers that remember stems or mend spelling, perhaps into two words.
 */
export function tokensOf(text, stemmer = stemOf) {
  const tokens = [];
  let opener;
  for (const { 0: piece, index: start } of text.matchAll(PIECE)) {
    const end = start + piece.length;
    const joinsWords = piece === '-' && /^\w-[a-z]/i.test(text.slice(start - 1, end + 1));
    if (joinsWords) continue;
    const word = stemmer(piece, start);
    const pair = opener && TERM_BY_SYNONYM.get(`${opener} ${word}`);
    if (pair) tokens.push({ term: pair, start: tokens.pop().start, end });
    else if (word.includes(' '))
      tokens.push(...word.split(' ').map((term) => ({ term, start, end })));
    else tokens.push({ term: TERM_BY_SYNONYM.get(word) ?? word, start, end });
    opener = !pair && PAIR_OPENERS.has(word) && word;
  }
  return tokens;
}

export const isWord = (term) => /^(?:\p{L}|\.?\d)/u.test(term);

export const termsOf = (text, stemmer) =>
  tokensOf(text, stemmer)
    .map(({ term }) => term)
    .filter(isWord);

/** The terms of a list of single words. */
export const termSet = (list) =>
  new Set(
    list
      .trim()
      .split(/\s+/)
      .map(stem)
      .map((word) => TERM_BY_SYNONYM.get(word) ?? word),
  );
