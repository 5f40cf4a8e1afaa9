import { STAPLES } from './lexicon/foodWords.js';
import { stemOf } from './vocabulary.js';

// Real labels stop at four or five. Deeper brackets are read as plain text.
const DEEPEST_NESTING = 12;
const SEPARATORS = new Set(['comma', 'semicolon', 'stop']);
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
    const before = tokens[start - 1]?.stem;
    const followsAName = STAPLE_STEMS.has(before) || mentions[index - 1]?.to === start - 1;
    if (
      before === 'and' ||
      before === 'with' ||
      (followsAName && substance.category === 'hidden_sugar')
    )
      starts.add(start);
  });
  return starts;
}

/** Gives each mention its `place` on the list. One in brackets `isNested` in its parent's place. */
export function placeMentions(tokens, mentions) {
  const paired = pairedBrackets(tokens);
  const starts = unmarkedStarts(tokens, mentions);
  let [place, depth, isBetweenItems] = [0, 0, true];

  const positions = tokens.map(({ mark, kind, zone }, at) => {
    if (paired.has(at)) depth += mark === 'open' ? 1 : -1;
    if (depth === 0 && (SEPARATORS.has(mark) || starts.has(at))) isBetweenItems = true;
    const isName = kind && zone !== 'denied' && (kind !== 'number' || tokens[at].stem.length > 2);
    if (isBetweenItems && isName) [place, isBetweenItems] = [place + 1, false];
    return { place: Math.max(1, place), isNested: depth > 0 };
  });
  return mentions.map(({ substance, from, to }) => ({
    substance,
    span: [tokens[from].start, tokens[to].end],
    ...positions[from],
  }));
}
