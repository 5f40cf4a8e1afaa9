// Stage 1: gives each word, number and mark its role.
import { SELLERS } from '../lexicon/sellers.js';
import {
  ALSO_TALK,
  BEFORE_A_FOOD,
  BEFORE_A_PERSON,
  CHATTER,
  FIRST_NAMES,
  NEGATIONS,
  NOT_FOOD,
} from '../lexicon/chatter.js';
import { MILKS, MILKY_DRINKS } from '../lexicon/dishes.js';
import { DESCRIPTORS, PARTICLES, STANDS_ALONE, VARIANTS } from '../lexicon/foodWords.js';
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { isCommonWord, isEnglishWord } from '../spelling.js';
import { isFoodTerm, knownTokens } from '../vocabulary.js';
import { isWord, termSet } from '../words.js';
import { readQuantity } from './amounts.js';

const LINKS = new Map(
  Object.entries({
    and: 'and or',
    with: 'with on in madewith',
    comma: ', ; / ]',
    line: '\n + • | plus',
    colon: ': ( [ - =',
    stop: '. ! ? ) so but then',
  }).flatMap(([link, terms]) => terms.split(' ').map((term) => [term, link])),
);
// "No added sugar" lacks sugar, where "no time for lunch, just crisps" does not lack crisps.
const WITHIN_A_NEGATION = termSet('a an of or the any added have eat drink touch want my finish');
const BEER = { term: 'beer', role: 'food', amount: undefined };
const NO_NOUN = /(?:ly|ed|ing|ful|ous|ive|est|able|less|ness|tion)$/;
const FOOD_EMOJI = /^[\u{1f32d}-\u{1f37f}\u{1f950}-\u{1f96f}\u{1f9c0}-\u{1f9cb}]/u;
// A text with this many words of talk is a sentence, and one with fewer is a list of foods.
const MIN_CHATTER_IN_A_SENTENCE = 2;

/** Words of a name are no amount: "half and half", "big mac". But "2 cups noodles" are not Cup Noodles. */
function isInAName({ phrase, term }, before, after) {
  if (term === 'bowl' && after?.term === 'with' && before?.term === 'a') return true;
  const isAMeasure =
    ((term in ML || term === 'g') && /\d/.test(before?.term)) ||
    (UNITS.has(term) && after?.term === 'of' && after.phrase !== phrase);
  return phrase?.words.length > 1 && !isAMeasure;
}

/** The first words of "oat milk iced latte" say how it was made, which orders.js sees to. */
function isMilkOfADrink(tokens, at) {
  const from = tokens[at].term === 'milk' ? at - 1 : at;
  if (!MILKS.has(tokens[from]?.term) || tokens[from].isPlural) return false;
  const isDrink = ({ term }) => term !== 'milk' && !DESCRIPTORS.has(term);
  return MILKY_DRINKS.has(tokens.slice(from + 1, from + 4).find(isDrink)?.term);
}

/** "Greens" and "a decaf" are foods, though "green" and "decaf" describe one. So is "a tofu bowl". */
function standsForAFood({ term, phrase, isPlural }, before, next) {
  if (!phrase || next?.term === 'of') return false;
  if (UNITS.has(term)) return /food|seller/.test(before?.role) || isPlural;
  const isAlone =
    before?.role !== 'food' &&
    before?.link !== 'comma' &&
    (!next || next.link || /\d/.test(next.term));
  return isPlural || (STANDS_ALONE.has(term) && isAlone);
}

/** "With Ginger" and "from auntie Sherry" are people, though only the capital says so. */
const isSomebody = ({ term, isCapitalised, isInAName }, before, next) =>
  isCapitalised &&
  !isInAName &&
  !next?.phrase &&
  (BEFORE_A_PERSON.has(before?.term) || (before?.term === 'with' && FIRST_NAMES.has(term)));

function roleOf(token, before, next, catalogues) {
  const { term, phrase, link } = token;
  if (link) return 'link';
  if (FOOD_EMOJI.test(term)) return 'unknown';
  if (PARTICLES.has(term) || !isWord(term)) return 'particle';
  if (token.isInAName && next?.phrase !== phrase) return 'food';
  if (SELLERS.has(term)) return 'seller';
  if (standsForAFood(token, before, next)) return 'food';
  if (UNITS.has(term) || SIZES.has(term)) return 'measure';
  if (DESCRIPTORS.has(term) || VARIANTS.has(term) || term.endsWith('%') || token.isPrefix)
    return 'detail';
  if (CHATTER.has(term)) return 'chatter';
  return isFoodTerm(catalogues, term) && !isSomebody(token, before, next) ? 'food' : 'unknown';
}

