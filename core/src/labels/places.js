import { STAPLES } from './lexicon/foodWords.js';
import { stemOf } from './vocabulary.js';

// Real labels stop at four or five. Deeper brackets are read as plain text.
const DEEPEST_NESTING = 12;
const SEPARATORS = new Set(['comma', 'semicolon', 'stop']);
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
const STAPLE_STEMS = new Set(STAPLES.map(stemOf));

/** The brackets that have a partner. One left open must not swallow the rest of the list. */
function pairedBrackets(tokens) {
  const paired = new Set();
  const open = [];
  tokens.forEach(({ mark }, at) => {
    if (mark === 'open') open.push(at);
    if (mark !== 'close' || open.length === 0) return;
    const partner = open.pop();
    if (open.length < DEEPEST_NESTING) paired.add(partner).add(at);
  });
  return paired;
}

/** Tokens that start an ingredient with no comma before them: "oats and honey", "water sugar". */
function unmarkedStarts(tokens, mentions) {
  const starts = new Set();
  mentions.forEach(({ substance, from }, index) => {
    let start = from;
    while (tokens[start - 1]?.kind === 'description' && from - start < 3) start--;
    const before = tokens[start - 1];
    const followsAName =
      STAPLE_STEMS.has(before?.stem) ||
      before?.mark === 'close' ||
      mentions[index - 1]?.to === start - 1;
    const followsAnd = before?.stem === 'and' && tokens[start - 2]?.stem !== 'mono';
    if (followsAnd || (followsAName && substance.category === 'hidden_sugar')) starts.add(start);
  });
  return starts;
}

/**
 * Gives each mention its `place` on the list. One that is part of another ingredient `isNested`
 * in its parent's place: "jam (sugar)", "cranberries with sugar", "honey roasted nuts". Its
 * `earliestPlace` is where it could stand if the brackets that have no partner were misread.
 */
export function placeMentions(tokens, mentions) {
  const paired = pairedBrackets(tokens);
  const starts = unmarkedStarts(tokens, mentions);
  let [place, depth, isBetweenItems, isPart] = [0, 0, true, false];

  const positions = tokens.map(({ mark, kind, zone, stem }, at) => {
    if (paired.has(at)) depth += mark === 'open' ? 1 : -1;
    if (depth === 0) {
      if (SEPARATORS.has(mark) || (starts.has(at) && !isPart))
        [isBetweenItems, isPart] = [true, false];
      isPart ||= !isBetweenItems && BEFORE_A_PART.has(stem);
    }
    const isName = kind && zone !== 'denied' && (kind !== 'number' || /^\D*\d{3}/.test(stem));
    if (isBetweenItems && isName) [place, isBetweenItems] = [place + 1, false];
    return { place: Math.max(1, place), isNested: depth > 0 || isPart };
  });

  // A lost bracket may have made one ingredient of many, and what follows them an earlier one.
  const strays = (side) =>
    tokens.flatMap(({ mark, zone }, at) =>
      mark === side && zone === 'list' && !paired.has(at) ? [at] : [],
    );
  const [firstUnclosed, lastUnopened] = [strays('open')[0], strays('close').at(-1)];
  const earliestPlaceAt = (at) =>
    Math.max(
      1,
      positions[Math.min(at, firstUnclosed ?? at)].place -
        (positions[lastUnopened]?.place ?? 1) +
        1,
    );

  return mentions.map(({ substance, from, to }) => ({
    substance,
    span: [tokens[from].start, tokens[to].end],
    place: positions[from].place,
    earliestPlace: earliestPlaceAt(from),
    isNested: positions[from].isNested || AFTER_A_PART.has(tokens[to + 1]?.stem),
  }));
}
