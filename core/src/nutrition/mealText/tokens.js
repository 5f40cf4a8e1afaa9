// Prepares a typed meal for reading: spelling mended, asides blanked, unsaid nouns put back.
import { CHATTER, NEGATIONS, PLACES, TURNS } from '../lexicon/chatter.js';
import { DESCRIPTORS, JOINERS, PARTICLES, VARIANTS } from '../lexicon/foodWords.js';
import { isFoodWord, menderFor } from '../vocabulary.js';
import { folded, stemOf, termSet, tokensOf } from '../words.js';
import { AMOUNT_WORDS } from './amounts.js';

// What only looks like an amount: list numbering, times of day, spans of time, a sub's length.
const NOT_AMOUNTS = [
  /\b(?:around|about|by|before|after) (?:\d{1,2}|one|two|three|four|five|six|seven|eight|nine|ten|eleven)(?=,? (?:I|we)\b)/gi,
  /\bon the side\b/gi,
  /^ *\d+[.)](?= )/gm,
  /\b\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\b\d{1,2}:\d\d\b|\b\w+ o['’]?clock\b/gi,
  /\bat (?:about |around )?(?:\d{1,2}|six|seven|eight|nine|ten|eleven)\b(?![.,]\d| ?(?:g|ml|oz)\b)/gi,
  /\b\w+ (?:hours?|minutes|mins|days|km|miles?|people|of us)\b/gi,
  /\b(?:\d+|six|ten|twelve)[ -]?(?:inch\b|["”])/gi,
];

const ABBREVIATION_DOT =
  /(?<=(?:\b|\d)(?:fl|oz|[Tt]bsp|tsp|lbs?|pcs|med|lg|sm|approx)|\d ?[cCtT])\.(?= ?[a-z\d])|(?<=\b[DdMmJj]r)\./g;

// Each phrase gives way to a word, or to nothing, padded so that places in the text stay true.
const REWORDINGS = [
  [/\bno[ -](?:added[ -]sugar|sugar[ -]added)(?= (?!and|with)[a-z]{3})/gi, 'sugarfree'],
  [
    /\b(?<!pizza,? )(?:no|without(?: the)?) crusts?\b|\b(?:with the )?crusts? (?:cut off|off|removed)\b/gi,
    'nocrust',
  ],
  ...[...NOT_AMOUNTS, ABBREVIATION_DOT, PLACES].map((pattern) => [pattern, '']),
];

const IMPLIED_NOUNS = [
  ['wine', 'glass bottle ml', 'red white'],
  ['icecream', 'scoop cone', 'vanilla chocolate strawberry pistachio'],
  ['milk', 'ml oz splash dash cup glass lactosefree', 'nonfat semi whole oat almond soy 1% 2%'],
  ['bread', 'slice on', 'white brown wheat'],
  ['syrup', 'pump', 'vanilla caramel hazelnut'],
  ['dressing', 'tablespoon packet nonfat light', 'italian french'],
  ['powder', 'scoop', 'protein'],
].map(([noun, units, kinds]) => ({ noun, units: termSet(units), kinds: termSet(kinds) }));

const LETTER_UNITS = new Map(
  Object.entries({ c: 'cup', C: 'cup', T: 'tablespoon', t: 'teaspoon' }),
);
const QUALIFIER = /^(?:wholemeal|multigrain|rye|greek|semiskimmed|vanilla|decaf)$|%$/;
const SQUEEZED = /juice (?:of|from) (?:\S+ ){0,3}(?:lemon|lime)/;

const GRAMMAR = [CHATTER, NEGATIONS, TURNS, JOINERS, PARTICLES, AMOUNT_WORDS];
const MODIFIERS = [DESCRIPTORS, VARIANTS];
const MENDABLE = [...AMOUNT_WORDS, ...DESCRIPTORS, ...VARIANTS];
// "Cok" is Coke rather than "cook", but "braekfast" can only be one thing.
const SHORT_CHATTER = new Set([...CHATTER].filter((term) => term.length <= 5));

export const isGrammar = (term) => !/^\p{L}/u.test(term) || GRAMMAR.some((set) => set.has(term));
export const isModifier = (term) => MODIFIERS.some((set) => set.has(term));

export const isQualifier = (term) => isModifier(term) || QUALIFIER.test(term);

/** "A glass of red" is wine, and "a scoop of vanilla" ice cream. */
function withImpliedNoun(token, at, tokens) {
  const unit = tokens[at - (tokens[at - 1]?.term === 'of' ? 2 : 1)]?.term;
  const standsAlone = isGrammar(tokens[at - 1]?.term ?? '');
  const endsTheFood = !token.isPlural && isGrammar(tokens[at + 1]?.term ?? '');
  const implied =
    endsTheFood &&
    IMPLIED_NOUNS.find(
      ({ units, kinds }) =>
        (units.has(unit) || (standsAlone && units.has(tokens[at + 2]?.term))) &&
        kinds.has(token.term),
    );
  return implied ? [token, { ...token, term: implied.noun }] : [token];
}

/** "Juice of half a lemon" becomes "half a lemon juice", whose portions count lemons. */
function withJuiceLast(token, at, tokens) {
  const phrase = (from, to) =>
    tokens
      .slice(Math.max(0, from), to)
      .map(({ term }) => term)
      .join(' ');
  const opensIt = (from) => phrase(from, from + 6).search(SQUEEZED) === 0;
  if (opensIt(at) || opensIt(at - 1)) return [];
  const isSqueezed = /^(?:lemon|lime)$/.test(token.term) && SQUEEZED.test(phrase(at - 5, at + 1));
  return isSqueezed
    ? [
        { ...token, isPlural: false },
        { ...token, term: 'juice' },
      ]
    : [token];
}

/** The comma of "bread, wholemeal" and the bracket of "pasta (dry)" do not end the food. */
function setsOffAQualifier(at, tokens) {
  if (!/^[,(]$/.test(tokens[at].term) || isGrammar(tokens[at - 1]?.term ?? '')) return false;
  const rest = tokens
    .slice(at + 1)
    .map(({ term }) => term)
    .concat('');
  const length = rest.findIndex((term) => !isQualifier(term));
  if (rest[0] === 'made') return true;
  return length > 0 && /^(?:\P{L}|(?:weight|in|x)?$)/u.test(rest[length]);
}

const neighboursOf = (text, start, end) => ({
  before: stemOf(
    text
      .slice(0, start)
      .trimEnd()
      .split(/[^a-z]/i)
      .at(-1),
  ),
  after: stemOf(
    text
      .slice(end)
      .trimStart()
      .split(/[^a-z]/i)[0],
  ),
});

export function mealTokens(text, catalogues) {
  const blanked = REWORDINGS.reduce(
    (rest, [pattern, word]) => rest.replace(pattern, (found) => word.padEnd(found.length)),
    text,
  );
  const mend = menderFor(catalogues, { also: MENDABLE, never: SHORT_CHATTER });
  const mendedWords = new Map();
  const mended = (word, start) => {
    const stem = stemOf(word);
    const isKnown = isGrammar(stem) || isModifier(stem) || isFoodWord(catalogues, stem);
    if (isKnown) return stem;
    const typed = folded(word);
    if (!mendedWords.has(typed))
      mendedWords.set(typed, mend(word, neighboursOf(blanked, start, start + word.length)));
    return mendedWords.get(typed) ?? stem;
  };
  return tokensOf(blanked, mended)
    .map((token, at, tokens) => {
      const written = text.slice(token.start, token.end);
      const typed = folded(written);
      const isAfterNumber = /\d$/.test(tokens[at - 1]?.term);
      return {
        ...token,
        term:
          (isAfterNumber && LETTER_UNITS.get(written)) || (typed === 'ones' ? 'kind' : token.term),
        typed,
        isPlural: /..[^su'’]s$/i.test(written),
        isMended: mendedWords.has(typed),
      };
    })
    .filter((_, at, tokens) => !setsOffAQualifier(at, tokens))
    .flatMap(withImpliedNoun)
    .flatMap(withJuiceLast);
}
