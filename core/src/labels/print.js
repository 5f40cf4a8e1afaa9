// What a photo reader needs to know about raw print, from the same lexicon that judges it.
import { TEXT_LIMITS } from '../input/index.js';
import { depthChange, isJoiner, isStrange, itemsOf, runsOn } from './items.js';
import { parseLabel } from './parse.js';
import { namesSetAside } from './setAside.js';
import { GAP, tokenise, UNSURE } from './tokens.js';
import { commasIn, readsLikeFood } from './wording.js';
import { listed, markZones } from './zones.js';

const LONGER_THAN_A_TITLE = 60;
const WORDS_TO_TELL_A_SECTION = 4;
const HEADING_IN_LETTERS = 40;
const WEIGHT_WITH_NO_COMMA = 0.25;

const lettersOf = (tokens, ...kinds) =>
  tokens.reduce((sum, { kind, start, end }) => sum + (kinds.includes(kind) ? end - start : 0), 0);

/** A text cut to the length that can be judged, with a gap for what was lost. */
export const fitted = (text) =>
  text.length > TEXT_LIMITS.labelText ? text.slice(0, TEXT_LIMITS.labelText - 1) + GAP : text;

/** A text without a reader's marks, once she has checked it against the pack. */
export const withoutDoubts = (text) =>
  text
    .replaceAll(UNSURE, '')
    .replace(new RegExp(`\\s*(?:${GAP}\\s*)+`, 'g'), ' ')
    .trim();

/** Puts back the spaces that a reader dropped. No letter is changed, so she sees what was read. */
export function restoreSpaces(text) {
  const tokens = tokenise(text);
  const cuts = tokens
    .filter(({ start, kind, mark }, at) => {
      const before = tokens[at - 1];
      if (before?.end !== start || before.mark === 'open') return false;
      return mark === 'open'
        ? before.kind !== 'number'
        : Boolean(kind) && !(before.stem === 'e' && kind === 'number');
    })
    .map(({ start }) => start);
  return [0, ...cuts].map((start, at) => text.slice(start, cuts[at])).join(' ');
}

/** How well a piece of print was read: letters in known words count for it, strange ones against. */
export function legibilityOf(text) {
  const tokens = tokenise(text).filter(({ start, end }) => end - start > 2);
  const repaired = tokens.filter(({ misspelt }) => misspelt);
  const punctuation = text.match(/[,()[\]:.]/g)?.length ?? 0;
  return (
    lettersOf(tokens, 'food', 'description', 'plain', 'number') +
    punctuation / 2 -
    3 * repaired.length -
    lettersOf(tokens, 'unknown') / 4
  );
}

/** How strongly one line of print suggests an ingredient list: 0 for prose, panels and addresses. */
export function listLikenessOf(text) {
  const tokens = tokenise(text);
  const hasHeading = tokens[0]?.stem === 'ingredient';
  if (!hasHeading && !readsLikeFood(listed(markZones(tokens).tokens))) return 0;
  const weight = commasIn(tokens) > 0 ? 1 : WEIGHT_WITH_NO_COMMA;
  return weight * lettersOf(tokens, 'food') + (hasHeading ? HEADING_IN_LETTERS : 0);
}

/** The words of a piece of print, as `{ start, end, isNumber, isKnown, isExact, mayBeCut }`. */
export const wordsIn = (text) =>
  tokenise(text)
    .filter(({ kind }) => kind)
    .map((token) => ({
      start: token.start,
      end: token.end,
      isNumber: token.kind === 'number',
      isKnown: !isStrange(token),
      isExact: token.kind !== 'unknown' && !token.misspelt,
      mayBeCut: token.kind === 'unknown' || Boolean(token.spelling?.includes(token.misspelt)),
    }));

/** The list cut at each stop, each new line and each stretch of other print. */
function piecesOf(tokens) {
  const pieces = [];
  tokens.forEach((token, at) => {
    if (token.zone !== 'list') return;
    const before = tokens[at - 1];
    const followsOn = before?.zone === 'list';
    if (followsOn && before.mark !== 'stop' && !token.startsLine) pieces.at(-1).tokens.push(token);
    else pieces.push({ before: followsOn && before, tokens: [token] });
  });
  return pieces;
}

