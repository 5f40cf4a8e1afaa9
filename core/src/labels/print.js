// What a photo reader needs to know about raw print, from the same lexicon that judges it.
import { resemblesAFlaggedName } from './resemblance.js';
import { tokenise } from './tokens.js';
import { commasIn, readsLikeFood } from './wording.js';
import { listed, markZones } from './zones.js';

const MOST_STRANGE_SHARE = 0.07;
const LONGER_THAN_A_TITLE = 60;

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

/**
 * Where the ingredient list lies in a pack's print, or null if there is none. `hasEnd` says that a
 * full stop or other print closes it, and `mayHideAName` that a misread word could be a finding.
 */
export function locateList(text) {
  const { heading, tokens } = markZones(tokenise(text));
  const list = listed(tokens);
  const isList = heading
    ? list.some(({ kind }) => kind === 'food') || commasIn(list) > 1
    : readsLikeFood(list) && (commasIn(list) > 2 || lettersOf(list, 'food') > LONGER_THAN_A_TITLE);
  if (!isList) return null;

  const [start, end] = [(heading ?? list[0]).start, list.at(-1).end];
  const strange = list.filter(
    ({ kind, stem }) => ['unknown', 'foreign'].includes(kind) && stem.length > 2,
  );
  return {
    start,
    end,
    hasHeading: Boolean(heading),
    hasEnd: list.at(-1).mark === 'stop' || list.at(-1) !== tokens.at(-1),
    mayHideAName:
      strange.some(({ stem }) => resemblesAFlaggedName(stem)) ||
      lettersOf(strange, 'unknown', 'foreign') > MOST_STRANGE_SHARE * (end - start),
  };
}
