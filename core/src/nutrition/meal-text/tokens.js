// Prepares a typed meal for reading: spelling mended, asides blanked, unsaid nouns put back.
import { CHATTER, NEGATIONS, TURNS } from '../lexicon/chatter.js';
import { DESCRIPTORS, JOINERS, PARTICLES, VARIANTS } from '../lexicon/food-words.js';
import { isFoodWord, mendedStem } from '../vocabulary.js';
import { folded, stemOf, termSet, tokensOf } from '../words.js';
import { AMOUNT_WORDS } from './amounts.js';

// Numbers that are not amounts: list numbering, times of day, spans of time, a sub's length.
const NOT_AMOUNTS = [
  /^ *\d+[.)](?= )/gm,
  /\b\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\b\d{1,2}:\d\d\b|\b\w+ o['’]?clock\b/gi,
  /\bat (?:about |around )?(?:\d{1,2}|six|seven|eight|nine|ten|eleven)\b(?![.,]\d| ?(?:g|ml|oz)\b)/gi,
  /\b\w+ (?:hours?|minutes|mins|days|km|miles?|people|of us)\b/gi,
  /\b(?:6|six)[ -]?(?:inch\b|["”])/gi,
];

const IMPLIED_NOUNS = [
  ['wine', 'glass bottle ml', 'red white'],
  ['icecream', 'scoop', 'vanilla chocolate strawberry pistachio'],
  ['milk', 'ml splash dash cup glass', 'nonfat whole oat almond soy 1% 2%'],
  ['bread', 'slice', 'white brown wheat'],
  ['powder', 'scoop', 'protein'],
].map(([noun, units, kinds]) => ({ noun, units: termSet(units), kinds: termSet(kinds) }));

const GRAMMAR = [CHATTER, NEGATIONS, TURNS, JOINERS, PARTICLES, AMOUNT_WORDS];
const MODIFIERS = [DESCRIPTORS, VARIANTS];
const MENDABLE = [...AMOUNT_WORDS, ...DESCRIPTORS, ...VARIANTS];

export const isGrammar = (term) => !/^\p{L}/u.test(term) || GRAMMAR.some((set) => set.has(term));
export const isModifier = (term) => MODIFIERS.some((set) => set.has(term));

/** "A glass of red" is wine, and "a scoop of vanilla" ice cream. */
function withImpliedNoun(token, at, tokens) {
  const unit = tokens[at - (tokens[at - 1]?.term === 'of' ? 2 : 1)]?.term;
  const endsTheFood = !token.isPlural && isGrammar(tokens[at + 1]?.term ?? '');
  const implied =
    endsTheFood &&
    IMPLIED_NOUNS.find(({ units, kinds }) => units.has(unit) && kinds.has(token.term));
  return implied ? [token, { ...token, term: implied.noun }] : [token];
}

export function mealTokens(text, catalogues) {
  const blanked = NOT_AMOUNTS.reduce(
    (rest, pattern) => rest.replace(pattern, (found) => ' '.repeat(found.length)),
    text,
  );
  const mended = (word) => {
    const stem = stemOf(word);
    const isKnown = isGrammar(stem) || isModifier(stem) || isFoodWord(catalogues, stem);
    return isKnown ? stem : (mendedStem(catalogues, word, MENDABLE) ?? stem);
  };
  return tokensOf(blanked, mended)
    .map((token) => {
      const typed = folded(text.slice(token.start, token.end));
      return { ...token, typed, isPlural: /[^su]s$/.test(typed) };
    })
    .flatMap(withImpliedNoun);
}
