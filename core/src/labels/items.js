// An item is a run of words between two marks: one ingredient, or one part of an ingredient.
import { pairs } from 'd3-array';
import { ALLERGENS } from './lexicon/cues.js';
import { STAPLES } from './lexicon/foodWords.js';
import { stemOf, stemsOf } from './vocabulary.js';

const ALLERGEN_STEMS = stemsOf(ALLERGENS);
const STAPLE_STEMS = new Set(STAPLES.map(stemOf));
const JOINERS = new Set(['and', 'or', 'of', 'with', 'in', 'from']);
const SEPARATORS = new Set(['comma', 'semicolon']);
const WEIGHT = /^\d*(?:g|mg|mcg|kj|kcal)$/;
const ADDITIVE_NUMBER = /^(?:e|ins|sin)(?:\d|$)/;

export const isStaple = (stem) => STAPLE_STEMS.has(stem);
export const isJoiner = ({ stem }) => JOINERS.has(stem);
export const isSeparator = ({ mark }) => SEPARATORS.has(mark);
export const isWeight = (token) => WEIGHT.test(token?.stem);
export const depthChange = ({ mark }) => Number(mark === 'open') - Number(mark === 'close');

/** A word that we do not know. One or two letters are no word, unless they are of another script. */
export const isUnknownWord = ({ kind, stem }) =>
  kind === 'foreign' || (kind === 'unknown' && !/^(?:[a-z0-9]{1,2}|iii)$/.test(stem));

/** The items among `tokens`, as `{ from, words }`, where `from` is the index of the first word. */
export function itemsOf(tokens) {
  const items = [];
  let item = null;
  tokens.forEach((token, at) => {
    if (token.mark && token.mark !== 'percent') item = null;
    else if (item && item.words[0].zone === token.zone) item.words.push(token);
    else items.push((item = { from: at, words: [token] }));
  });
  return items;
}

const namesAFood = ({ kind, stem }) => kind === 'food' || ADDITIVE_NUMBER.test(stem);

/** Whether an item is the name of something to eat and nothing else. */
export const isPlainIngredient = ({ words }) =>
  words.some(namesAFood) &&
  !words.some(isWeight) &&
  words.every(
    (word) => namesAFood(word) || isJoiner(word) || (word.kind !== 'plain' && !isUnknownWord(word)),
  );

export const isAllergen = ({ stem }) => ALLERGEN_STEMS.has(stem);

/** Whether a line that ends in this token must go on in the next. */
export const runsOn = (token) =>
  isJoiner(token) || isSeparator(token) || ['open', 'colon'].includes(token.mark);

/** Whether token `at` starts a line that is no mere wrap of the one above. */
export const opensALine = (tokens, at) =>
  at > 0 && tokens[at].startsLine && (tokens[at - 1].isLineEnd || !runsOn(tokens[at - 1]));

/** The tokens of each line that are outside brackets. A bracket can span lines. */
function linesOf(tokens) {
  const lines = [];
  let depth = 0;
  for (const token of tokens) {
    if (lines.length === 0 || (token.startsLine && depth <= 0)) lines.push([]);
    if (depth <= 0 || (depth === 1 && token.mark === 'close')) lines.at(-1).push(token);
    depth += depthChange(token);
  }
  return lines;
}

// "Onions, diced" is still one ingredient.
function holdsSeveral(line) {
  const comma = line.findIndex(isSeparator);
  return comma > 0 && (isSeparator(line.at(-1)) || line.slice(comma).some(namesAFood));
}

/** Puts commas between the lines of a list that has one ingredient a line. Other lines only wrap. */
export function partLines(tokens) {
  const lines = linesOf(tokens);
  if (2 * lines.filter(holdsSeveral).length >= lines.length) return tokens;
  // A line that names several things may be the product's description, so it ends like a sentence.
  const marks = new Map(
    pairs(lines)
      .filter(([above, [first]]) => !runsOn(above.at(-1)) && !first.mark)
      .map(([above, [first]]) => [first, holdsSeveral(above) ? 'stop' : 'comma']),
  );
  return tokens.flatMap((token) => {
    const lineEnd = {
      start: token.start,
      end: token.start,
      stem: ',',
      mark: marks.get(token),
      isLineEnd: true,
    };
    return marks.has(token) ? [lineEnd, token] : token;
  });
}
