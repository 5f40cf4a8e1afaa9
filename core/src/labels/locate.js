import { sum } from 'd3-array';
import { depthChange, isJoiner, itemsOf, runsOn } from './items.js';
import { parseLabel } from './parse.js';
import { namesSetAside } from './setAside.js';
import { commasIn, readsLikeFood } from './wording.js';
import { listed } from './zones.js';

const LONGER_THAN_A_TITLE = 60;
const WORDS_TO_TELL_A_SECTION = 4;

const lettersOfFood = (tokens) =>
  sum(tokens, ({ kind, start, end }) => (kind === 'food' ? end - start : 0));

/** As in "*As flavouring agent". An ingredient that has a footnote opens with no such small word. */
const opensAFootnote = (text, { start, kind, stem }) =>
  /[*†‡]/.test(text[start - 1]) && (kind === 'plain' || stem === 'added');

/** The list cut at each stop, each new line and each stretch of other print. */
function piecesOf(tokens) {
  const pieces = [];
  let last;
  tokens.forEach((token, at) => {
    if (token.zone !== 'list') return;
    // A few words such as "non-GMO" or "may contain pits" do not interrupt it.
    const between = tokens.slice(last + 1, at);
    const isBrief =
      between.length <= WORDS_TO_TELL_A_SECTION && !between.some(({ mark }) => mark === 'stop');
    const before = isBrief && tokens[last];
    if (before && before.mark !== 'stop' && !token.startsLine) pieces.at(-1).tokens.push(token);
    else pieces.push({ before, tokens: [token] });
    last = at;
  });
  return pieces;
}

/**
 * The list less what only seems to belong to it, since a photo shows all manner of print around
 * it. Past other print, or two pieces that name no food, only a new finding carries it on.
 */
function withoutTail(text, tokens, placed) {
  const firsts = placed.filter(
    (one, at) => placed.findIndex(({ substance }) => substance === one.substance) === at,
  );
  const [list, held] = [[], []];
  let misses = 0;
  for (const { before, tokens: own } of piecesOf(tokens)) {
    if (own[0].heading) misses = 0;
    else if ((!before || opensAFootnote(text, own[0])) && readsLikeFood(list)) misses = Infinity;
    const hasAFinding = firsts.some(({ span }) => own.some(({ start }) => start === span[0]));
    const isAwaited =
      before &&
      before.mark !== 'stop' &&
      (runsOn(before) ||
        (own.at(-1).mark === 'stop' &&
          own.filter(({ kind }) => kind).length <= WORDS_TO_TELL_A_SECTION));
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

/** The first word of a list's opening item, less the lines above it that only name the product. */
function pastAnyTitle({ words }, placed) {
  const first = words.findLast(({ startsLine }) => startsLine) ?? words[0];
  return placed.some(({ span }) => span[0] < first.start) ? words[0] : first;
}

/** Whether these tokens open another part of the pack: advice, a footnote, a panel or an address. */
function opensASection(text, tokens) {
  const words = tokens.filter(({ kind }) => kind).slice(0, WORDS_TO_TELL_A_SECTION);
  const cue = words.findIndex(
    (word) => word.opensNote || word.heading || opensAFootnote(text, word),
  );
  return cue >= 0 && !words.slice(0, cue).some((word) => word.kind === 'food' || isJoiner(word));
}

/** Whether the tokens after a list close a bracket of its own, as the "102)" of "colours (171. 102)". */
const closesABracket = (tokens) =>
  tokens.slice(0, WORDS_TO_TELL_A_SECTION).find(depthChange)?.mark === 'close';

// "Contains 2% or less of", and "contains permitted colour" with no number or stop after it.
const ANNOUNCES_MORE =
  /^\W*contains?\s*(?:less\s*than|\S*\s?%\s*or\s*less|(?:permitted|added)[^\d.)\]:]*$)/i;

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
  const list = withoutTail(text, printed, placed);
  const isList = heading
    ? list.some(({ kind }) => kind === 'food') || commasIn(list) > 1
    : readsLikeFood(list) &&
      (commasIn(list) > 2 ||
        (mayBePart && commasIn(list) + placed.length > 0) ||
        lettersOfFood(list) > LONGER_THAN_A_TITLE);
  if (!isList) return null;

  const { end, mark, kind } = list.at(-1);
  // With no heading to go by, what comes before the first food is a name or an address.
  const items = itemsOf(list);
  const lead = items.find((item) => isALeadIn(item, list) && !opensAList(list.slice(0, item.from)));
  const opening = items.find(({ words }) => readsLikeFood(words)) ?? items[0];
  const after = tokens.filter(({ start }) => start >= end);
  return {
    start: (heading ?? pastAnyTitle(lead ?? opening, placed)).start,
    end,
    hasHeading: Boolean(heading ?? lead),
    hasStop: mark === 'stop',
    hasSection: opensASection(text, after),
    breaksOff: mark ? !['stop', 'close', 'percent'].includes(mark) : kind === 'plain',
    mayGoOn:
      closesABracket(after) ||
      ANNOUNCES_MORE.test(text.slice(end)) ||
      namesSetAside(tokens, mentions).some(({ from }) => tokens[from].start >= end),
  };
}