/** A word that is no food's name is talk, unless it stands where the name of a food would. */
function isTalk({ term, role, phrase, isInAName }, earlier, next, isAList) {
  const goesOn = next && !next.link;
  if (phrase)
    return goesOn && !isAList && !isInAName && ALSO_TALK.has(term) && !CHATTER.has(next.term);
  const before = earlier.findLast((each) => !PARTICLES.has(each.term) && each.role !== 'detail');
  const isEnglish = isEnglishWord(term) || (!isAList && isEnglishWord(term.replace(/[kl]?y$/, '')));
  if (!isEnglish)
    return role === 'unknown' && earlier.slice(-2).some((each) => /^(?:at|from)$/.test(each.term));
  if (NO_NOUN.test(term) || (goesOn && !isAList)) return true;
  if (isAList && (next?.phrase || before?.role === 'food' || before?.isTalk)) return false;
  const followsTalk = before?.role === 'chatter' && !BEFORE_A_FOOD.has(before.term);
  return followsTalk || (isCommonWord(term) && (goesOn || role === 'food'));
}

/** "Two pints", of nothing that she names. */
const isBareBeer = (tokens, next) =>
  /^(?:pint|schooner|middy|stubby)$/.test(tokens.at(-1).amount?.unit) &&
  (!tokens.at(-2) || /and|with|line|chatter/.test(tokens.at(-2).link ?? tokens.at(-2).role)) &&
  (!next || next.link || CHATTER.has(next.term));

/** Turns what she did not eat, after the "no" at `from`, into details such as "-cheese". */
function negate(tokens, from) {
  tokens[from].role = 'particle';
  for (let at = from + 1; at < tokens.length && !tokens[at].amount?.unit; at += 1) {
    const [{ term, role, phrase }, next] = [tokens[at], tokens[at + 1]];
    const isWithin = WITHIN_A_NEGATION.has(term);
    if (isWithin) Object.assign(tokens[at], { role: 'particle', link: undefined });
    else if (/food|unknown|detail|measure/.test(role))
      Object.assign(tokens[at], { role: 'detail', term: `-${term}` });
    if (
      !isWithin &&
      role !== 'detail' &&
      !(phrase && phrase === next?.phrase) &&
      next?.term !== 'or'
    )
      return;
  }
}

/**
 * The tokens of a normalised text. A role is `amount`, `energy`, `link`, `chain`, `food`, `unknown`,
 * or one that may be passed over: `detail`, `measure`, `chatter` and `particle`.
 */
export function mealTokens(text, catalogues) {
  // The pattern is slow to compile, and the one word of a first keystroke can hold no phrase.
  const blanked = (phrase) => ' '.repeat(phrase.length);
  const spoken = /[ \d]/.test(text) ? text.replace(NOT_FOOD, blanked) : text;
  const words = knownTokens(spoken, catalogues);
  words.forEach((word, at) => {
    word.link = LINKS.get(word.term);
    word.isInAName = isInAName(word, words[at - 1], words[at + 1]);
    // "Syrup-drenched".
    word.isPrefix = /^-[a-z]+(?:ed|ing|en)\b/i.test(text.slice(word.end, word.end + 16));
    word.isCapitalised = /^[a-z] [A-Z][a-z]/.test(text.slice(word.start - 2, word.start + 2));
    word.isPlural = /[^su']s$/i.test(text.slice(word.start, word.end));
  });
  // A word of a name stands here as a plain word, which no amount takes.
  const terms = words.map((word) => (word.isInAName ? 'name' : word.term));
  const isAList = terms.filter(CHATTER.has, CHATTER).length < MIN_CHATTER_IN_A_SENTENCE;

  const tokens = [];
  for (let at = 0; at < words.length;) {
    const [token, after] = [words[at], words[at + 1]];
    const { next = at + 1, ...quantity } = readQuantity(terms, at) ?? {};
    Object.assign(token, quantity, { end: words[next - 1].end, nextTerm: terms[next] });
    if (isMilkOfADrink(words, at) && !VARIANTS.has(token.term)) token.role ??= 'particle';
    token.role ??= roleOf(token, tokens.at(-1), after, catalogues);
    token.isTalk = /food|unknown/.test(token.role) && isTalk(token, tokens, after, isAList);
    if (token.isTalk && (token.role === 'unknown' || token.phrase)) token.role = 'chatter';
    tokens.push(token);
    if (isBareBeer(tokens, words[next])) tokens.push({ ...token, ...BEER });
    at = next;
  }
  tokens.forEach(({ term }, at) => NEGATIONS.has(term) && negate(tokens, at));
  return tokens;
}
