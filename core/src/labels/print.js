// What a photo reader needs to know about raw print, from the same lexicon that judges it.
import { findingsFrom } from './findings.js';
import { findMentions } from './mentions.js';
import { jobAt } from './names.js';
import { isNumberPrefix } from './numbers.js';
import { placeMentions } from './places.js';
import { resemblesAFlaggedName } from './resemblance.js';
import { tokenise } from './tokens.js';
import { commasIn, readsLikeFood } from './wording.js';
import { listed, markZones } from './zones.js';

const MOST_STRANGE_SHARE = 0.07;
const LONGER_THAN_A_TITLE = 60;
const JOBS_WITH_FLAGS = ['colour', 'sweetener', 'preservative', 'antioxidant', 'flour treatment'];
const LETTERS_FOR_FIGURES = /^(?:e|ins)?(?=.*\d)(?!\d{3})[\dolisb]{3}/;
const HEADING_IN_LETTERS = 40;
const WEIGHT_WITH_NO_COMMA = 0.25;

const lettersOf = (tokens, ...kinds) =>
  tokens.reduce((sum, { kind, start, end }) => sum + (kinds.includes(kind) ? end - start : 0), 0);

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
  const repaired = tokens.filter(
    ({ spelling, start, end }) => spelling && spelling !== text.slice(start, end).toLowerCase(),
  );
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

/** "Colour (1?2)" or "INS 95" announces an additive and fails to name it. */
function hasAGarbledAdditive(tokens, mentions) {
  const isAnnounced = (at) =>
    isNumberPrefix(tokens, at - 1) ||
    /^(?:e|ins)\d/.test(tokens[at].stem) ||
    (['open', 'colon'].includes(tokens[at - 1]?.mark) &&
      JOBS_WITH_FLAGS.includes(jobAt(tokens, at - 2)));
  const isGuessed = ({ substance, to }) =>
    JOBS_WITH_FLAGS.includes(substance.job) && LETTERS_FOR_FIGURES.test(tokens[to].stem);
  return (
    mentions.some(isGuessed) ||
    tokens.some(
      ({ kind, zone }, at) =>
        zone === 'list' &&
        ['number', 'unknown'].includes(kind) &&
        isAnnounced(at) &&
        !mentions.some(({ from, to }) => from <= at && at <= to),
    )
  );
}

/** A few letters that spell nothing at the end of a line are what is left of a hidden word. */
const hasACutWord = (list) =>
  list.some(
    ({ kind, stem }, at) => kind === 'unknown' && stem.length < 5 && list[at + 1]?.startsLine,
  );

function mayMisplaceASugar(tokens, mentions) {
  const placed = placeMentions(tokens, mentions);
  const atEarliest = placed.map((mention) => ({ ...mention, place: mention.earliestPlace }));
  const flagsIn = (mentions) => findingsFrom(mentions).filter(({ risk }) => risk !== 'low').length;
  return flagsIn(atEarliest) > flagsIn(placed);
}

/**
 * Where the ingredient list lies in a pack's print, or null if there is none. `hasEnd` says that a
 * full stop or other print closes it, `breaksOff` that it stops where no list would,
 * `mayHideAName` that a misread word could be a finding, and
 * `mayMisplaceASugar` that a misread bracket could have lowered a sugar's risk.
 */
export function locateList(text) {
  const { heading, tokens } = markZones(tokenise(text));
  const list = listed(tokens);
  const isList = heading
    ? list.some(({ kind }) => kind === 'food') || commasIn(list) > 1
    : readsLikeFood(list) && (commasIn(list) > 2 || lettersOf(list, 'food') > LONGER_THAN_A_TITLE);
  if (!isList) return null;

  const [start, end] = [(heading ?? list[0]).start, list.at(-1).end];
  const mentions = findMentions(tokens);
  const { mark, kind } = list.at(-1);
  const strange = list.filter(
    ({ kind, stem }) => ['unknown', 'foreign'].includes(kind) && stem.length > 2,
  );
  return {
    start,
    end,
    hasHeading: Boolean(heading),
    breaksOff: !['stop', 'close', 'percent'].includes(mark) && !['food', 'number'].includes(kind),
    hasEnd: mark === 'stop' || list.at(-1) !== tokens.at(-1),
    mayMisplaceASugar: mayMisplaceASugar(tokens, mentions),
    mayHideAName:
      hasAGarbledAdditive(tokens, mentions) ||
      hasACutWord(list) ||
      strange.some(({ stem }) => resemblesAFlaggedName(stem)) ||
      lettersOf(strange, 'unknown', 'foreign') > MOST_STRANGE_SHARE * (end - start),
  };
}
