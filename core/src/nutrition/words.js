// Reduces text to terms, so that the table's names and her typing can be compared.
import { SIMPLIFIED, TRADITIONAL } from './data/characters.generated.js';
import { RESTAURANT_NAMES, SHOP_AND_MAKER_NAMES } from './lexicon/sellerNames.js';
import { SYNONYMS } from './lexicon/synonyms.js';
import { TRANSLATIONS } from './lexicon/translations.js';

// Chinese, Japanese and Korean, whose words have no spaces between them or need none.
const CJK = '\\u3005\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3';
const STARTS_CJK = new RegExp(`^[${CJK}]`);
const LETTER = 'a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff';
const PIECE = new RegExp(
  [
    '\\b(?:7 ?up|v8|100 ?plus)\\b',
    'w/(?:o\\b)?',
    `[${LETTER}]+(?:'[${LETTER}]+)*`,
    '\\d+(?:[.,]\\d+)?e[+-]?\\d+',
    '\\d+(?:\\.\\d+)? ?%',
    '\\d+/\\d+',
    "\\d+(?:[.,']\\d+)*",
    '(?<=^|[ \\n(])[.,]\\d+',
    `[${CJK}]+`,
    '[\\ud800-\\udbff][\\udc00-\\udfff]',
    '[^ ]',
  ].join('|'),
  'gi',
);
const PLURALS = [
  [/(ss|us|^chilis)$/, '$1'],
  [/(..)ies?$/, '$1y'],
  [/(o|ch|sh|x|ss)es$/, '$1'],
  [/che$/, 'ch'],
  [/s$/, ''],
];
const MAX_SYNONYM_LENGTH = 4;

/** The text with one width, one kind of space, dash and apostrophe, and "½" as "1/2". */
export const normalised = (text) =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/[\u200b-\u200d\u2060\ufeff]|\ufe0f/g, '')
    .replace(/⁄/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’`]/g, "'")
    .replace(/[、・]/g, ',')
    .replace(/。/g, '. ')
    .replace(/×/g, 'x')
    .replace(/(?<=\d)(?:["”]|′′)/g, ' inch')
    .replace(/(?<=\dO?)O(?=O?(?:[\d ]|g\b|ml\b))/g, '0')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?<=\b[1-3]) \/ (?=[2-48] )/g, '/');

export const isCjk = (word) => STARTS_CJK.test(word);

const simplified = (word) =>
  word.replace(/./g, (character) => SIMPLIFIED[TRADITIONAL.indexOf(character)] ?? character);

/** A word without its case or accents, and Chinese in simplified characters. */
export function folded(word) {
  if (/^[a-z]+$/.test(word)) return word;
  if (isCjk(word)) return simplified(word);
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f' ]/g, '');
}

/** One form for singular and plural. It need not be a word: "cookie" and "cookies" are "cooky". */
function singular(word) {
  const couldBePlural = word.length > 3 && (word.endsWith('s') || word.endsWith('e'));
  const rule = couldBePlural && PLURALS.find(([ending]) => ending.test(word));
  return rule ? word.replace(...rule) : word;
}

export const stemOf = (word) => singular(folded(word));

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const stemsOf = (phrase) => phrase.trim().split(' ').map(singular);

const entriesOf = (list) =>
  list
    .trim()
    .split(/\s*[|\n]\s*/)
    .map((entry) => entry.split(/[:,]/));

const asOneTerm = (name) => singular(name.replaceAll(' ', ''));

/** The terms of a list in sellerNames.js. */
export const sellerTerms = (list) => entriesOf(list).map(([name]) => asOneTerm(name));

/** Other ways to say some terms: "courgette", "whole wheat" and "鸡蛋" among them. */
export const TERMS_BY_SYNONYM = new Map();
const SYNONYM_OPENERS = new Set();
for (const [meant, ...others] of [
  ...entriesOf(SYNONYMS + TRANSLATIONS),
  ...entriesOf(RESTAURANT_NAMES + SHOP_AND_MAKER_NAMES).map((names) => [
    asOneTerm(names[0]),
    ...names,
  ]),
]) {
  const terms = stemsOf(meant);
  for (const stems of others.map(stemsOf)) {
    TERMS_BY_SYNONYM.set(stems.join(' '), terms);
    SYNONYM_OPENERS.add(stems[0]);
  }
}

/** The words, numbers and marks of a normalised text, each as `{ term, start, end }`. */
export function piecesOf(text) {
  const pieces = [];
  for (const { 0: piece, index: start } of text.matchAll(PIECE)) {
    const end = start + piece.length;
    const isHyphen = piece === '-' && /^\w-[a-z]/i.test(text.slice(start - 1, end + 1));
    if (!isHyphen) pieces.push({ term: stemOf(piece) || piece, start, end });
  }
  return pieces;
}

/** Tokens for `terms`, in the place of the tokens that they replace. */
export const inPlaceOf = (tokens, terms) =>
  terms.map((term) => ({ ...tokens[0], term, end: tokens.at(-1).end }));

/** The tokens with each synonym, the longest first, replaced by its terms. */
export function withoutSynonyms(tokens) {
  const result = [];
  for (let at = 0; at < tokens.length;) {
    const phrase = SYNONYM_OPENERS.has(tokens[at].term)
      ? tokens.slice(at, at + MAX_SYNONYM_LENGTH).map(({ term }) => term)
      : [];
    // "Light ice cream" is light, and not made with light ice.
    const endsInAnother = () =>
      phrase.length > 1 &&
      TERMS_BY_SYNONYM.has(`${phrase.at(-1)} ${tokens[at + phrase.length]?.term}`);
    while (phrase.length > 0 && (!TERMS_BY_SYNONYM.has(phrase.join(' ')) || endsInAnother()))
      phrase.pop();
    const terms = TERMS_BY_SYNONYM.get(phrase.join(' '));
    if (terms) result.push(...inPlaceOf(tokens.slice(at, at + phrase.length), terms));
    else result.push(tokens[at]);
    at += phrase.length || 1;
  }
  return result;
}

export const tokensOf = (text) => withoutSynonyms(piecesOf(normalised(text)));

const STARTS_A_WORD = new RegExp(`^(?:[${LETTER}${CJK}]|[.,]?\\d)`);

export const isWord = (term) => STARTS_A_WORD.test(term);

export const termsOf = (text) =>
  tokensOf(text)
    .map(({ term }) => term)
    .filter(isWord);

export const hasAny = (set, terms) => terms.some((term) => set.has(term));

/** The terms of a list of single words. */
export const termSet = (list) =>
  new Set(
    list
      .trim()
      .split(/\s+/)
      .map(singular)
      .map((word) => TERMS_BY_SYNONYM.get(word)?.join(' ') ?? word),
  );
