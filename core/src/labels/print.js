// What a photo reader needs to know about raw print, from the same lexicon that judges it.
import { TEXT_LIMITS } from '../input/index.js';
import { isUnknownWord } from './items.js';
import { GAP, tokenise, UNSURE } from './tokens.js';
import { commasIn, readsLikeFood } from './wording.js';
import { listed, markZones } from './zones.js';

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
      isKnown: !isUnknownWord(token),
      isExact: token.kind !== 'unknown' && !token.misspelt,
      mayBeCut:
        token.kind === 'unknown' ||
        /^[a-z]$/.test(text.slice(token.start, token.end)) ||
        Boolean(token.spelling?.includes(token.misspelt)),
    }));
