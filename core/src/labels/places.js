import { loneBrackets, pairedBrackets } from './brackets.js';
import { isStaple, isUnknownWord, opensALine } from './items.js';

const SEPARATORS = new Set(['comma', 'semicolon', 'stop', 'gap']);
const BEFORE_A_PART = new Set(['with', 'in']);
const AFTER_A_PART = new Set([
  'roasted',
  'roast',
  'coated',
  'glazed',
  'cured',
  'toasted',
  'smoked',
]);

/** Tokens that start an ingredient with no comma before them: "oats and honey", "water sugar". */
function unmarkedStarts(tokens, mentions) {
  const starts = new Set();
  mentions.forEach(({ substance, from }, index) => {
    let start = from;
    while (tokens[start - 1]?.kind === 'description' && from - start < 3) start--;
    const before = tokens[start - 1];
    const followsAName =
      isStaple(before?.stem) ||
      (before?.kind === 'food' && before.spelling === `${before.stem}s` && !substance.mayBeAFood) ||
      before?.mark === 'close' ||
      mentions[index - 1]?.to === start - 1;
    const followsAnd = before?.stem === 'and' && tokens[start - 2]?.stem !== 'mono';
    if (followsAnd || (followsAName && substance.category === 'hidden_sugar')) starts.add(start);
  });
  return starts;
}

/** Each token's place, counted `since` the last one that the count `restartsAt`. */
function countPlaces(tokens, { paired, starts, restartsAt }) {
  let [place, depth, isBetweenItems, isPart, since] = [0, 0, true, false, 0];
  return tokens.map(({ mark, kind, zone, stem }, at) => {
    if (depth === 0 && restartsAt(at)) [place, isBetweenItems, since] = [0, true, at];
    if (paired.has(at)) depth += mark === 'open' ? 1 : -1;
    if (depth === 0) {
      if (SEPARATORS.has(mark) || (starts.has(at) && !isPart))
        [isBetweenItems, isPart] = [true, false];
      isPart ||= !isBetweenItems && BEFORE_A_PART.has(stem);
    }
    const isName =
      kind === 'number' ? /^\D*\d{3}/.test(stem) : kind === 'food' || isUnknownWord({ kind, stem });
    if (isBetweenItems && isName && zone === 'list') [place, isBetweenItems] = [place + 1, false];
    return {
      place: Math.max(1, place + Number(isBetweenItems)),
      isNested: depth > 0 || isPart,
      since,
    };
  });
}

/** Where each token stands on the list, as `{ place, isNested }`. */
export const positionsOf = (tokens) =>
  countPlaces(tokens, {
    paired: pairedBrackets(tokens),
    starts: new Set(),
    restartsAt: () => false,
  });

/**
 * Gives each mention its `place` on the list. One that is part of another ingredient `isNested`
 * in its parent's place: "jam (sugar)", "cranberries with sugar", "honey roasted nuts". It would
 * stand at `placeIfBracketed` if a bracket was lost, and at `placeInSentence` if the sentences
 * before its own are no part of the list.
 */
export function placeMentions(tokens, mentions) {
  const layout = { paired: pairedBrackets(tokens), starts: unmarkedStarts(tokens, mentions) };
  const positions = countPlaces(tokens, { ...layout, restartsAt: (at) => tokens[at].heading });
  const opensSentence = (at) =>
    tokens[at - 1]?.mark === 'stop' ||
    (opensALine(tokens, at) && tokens[at].isCapital && !tokens[at - 1].isLineEnd);
  const inSentence = countPlaces(tokens, { ...layout, restartsAt: opensSentence });

  // A lost bracket may have made one ingredient of many, and what follows them an earlier one.
  const { unclosed, unopened, lost } = loneBrackets(tokens);
  function placeIfBracketed(at) {
    const { place } = positions[Math.min(at, unclosed[0] ?? at, lost[0] ?? at)];
    return Math.max(1, place - (positions[unopened.at(-1)]?.place ?? 1) + 1);
  }

  const first = tokens.findIndex(({ zone }) => zone === 'list');
  return mentions.map(({ substance, from, to }) => ({
    substance,
    span: [tokens[from].start, tokens[to].end],
    place: positions[from].place,
    placeIfBracketed: placeIfBracketed(from),
    placeInSentence: inSentence[from].place,
    sentenceStart: tokens[inSentence[from].since].start,
    isNested:
      positions[from].isNested ||
      unclosed[0] < from ||
      (from > first && from < unopened.at(-1) && !tokens[from - 1].mark) ||
      substance.isSweetened ||
      AFTER_A_PART.has(tokens[to + 1]?.stem),
  }));
}
