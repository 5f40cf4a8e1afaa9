// Every ingredient is either known or listed to her as not recognised.
import { LEADING_PLACES } from './findings.js';
import { isJoiner, isStaple, isUnknownWord, isWeight, itemsOf } from './items.js';
import { COMPOUNDS } from './lexicon/cues.js';
import {
  ADVICE_WORDS,
  FLAVOURS,
  FOODS,
  LEAD_INS,
  PROSE_WORDS,
  STAPLES,
} from './lexicon/foodWords.js';
import { SWEET_FRUITS } from './lexicon/sugars.js';
import { jobAt } from './names.js';
import { isNumberPrefix } from './numbers.js';
import { positionsOf } from './places.js';
import { stemOf, stemsOf } from './vocabulary.js';
import { readsLikeFood } from './wording.js';
import { listed } from './zones.js';

const MAX_UNKNOWN_SHARE = 0.2;
const MAX_UNKNOWN = 3;
// A strange word before a known food is mostly its variety or home: "Nicaraguan beans".
const WEIGHT_OF_A_VARIETY = 0.2;
const AN_ADJECTIVE = /..(?:ed|ian|ese|less)$/;
const JOBS_WITH_FLAGS = ['colour', 'sweetener', 'preservative', 'antioxidant', 'flour treatment'];
const MAX_TOKENS_UNDER_A_JOB = 8;
const FOOD_STEMS = new Set(
  [...STAPLES, ...FOODS, ...SWEET_FRUITS].map((food) => stemOf(food.toLowerCase())),
);
const FLAVOUR_STEMS = stemsOf([...FLAVOURS, ...SWEET_FRUITS].join('|'));
const COMPOUND_STEMS = stemsOf(COMPOUNDS);
const BEFORE_A_LIST = new Set(['contain', 'content', 'from', 'ingredient', ...LEAD_INS]);
const MAX_FOODS_IN_A_NAME = 4;
const MAX_PROSE_SHARE = 0.25;

/** Whether token `at` follows the name of a job that has flagged additives, as in "colours (102, …". */
function isUnderAFlaggedJob(tokens, at) {
  for (let back = at - 1; back >= Math.max(0, at - MAX_TOKENS_UNDER_A_JOB); back--) {
    if (['close', 'stop'].includes(tokens[back].mark)) return false;
    const opensIt =
      tokens[back].mark === 'open' || (tokens[back].mark === 'colon' && back === at - 1);
    if (opensIt) return JOBS_WITH_FLAGS.includes(jobAt(tokens, back - 1));
  }
  return false;
}

/** "Colour (10)" or "INS 95" announces an additive and fails to name it. */
function isBrokenNumber(tokens, at) {
  const [{ kind, stem }, next] = [tokens[at], tokens[at + 1]];
  if (kind !== 'number' || next?.mark === 'percent' || [tokens[at], next].some(isWeight))
    return false;
  const followsAJob = JOBS_WITH_FLAGS.includes(jobAt(tokens, at - 1)) && !stem.includes('.');
  return (
    /^(?:e|ins|sin)/.test(stem) ||
    isNumberPrefix(tokens, at - 1) ||
    followsAJob ||
    isUnderAFlaggedJob(tokens, at)
  );
}

/** A few letters between two commas are what is left of a name: the "AT" of "SALT". */
const isFragment = (tokens, at) =>
  ['plain', 'unknown'].includes(tokens[at].kind) &&
  tokens[at].stem.length > 1 &&
  !isJoiner(tokens[at]) &&
  [tokens[at - 1], tokens[at + 1]].every((token) => token?.mark === 'comma');

/**
 * The items of the list that hold a word which we do not know, as `{ from, to, weight }`. One that
 * stands where the label announces an additive `isAnAdditive`.
 */
export function unrecognisedIn(tokens, mentions) {
  const named = new Set(mentions.flatMap(({ from, to }) => tokens.slice(from, to + 1)));
  return itemsOf(tokens).flatMap(({ from, words }) => {
    if (words[0].zone !== 'list') return [];
    const hasFood = words.some((word) => word.kind === 'food' || named.has(word));
    const isAnAdditive =
      words.some((word, step) => !named.has(word) && isBrokenNumber(tokens, from + step)) ||
      (!hasFood && words.some(isUnknownWord) && isUnderAFlaggedJob(tokens, from));
    if (!isAnAdditive && !words.some(isUnknownWord) && !isFragment(tokens, from)) return [];
    const last = words.findLast((word) => word.kind === 'food' || isUnknownWord(word));
    const weight =
      last?.kind === 'food' || AN_ADJECTIVE.test(last?.stem)
        ? Math.min(1, WEIGHT_OF_A_VARIETY * words.filter(isUnknownWord).length)
        : 1;
    return { from, to: from + words.length - 1, weight, hasFood, isAnAdditive };
  });
}

