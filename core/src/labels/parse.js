import { findMentions } from './mentions.js';
import { nameAt } from './names.js';
import { placeMentions } from './places.js';
import { chooseReadings } from './repairs.js';
import { tokenise } from './tokens.js';
import { markZones } from './zones.js';

/** Nothing is likely to be missing from "sodium … nitrite". */
function isGapInAName(tokens, at) {
  if (tokens[at].mark !== 'gap') return false;
  const words = (from, to) =>
    tokens.slice(Math.max(0, from), to).filter(({ mark }) => mark !== 'gap');
  const before = words(at - 2, at).slice(-1);
  return before.length > 0 && nameAt([...before, ...words(at, at + 6)], 0)?.words.length > 1;
}

/**
 * A pack's print as its `tokens`, the list's `heading`, the `gaps` that a reader marked, and all
 * `mentions` of a sugar or an additive. Those that are surely on the list are also `placed` on it.
 */
export function parseLabel(text) {
  const read = chooseReadings(tokenise(text));
  const { heading, tokens } = markZones(read.filter((_, at) => !isGapInAName(read, at)));
  const mentions = findMentions(tokens);
  const certain = mentions.filter(({ from, isGuess }) => tokens[from].zone === 'list' && !isGuess);
  const gaps = read.filter(({ mark }) => mark === 'gap');
  return { text, heading, tokens, gaps, mentions, placed: placeMentions(tokens, certain) };
}
