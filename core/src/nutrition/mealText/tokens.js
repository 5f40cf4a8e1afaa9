// Stage 1: cuts the text into words and quantities, and says what kind of word each is.
import { CHATTER } from '../lexicon/chatter.js';
import { MILKS, MILKY_DRINKS } from '../lexicon/dishes.js';
import { DESCRIPTORS, VARIANTS } from '../lexicon/foodWords.js';
import { SELLERS } from '../lexicon/sellers.js';
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { isFoodTerm, knownTokens } from '../vocabulary.js';
import { isWord } from '../words.js';
import { readQuantity } from './amounts.js';

// Of two links side by side, as in ", with" and ":\n", the later in this list holds.
const LINKS = Object.entries({
  and: 'and or',
  comma: ', ; /',
  line: '\n + • | plus',
  with: 'with on in madewith',
  colon: ': ( [ - =',
  stop: '. ! ? ) ] so but then',
}).map(([link, terms]) => ({ link, terms: terms.split(' ') }));
const JOINS = new Set(['a', 'of', 'the', ...LINKS.flatMap(({ terms }) => terms)]);
const FOOD_EMOJI = /^[\u{1f32d}-\u{1f37f}\u{1f950}-\u{1f96f}\u{1f9c0}-\u{1f9cb}]/u;

export const isAQuantity = ({ kind }) => /amount|energy|measure/.test(kind);

export const couldBeFood = ({ kind }) => kind === 'food' || kind === 'unknown';

/** Words of a name are no amount: "half and half", "big mac". But "2 cups noodles" are not Cup Noodles. */
function isInAName({ phrase, term }, before, after) {
  const isAMeasure = (number, unit) => /\d/.test(number) && (unit in ML || unit === 'g');
  const isInAMeasure = isAMeasure(before?.term, term) || isAMeasure(term, after?.term);
  return phrase?.words.length > 1 && (!isInAMeasure || phrase.food().own);
}

/** The first words of "oat milk iced latte" say how it was made, which orders.js sees to. */
function isMilkOfADrink(words, at) {
  const [milk, ...later] = words.slice(words[at].term === 'milk' ? at - 1 : at, at + 4);
  const drink = later.find(({ term }) => term !== 'milk' && !DESCRIPTORS.has(term));
  return MILKS.has(milk?.term) && !milk.isPlural && MILKY_DRINKS.has(drink?.term);
}

function kindOf(words, at, catalogues) {
  const { term, phrase, isInAName, isPlural } = words[at];
  if (isMilkOfADrink(words, at)) return 'milk';
  if (isInAName && words[at + 1]?.phrase !== phrase) return 'food';
  if (SELLERS.has(term)) return 'seller';
  if (UNITS.has(term) || SIZES.has(term)) return 'measure';
  const describes = DESCRIPTORS.has(term) || VARIANTS.has(term) || term.endsWith('%');
  // "Green" describes a food, and "greens" are one.
  if (describes) return phrase && isPlural && !isInAName ? 'food' : 'detail';
  if (CHATTER.has(term)) return 'chatter';
  return isFoodTerm(catalogues, term) ? 'food' : 'unknown';
}

/**
 * The tokens of a normalised text. An `amount` or an `energy` is one token, of that `kind`. Marks and
 * joining words are none: they are the `joiners` of the next token, and give it its `link`.
 */
export function mealTokens(text, catalogues) {
  const words = knownTokens(text, catalogues);
  words.forEach((word, at) => {
    word.isInAName = isInAName(word, words[at - 1], words[at + 1]);
    word.isPlural = /[^su']s$/i.test(text.slice(word.start, word.end));
  });
  // A word of a name stands here as a plain word, which no amount takes.
  const terms = words.map((word) => (word.isInAName ? 'name' : word.term));

  const tokens = [];
  for (let [at, joiners] = [0, []]; at < words.length;) {
    const word = words[at];
    const { next = at + 1, ...quantity } = readQuantity(terms, at) ?? {};
    const isSaid = (isWord(word.term) && !JOINS.has(word.term)) || FOOD_EMOJI.test(word.term);
    if (isSaid || quantity.kind) {
      tokens.push({
        ...word,
        kind: kindOf(words, at, catalogues),
        ...quantity,
        end: words[next - 1].end,
        nextTerm: terms[next],
        joiners,
        link: LINKS.findLast((each) => joiners.some((term) => each.terms.includes(term)))?.link,
      });
      joiners = [];
    } else joiners.push(word.term);
    at = next;
  }
  return tokens;
}
