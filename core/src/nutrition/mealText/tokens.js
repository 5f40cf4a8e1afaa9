// Stage 1: gives each word, number and mark its role.
import { CHAINS } from '../lexicon/chains.js';
import { BEFORE_A_FOOD, CHATTER, NEGATIONS, NOT_FOOD, NOT_EATEN } from '../lexicon/chatter.js';
import { FLAVOURS, MILKS, MILKY_DRINKS } from '../lexicon/dishes.js';
import { DESCRIPTORS, JOINERS, PARTICLES, VARIANTS } from '../lexicon/foodWords.js';
import { ML, SIZES, UNITS } from '../lexicon/units.js';
import { isCommonWord, isEnglishWord } from '../spelling.js';
import { isFoodTerm, knownTokens } from '../vocabulary.js';
import { isWord, termSet } from '../words.js';
import { readAmount, readEnergy, readMacro } from './amounts.js';

const LINKS = new Map(
  Object.entries({
    and: 'and or',
    with: 'with on in madewith',
    comma: ', ; / ) ]',
    line: '\n + • | plus',
    colon: ': ( [ - =',
    stop: '. ! ? so but then',
  }).flatMap(([link, terms]) => terms.split(' ').map((term) => [term, link])),
);
// "No added sugar" lacks sugar, where "no time for lunch, just crisps" does not lack crisps.
const WITHIN_A_NEGATION = termSet('a an of the any added have eat drink touch get want my finish');
const NO_FOOD = /(?:ly|ed|ful|ous|able|less|ness|tion)$/;
const MAYBE_AN_ADJECTIVE = /(?:ing|ive|est|[ae]nt|ic|al|ish|some|y)$/;
const COUNTED_KINDS = /^(?:[3-9]|three|four|five) (?:cheese|bean|grain|seed|meat|berry|treasure)$/;
const STANDS_ALONE = termSet('decaf crunchie wholemeal multigrain');
const FOOD_EMOJI = /^[\u{1f32d}-\u{1f37f}\u{1f950}-\u{1f96f}\u{1f9c0}-\u{1f9cb}]/u;

// A text with this many words of talk is a sentence, and one with fewer is a list of foods.
const MIN_CHATTER_IN_A_SENTENCE = 2;

const blanked = (match) => ' '.repeat(match.length);

/** Words of a name are no amount: "half and half", "big mac". But "2 cups noodles" are not Cup Noodles. */
function isInAName(tokens, at) {
  const { phrase, term } = tokens[at];
  if (term === 'bowl' && /^(?:with|:)$/.test(tokens[at + 1]?.term))
    return (
      tokens[at - 2]?.term !== 'in' &&
      !/^(?:[\d/]+|one|half|small|big|large)$/.test(tokens[at - 1]?.term)
    );
  if (!(phrase?.words.length > 1)) return false;
  const [before, after] = [tokens[at - 1], tokens[at + 1]];
  if ((term in ML || term === 'g') && before?.phrase !== phrase && /\d/.test(before?.term))
    return false;
  return !(UNITS.has(term) && after?.term === 'of' && after.phrase !== phrase);
}

/** The number of "a 4 cheese pizza" counts nothing, where that of "4 cheese sticks" does. */
const countsKinds = ([number, kind, dish]) =>
  COUNTED_KINDS.test(`${number.term} ${kind?.term}`) &&
  dish?.phrase &&
  !(number.isInAName || kind.isPlural || dish.isPlural || UNITS.has(dish.term));

function isMilkOfADrink(tokens, at) {
  const { term, isPlural } = tokens[at];
  if (term === 'milk') return tokens[at - 1]?.isMilkOfADrink;
  if (!MILKS.has(term) || isPlural) return false;
  const [next, afterNext] = tokens.slice(tokens[at + 1]?.term === 'milk' ? at + 2 : at + 1, at + 4);
  const isDescribed = DESCRIPTORS.has(next?.term) || FLAVOURS.has(next?.term);
  return MILKY_DRINKS.has(next?.term) || (isDescribed && MILKY_DRINKS.has(afterNext?.term));
}

/** Whether an ordinary word is part of the talk, and so cannot be the name of something she ate. */
function isTalk({ term, role, phrase }, earlier, next, isAList) {
  if (!isEnglishWord(term)) return false;
  if (NO_FOOD.test(term) && !phrase) return true;
  // Of the words in the table's names, only the commonest have other uses.
  if (role === 'food' && (!isCommonWord(term) || !phrase)) return isCommonWord(term);
  const before = earlier.findLast(
    (each) => !/detail|particle/.test(each.role) && !each.amount?.isArticle,
  );
  const isAfterTalk = before?.role === 'chatter' && !(isAList && before.isTalk);
  if (isAfterTalk && !BEFORE_A_FOOD.has(before.term)) return true;
  const goesOn =
    isWord(next?.term ?? '') ||
    term.endsWith('ing') ||
    (next?.term === ',' && earlier.at(-1)?.amount);
  return goesOn && ((!isAList && !phrase) || isCommonWord(term) || MAYBE_AN_ADJECTIVE.test(term));
}

/** "Greens" and "a decaf" are foods, though "green" and "decaf" describe one. So is "a tofu bowl". */
function standsForAFood({ term, phrase, isPlural }, before, next) {
  if (!phrase || next?.term === 'of') return false;
  if (UNITS.has(term)) return /food|chain/.test(before?.role) || isPlural;
  const isAlone = !/food|link/.test(before?.role) || /and|with/.test(before.link);
  return isPlural || (STANDS_ALONE.has(term) && isAlone && (!next || LINKS.has(next.term)));
}

