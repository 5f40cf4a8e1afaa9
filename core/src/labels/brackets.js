import { itemsOf } from './items.js';
import { COMPOUNDS, FIRST_PARTS } from './lexicon/cues.js';
import { stemsOf } from './vocabulary.js';

// Real labels stop at four or five. Deeper brackets are read as plain text.
const MAX_NESTING = 12;
const [COMPOUND_STEMS, FIRST_PART_STEMS] = [COMPOUNDS, FIRST_PARTS].map(stemsOf);

/** The brackets that have a partner. One left open must not swallow the rest of the list. */
export function pairedBrackets(tokens) {
  const paired = new Set();
  const open = [];
  tokens.forEach(({ mark }, at) => {
    if (mark === 'open') open.push(at);
    if (mark !== 'close' || open.length === 0) return;
    const partner = open.pop();
    if (open.length < MAX_NESTING) paired.add(partner).add(at);
  });
  return paired;
}

/** Where a name runs into that of its own first part, as in "seasoning salt, spices, sugar". */
const lostOpenings = (tokens) =>
  itemsOf(tokens).flatMap(({ from, words }) => {
    const head = words.findIndex(({ stem }) => COMPOUND_STEMS.has(stem));
    const part = words.slice(head + 1).filter(({ kind }) => kind && kind !== 'number');
    const runsOn = head >= 0 && FIRST_PART_STEMS.has(part.at(-1)?.stem) && part[0].stem !== 'flour';
    const isPlain = words[0].zone === 'list' && !part.some(({ kind }) => kind === 'plain');
    return runsOn && isPlain && tokens[from + words.length]?.mark !== 'open' ? from + head + 1 : [];
  });

/**
 * The signs that a list's brackets were misread, as indexes of `tokens`: those that are `unclosed`
 * or `unopened`, and the words before which a pair seems to be `lost`.
 */
export function loneBrackets(tokens) {
  const paired = pairedBrackets(tokens);
  const lone = (side) =>
    tokens.flatMap(({ mark, zone }, at) =>
      mark === side && zone === 'list' && !paired.has(at) ? [at] : [],
    );
  return { unclosed: lone('open'), unopened: lone('close'), lost: lostOpenings(tokens) };
}
