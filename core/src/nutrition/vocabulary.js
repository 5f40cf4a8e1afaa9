// Brings her words to those of the catalogues: splits Chinese, settles spacing and mends spelling.
import { memoize } from '../memoize/index.js';
import { SELLERS } from './lexicon/sellers.js';
import { CHATTER, NEGATIONS } from './lexicon/chatter.js';
import { DESCRIPTORS, JOINERS, PARTICLES, VARIANTS } from './lexicon/foodWords.js';
import { AMOUNT_TERMS } from './lexicon/units.js';
import { placeOf, startingWith } from './sorted.js';
import { isCommonWord, likeliestWord } from './spelling.js';
import { folded, inPlaceOf, isCjk, piecesOf, TERMS_BY_SYNONYM, withoutSynonyms } from './words.js';

const MIN_RESPACED_LENGTH = 6;
// Mending is the slowest step, and a text with more strange words than this is no meal.
const MAX_CORRECTIONS = 16;
const GRAMMAR = [CHATTER, JOINERS, PARTICLES, NEGATIONS];
const LEXICON = [DESCRIPTORS, VARIANTS, AMOUNT_TERMS, SELLERS];

/** The sorted words that mean something though no name need have them. */
export const lexiconWords = memoize(() =>
  [...TERMS_BY_SYNONYM.keys(), ...LEXICON.flatMap((words) => [...words])].sort(),
);

export const isFoodTerm = (catalogues, term) => catalogues.some(({ knows }) => knows(term));

const isKnown = (catalogues, term) =>
  GRAMMAR.some((words) => words.has(term)) ||
  LEXICON.some((words) => words.has(term)) ||
  isFoodTerm(catalogues, term);

/** A run of characters as the fewest known words. What is left between them stays in one piece. */
function splitRun({ term: run, start }, catalogues) {
  const lists = [lexiconWords(), ...catalogues.map(({ terms }) => terms())];
  const best = [{ cost: 0 }];
  const offer = (to, step) => best[to]?.cost <= step.cost || (best[to] = step);
  for (let from = 0; from < run.length; from += 1) {
    const { cost, isStrange } = best[from];
    offer(from + 1, { cost: cost + 2, from: isStrange ? best[from].from : from, isStrange: true });
    for (let to = from + 1; to <= run.length; to += 1) {
      const word = run.slice(from, to);
      const nearest = lists.map((list) => list[placeOf(list, word)]);
      if (nearest.includes(word)) offer(to, { cost: cost + 1, from });
      if (!nearest.some((known) => known?.startsWith(word))) break;
    }
  }
  const words = [];
  for (let to = run.length; to > 0; to = best[to].from) {
    const { from } = best[to];
    words.unshift({ term: run.slice(from, to), start: start + from, end: start + to });
  }
  return words;
}

/** The longest whole name that starts at a token, however it is spaced: `{ words, length, food }`. */
function phraseAt(tokens, at, catalogues) {
  let [key, found] = ['', undefined];
  for (let to = at; to < tokens.length; to += 1) {
    key += tokens[to].term;
    const results = catalogues.map(({ phrase }) => phrase(key));
    if (!results.some(({ goesOn }) => goesOn)) break;
    const { words, name } = results.find(({ whole }) => whole)?.whole ?? {};
    const typed = tokens.slice(at, to + 1).map(({ term }) => term);
    // "A corn" is no acorn, and "man go" no mango.
    const mayRespace = key.length >= MIN_RESPACED_LENGTH && !typed.some(PARTICLES.has, PARTICLES);
    if (words && (mayRespace || String(words) === String(typed)))
      found = { words, length: typed.length, food: () => name().food() };
  }
  return found;
}

/** Gives the tokens of each whole name the table's spacing, and their `phrase`. */
function withPhrases(tokens, catalogues) {
  const result = [];
  for (let at = 0; at < tokens.length;) {
    const phrase = phraseAt(tokens, at, catalogues);
    const typed = tokens.slice(at, (at += phrase?.length ?? 1));
    const isRespaced = phrase && typed.some(({ term }, n) => term !== phrase.words[n]);
    for (const token of isRespaced ? inPlaceOf(typed, phrase.words) : typed)
      result.push(Object.assign(token, { phrase }));
  }
  return result;
}

function corrected(tokens, at, text, catalogues) {
  const { term, start, end } = tokens[at];
  const isName = (key) => catalogues.some(({ phrase }) => phrase(key).whole);
  const words = [...catalogues.map(({ terms }) => terms()), lexiconWords()].flatMap((list) =>
    startingWith(list, term[0]),
  );
  return likeliestWord([...new Set([term, folded(text.slice(start, end))])], words, {
    isExpected: (word) =>
      isName(tokens[at - 1]?.term + word) || isName(word + tokens[at + 1]?.term),
    rarity: (word) =>
      (isName(word) || AMOUNT_TERMS.has(word) ? 0 : 0.2) +
      0.3 / (1 + Math.max(...catalogues.map(({ namesWith }) => namesWith(word).size))),
  });
}

/**
 * The tokens of a normalised text in the catalogues' terms. One in a whole name has its `phrase`,
 * and one whose spelling was changed `isCorrected`. `isLeftAlone(token)` spares a half-typed word.
 */
export function knownTokens(text, catalogues, isLeftAlone = () => false) {
  const pieces = piecesOf(text).flatMap((piece) =>
    isCjk(piece.term) ? splitRun(piece, catalogues) : piece,
  );
  const tokens = withPhrases(withoutSynonyms(pieces), catalogues);
  const isStrange = (token) =>
    !token.phrase &&
    /^[a-z]{3,20}$/.test(token.term) &&
    !isKnown(catalogues, token.term) &&
    !isCommonWord(token.term) &&
    !isLeftAlone(token);

  const strange = tokens.filter(isStrange).slice(0, MAX_CORRECTIONS);
  for (const token of strange) {
    const term = corrected(tokens, tokens.indexOf(token), text, catalogues);
    if (term) Object.assign(token, { term, isCorrected: true });
  }
  return strange.some(({ isCorrected }) => isCorrected)
    ? withPhrases(withoutSynonyms(tokens), catalogues)
    : tokens;
}