/** The comma of "two cups of sweet, juicy melon" divides nothing. */
function isBetweenAdjectives({ term }, earlier, next) {
  const from = earlier.findLastIndex(({ role }) => !/detail|chatter|particle/.test(role));
  const followsAnAmount =
    /amount|measure/.test(earlier[from]?.role) && earlier[from - 1]?.role !== 'food';
  const isAfterAnAdjective = followsAnAmount && /detail|chatter/.test(earlier.at(-1).role);
  return (
    /^(?:,|and)$/.test(term) &&
    isAfterAnAdjective &&
    isWord(next?.term ?? '') &&
    next.phrase?.words.length !== 1 &&
    !readAmount([next.term], 0)
  );
}

function roleOf(token, earlier, next, catalogues) {
  const { term, phrase } = token;
  if (LINKS.has(term)) return isBetweenAdjectives(token, earlier, next) ? 'particle' : 'link';
  if (FOOD_EMOJI.test(term)) return 'unknown';
  if (PARTICLES.has(term) || !isWord(term)) return 'particle';
  if (token.isMilkOfADrink && !VARIANTS.has(term)) return 'particle';
  if (token.isInAName && next?.phrase !== phrase) return 'food';
  if (CHAINS.has(term)) return 'chain';
  if (standsForAFood(token, earlier.at(-1), next)) return 'food';
  if (UNITS.has(term) || SIZES.has(term)) return 'measure';
  if (DESCRIPTORS.has(term) || VARIANTS.has(term) || term.endsWith('%')) return 'detail';
  if (CHATTER.has(term) || JOINERS.has(term)) return 'chatter';
  if (isFoodTerm(catalogues, term)) return 'food';
  const isAPlace = /^(?:at|from)$/.test(earlier.at(earlier.at(-1)?.term === 'the' ? -2 : -1)?.term);
  return isAPlace ? 'chatter' : 'unknown';
}

function quantityAt(terms, at) {
  const energy = readEnergy(terms, at);
  if (energy) return { role: 'energy', energy, next: energy.next };
  const macro = readMacro(terms, at);
  if (macro && !isWord(terms[macro.next] ?? '')) return { role: 'particle', next: macro.next };
  const amount = !(/^an?$/.test(terms[at]) && readEnergy(terms, at + 1)) && readAmount(terms, at);
  return amount && { role: 'amount', amount, next: amount.next };
}

/**
 * The tokens of a normalised text. A role is `amount`, `energy`, `link`, `chain`, `food`, `unknown`,
 * or one that may be passed over: `detail`, `measure`, `chatter` and `particle`. What she did not
 * eat is a detail such as "-cheese".
 */
export function mealTokens(text, catalogues) {
  const spoken = text.replace(NOT_FOOD, blanked).replace(NOT_EATEN, blanked);
  const tokens = knownTokens(spoken, catalogues);
  tokens.forEach((token, at) => {
    token.isInAName = isInAName(tokens, at);
    token.isPlural = /[^su']s$/i.test(text.slice(token.start, token.end));
    token.isMilkOfADrink = isMilkOfADrink(tokens, at);
  });
  // A word of a name stands here as a plain word, which no amount takes.
  const terms = tokens.map(({ term, isInAName: isNamed }) => (isNamed ? 'name' : term));

  const isAList = terms.filter(CHATTER.has, CHATTER).length < MIN_CHATTER_IN_A_SENTENCE;
  const result = [];
  let isLacking = false;
  for (let at = 0; at < tokens.length; at += 1) {
    const [token, next] = [tokens[at], tokens[at + 1]];
    if (NEGATIONS.has(token.term)) {
      isLacking = true;
      continue;
    }
    if (countsKinds(tokens.slice(at, at + 3))) continue;
    const staysLacking = isLacking && WITHIN_A_NEGATION.has(token.term);
    const quantity = !staysLacking && quantityAt(terms, at);
    if (quantity) {
      const { end, isPlural } = tokens[quantity.next - 1];
      // "2 oz. cheddar".
      const isAbbreviated =
        terms[quantity.next] === '.' && /oz|sp|lbs?$/i.test(text.slice(end - 3, end));
      at = isAbbreviated ? quantity.next : quantity.next - 1;
      Object.assign(token, quantity, { end, isPlural });
    } else token.role = roleOf(token, result, next, catalogues);

    if (token.role === 'link') token.link = LINKS.get(token.term);
    if (/food|unknown/.test(token.role) && !token.isInAName) {
      token.isTalk = isTalk(token, result, next, isAList);
      // In a list, a noun before a food is likelier a name that the table lacks: "Neck Oil".
      const isANoun = !NO_FOOD.test(token.term) && !MAYBE_AN_ADJECTIVE.test(token.term);
      token.mayBeAName = isAList && !isLacking && next?.phrase && isANoun;
      if (token.isTalk && token.role === 'unknown') token.role = 'chatter';
    }
    if (isLacking) {
      const isThing = /food|unknown|detail|measure/.test(token.role);
      const goesOn = token.role === 'detail' || (token.phrase && token.phrase === next?.phrase);
      isLacking = staysLacking || goesOn || token.term === 'or' || next?.term === 'or';
      if (isThing || (staysLacking && token.role === 'chatter'))
        Object.assign(token, { role: 'detail', term: `-${token.term}` });
    }
    token.isBeforeOf = terms[at + 1] === 'of';
    token.isBeforeEach = terms[at + 1] === 'each';
    result.push(token);
  }
  return result;
}