/** Foods with nothing between them: "egg salt milk tomato", but not "durum wheat semolina flour". */
function isUnseparatedRun({ words }) {
  const names = [[]];
  for (const word of words) {
    if (isJoiner(word)) names.push([]);
    else if (FOOD_STEMS.has(word.stem)) names.at(-1).push(word.stem);
  }
  return names.some(
    (foods) => foods.length + foods.slice(0, -1).filter(isStaple).length > MAX_FOODS_IN_A_NAME,
  );
}

const isASentence = ({ words }) =>
  words.some(({ stem }, at) => PROSE_WORDS.includes(stem) && words[at + 1]?.stem !== 'following');

function opensAsAdvice(list) {
  if (list.some(({ mark }) => mark === 'percent')) return false;
  const [{ words }] = itemsOf(list);
  // "High" is a food word only for the sake of high fructose corn syrup.
  const opening = words.find(
    ({ kind, stem }) =>
      ADVICE_WORDS.includes(stem) ||
      LEAD_INS.includes(stem) ||
      (kind === 'food' && stem !== 'high'),
  );
  return ADVICE_WORDS.includes(opening?.stem);
}

/** As in "Gluten free, low fat, vegan". */
const namesNoIngredient = ({ words }) =>
  words.at(-1).stem === 'free' ||
  (words.length === 2 && ['low', 'high'].includes(words[0].stem)) ||
  !words.some((word) => word.kind === 'food' || isUnknownWord(word));

const isFlavour = ({ stem }) => /^flavor/.test(stem);

/** As in "Strawberry, vanilla and mango flavours". */
const namesOnlyFlavours = (list) =>
  list.some(isFlavour) &&
  list.every(
    (word) => word.mark || isJoiner(word) || isFlavour(word) || FLAVOUR_STEMS.has(word.stem),
  );

/** "Noodles:" and "Made from:" lead to ingredients, but "Flavours:" and "Varieties:" do not. */
function hasAnotherCaption(tokens) {
  const items = itemsOf(tokens);
  const first = items.findIndex(({ words }) => words[0].zone === 'list');
  const caption = items
    .slice(Math.max(0, first - 1), first + 1)
    .findLast(({ from, words }) => tokens[from + words.length]?.mark === 'colon');
  if (!caption) return false;
  const namesAPart = (word) =>
    (word.kind === 'food' && !isFlavour(word)) || COMPOUND_STEMS.has(word.spelling);
  return (
    /^flavou?rs$/.test(caption.words.at(-1).spelling) ||
    !caption.words.some((word) => namesAPart(word) || BEFORE_A_LIST.has(word.stem))
  );
}

/** Whether food words with no heading are no list after all. */
export function isProse(tokens) {
  const list = listed(tokens);
  const items = itemsOf(list);
  return (
    hasAnotherCaption(tokens) ||
    namesOnlyFlavours(list) ||
    items.every(isUnseparatedRun) ||
    items.every(namesNoIngredient) ||
    opensAsAdvice(list) ||
    items.filter(isASentence).length >= MAX_PROSE_SHARE * items.length
  );
}

/** A main ingredient that we cannot name could be a sugar. */
function hasAnUnknownLead(tokens, unrecognised) {
  const unnamed = unrecognised.filter(({ hasFood, weight }) => !hasFood && weight === 1);
  const positions = unnamed.length > 0 && positionsOf(tokens);
  return unnamed.some(
    ({ from }) => positions[from].place <= LEADING_PLACES && !positions[from].isNested,
  );
}

/** Whether we know enough of the list to say that nothing hides in the rest. */
export function isUnderstood({ heading, tokens }, unrecognised) {
  const list = listed(tokens);
  const unknown = unrecognised.reduce((sum, { weight }) => sum + weight, 0);
  return (
    readsLikeFood(list) &&
    (Boolean(heading) || !isProse(tokens)) &&
    !list.some(({ kind }) => kind === 'foreign') &&
    !unrecognised.some(({ isAnAdditive }) => isAnAdditive) &&
    !hasAnUnknownLead(tokens, unrecognised) &&
    unknown <= Math.min(MAX_UNKNOWN, MAX_UNKNOWN_SHARE * itemsOf(list).length)
  );
}
