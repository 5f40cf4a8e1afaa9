import { sum } from 'd3-array';
import { eachWordAt } from './vocabulary.js';

// The cheapest reading of a run of letters wins.
const COST = {
  word: 1,
  shortWord: 1.6,
  slip: 0.4,
  edit: 1.7,
  strangeStart: 1.6,
  strangeLetter: 0.55,
};
const SHORT_WORDS = new Set(['of', 'or', 'in', 'to', 'as', 'no', 'by', 'e']);
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 10;
const MAX_WORD_LENGTH = 24;

function costOf({ spelling, stem, kind }, { slips, edits }) {
  const { length } = spelling;
  if (length < 3)
    return SHORT_WORDS.has(spelling) && slips + edits === 0 ? COST.shortWord : Infinity;
  if (kind === 'foreign' || kind === 'unknown') return Infinity;
  if (edits > 0 && stem.length < (edits > 1 ? MIN_LENGTH_FOR_TWO_EDITS : MIN_LENGTH_FOR_ONE_EDIT))
    return Infinity;
  return COST.word + slips * COST.slip + edits * COST.edit;
}

function cheapestReading(letters) {
  const best = [{ cost: 0 }];
  // The cheapest reading so far that ends in letters which spell nothing.
  let strange = { cost: Infinity };

  function offer(start, end, cost, piece) {
    const total = best[start].cost + cost;
    const held = best[end];
    if (total < (held?.cost ?? Infinity)) best[end] = { cost: total, start, end, ...piece };
    else if (total === held?.cost && held.start === start && held.stem !== piece.stem)
      held.rivals = [...(held.rivals ?? []), piece];
  }

  for (let start = 0; start < letters.length; start++) {
    const mayBeOneLongWord =
      start === 0 &&
      letters.length >= MIN_LENGTH_FOR_TWO_EDITS - 1 &&
      letters.length <= MAX_WORD_LENGTH;
    eachWordAt(letters, start, mayBeOneLongWord ? 2 : 1, (word, end, faults) =>
      offer(start, end, costOf(word, faults), { ...word, edits: faults.edits }),
    );
    const digits = /^\d+(?:[a-g]$)?/.exec(letters.slice(start, start + MAX_WORD_LENGTH))?.[0];
    if (digits) offer(start, start + digits.length, COST.word, { kind: 'number', stem: digits });

    const afresh = best[start].cost + COST.strangeStart;
    if (afresh < strange.cost) strange = { cost: afresh, start };
    strange = { ...strange, cost: strange.cost + COST.strangeLetter, end: start + 1 };
    if (strange.cost < (best[start + 1]?.cost ?? Infinity)) best[start + 1] = strange;
  }

  const pieces = [];
  for (let end = letters.length; end > 0; end = best[end].start) pieces.push(best[end]);
  return pieces.reverse();
}

/** Nearly any few letters are one edit from a word: "handling" is no "hand icing". */
const isNoise = ({ kind, edits, start, end }, _, pieces) =>
  !kind || (pieces.length > 1 && edits > 0 && end - start < MIN_LENGTH_FOR_ONE_EDIT);

/**
 * Reads a run of letters that is no known word: a misspelling, or several words that have lost
 * their spaces. Gives its pieces as `{ start, end, stem, kind, spelling?, rivals? }`, where `rivals`
 * are other words that fit just as well.
 */
export function respell(letters) {
  const pieces = cheapestReading(letters);
  // "Sugarloaf" is a word of its own, not a known word with some noise.
  const strange = sum(pieces.filter(isNoise), ({ start, end }) => end - start);
  const isOneUnknownWord =
    !/\d/.test(letters) && strange > (letters.length < 12 ? 0 : letters.length / 2);
  return (isOneUnknownWord ? [{ start: 0, end: letters.length }] : pieces).map(
    ({ start, end, stem = letters.slice(start, end), kind = 'unknown', spelling, rivals }) => ({
      start,
      end,
      stem,
      kind,
      spelling,
      rivals,
    }),
  );
}