/**
 * The list less what only seems to belong to it, since a photo shows all manner of print around
 * it. Past other print, or two pieces that name no food, only a new finding carries it on.
 */
function withoutTail(tokens, placed) {
  const firsts = placed.filter(
    (one, at) => placed.findIndex(({ substance }) => substance === one.substance) === at,
  );
  const [list, held] = [[], []];
  let misses = 0;
  for (const { before, tokens: own } of piecesOf(tokens)) {
    if (!before && readsLikeFood(list)) misses = Infinity;
    const hasAFinding = firsts.some(({ span }) => own.some(({ start }) => start === span[0]));
    const isAwaited =
      before &&
      before.mark !== 'stop' &&
      (runsOn(before) || (own.at(-1).mark === 'stop' && own.length <= 4));
    held.push(...own);
    if (
      list.length === 0 ||
      hasAFinding ||
      (misses < 2 && readsLikeFood(own)) ||
      (misses === 0 && isAwaited)
    ) {
      list.push(...held.splice(0));
      misses = 0;
    } else misses++;
  }
  return list;
}

/** "Cola drink contains:" and "Made from:" serve as headings too. */
const isALeadIn = ({ from, words }, list) =>
  ['contain', 'from'].includes(words.at(-1).stem) && list[from + words.length]?.mark === 'colon';

const opensAList = (tokens) => commasIn(tokens) > 0 && readsLikeFood(tokens);

/** Whether these tokens open another part of the pack: advice, a claim, a panel or an address. */
function opensASection(tokens) {
  const words = tokens.filter(({ kind }) => kind).slice(0, WORDS_TO_TELL_A_SECTION);
  const cue = words.findIndex(({ opensNote, heading }) => opensNote || heading);
  return cue >= 0 && !words.slice(0, cue).some((word) => word.kind === 'food' || isJoiner(word));
}

/** Whether the tokens after a list close a bracket of its own, as the "102)" of "colours (171. 102)". */
const closesABracket = (tokens) =>
  tokens.slice(0, WORDS_TO_TELL_A_SECTION).find(depthChange)?.mark === 'close';

/**
 * Where the ingredient list lies in a pack's print, as `{ start, end }`, or null if there is none.
 * It may also have `hasHeading`, `hasStop` at its end and `hasSection` straight after it. It
 * `breaksOff` if it stops where no list would, and `mayGoOn` if later print names a finding.
 * A few foods with no heading are a list only if the print `mayBePart` of one.
 */
export function locateList(text, { mayBePart = false } = {}) {
  const { tokens, mentions, placed } = parseLabel(text);
  const heading = listed(tokens).find((token) => token.heading)?.heading;
  const printed = tokens.filter(({ start, isLineEnd }) => !isLineEnd && !(start < heading?.start));
  const list = withoutTail(printed, placed);
  const isList = heading
    ? list.some(({ kind }) => kind === 'food') || commasIn(list) > 1
    : readsLikeFood(list) &&
      (commasIn(list) > 2 ||
        (mayBePart && commasIn(list) + placed.length > 0) ||
        lettersOf(list, 'food') > LONGER_THAN_A_TITLE);
  if (!isList) return null;

  const { end, mark, kind } = list.at(-1);
  // With no heading to go by, what comes before the first food is a name or an address.
  const items = itemsOf(list);
  const lead = items.find((item) => isALeadIn(item, list) && !opensAList(list.slice(0, item.from)));
  const opening = lead ?? items.find(({ words }) => readsLikeFood(words)) ?? items[0];
  const after = tokens.filter(({ start }) => start >= end);
  return {
    start: (heading ?? opening.words[0]).start,
    end,
    hasHeading: Boolean(heading ?? lead),
    hasStop: mark === 'stop',
    hasSection: opensASection(after),
    breaksOff: mark ? !['stop', 'close', 'percent'].includes(mark) : kind === 'plain',
    mayGoOn:
      closesABracket(after) ||
      namesSetAside(tokens, mentions).some(({ from }) => tokens[from].start >= end),
  };
}
