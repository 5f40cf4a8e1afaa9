import { isSugar } from './findings.js';
import { findMentions } from './mentions.js';
import { jobAt, nameAt } from './names.js';
import { isNumberPrefix } from './numbers.js';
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

/** In "colour - 171" and "raising agent - INS 500" the dash is a colon, and parts no ingredients. */
function withDashAsColon(token, at, tokens) {
  if (!/^[-–—]$/.test(token.stem)) return token;
  const followsAJob = jobAt(tokens, at - (tokens[at - 1]?.stem === 'agent' ? 2 : 1));
  const leadsToANumber = tokens[at + 1]?.kind === 'number' || isNumberPrefix(tokens, at + 1);
  return followsAJob && leadsToANumber ? { ...token, mark: 'colon' } : token;
}

/** In a misread address, a harmless name can turn up inside a longer word: the mica of "MICanaan". */
function isAccidental({ substance, from, to }, tokens) {
  const isGlued = (left, right) => left?.kind && right?.kind && left.end === right.start;
  const [before, word, after] = [tokens[from - 1], tokens[from], tokens[from + 1]];
  const isInAWord = from === to && (isGlued(before, word) || isGlued(word, after));
  return isInAWord && substance.risk === 'low' && word.zone !== 'list';
}

/** Other print may speak of sugar, but one that spells out an additive after the list means it. */
function isInTheFood({ substance, from, to, isGuess }, tokens, listStart) {
  if (isGuess || listStart < 0 || from < listStart) return false;
  const isSpeltOut = !tokens.slice(from, to + 1).some(({ misspelt }) => misspelt);
  const { zone } = tokens[from];
  return zone === 'list' || (zone === 'aside' && isSpeltOut && !isSugar(substance));
}

/**
 * A pack's print as its `tokens`, the list's `heading`, the `gaps` that a reader marked, and all
 * `mentions` of a sugar or an additive. Those that are surely in the food are also `placed`.
 */
export function parseLabel(text) {
  const read = chooseReadings(tokenise(text)).map(withDashAsColon);
  const { heading, tokens } = markZones(read.filter((_, at) => !isGapInAName(read, at)));
  const mentions = findMentions(tokens).filter((mention) => !isAccidental(mention, tokens));
  const listStart = tokens.findIndex(({ zone }) => zone === 'list');
  const certain = mentions.filter((mention) => isInTheFood(mention, tokens, listStart));
  const gaps = read.filter(({ mark }) => mark === 'gap');
  return { text, heading, tokens, gaps, mentions, placed: placeMentions(tokens, certain) };
}
