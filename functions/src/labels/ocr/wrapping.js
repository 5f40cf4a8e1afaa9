// How a list was typeset tells where a row is shorter than it should be.
import { restoreSpaces } from '@demilune/core/labels';
import { isPlainlyBare } from './margins.js';
import { END, endsInFragment, MIN_NAME_LENGTH, roomAt, START } from './rows.js';

const ROOM_FOR_A_LONG_NAME = 12;

export const endsASentence = ({ text }) => /[.:]\W?$/.test(text);

export const hasOneNameARow = ({ rows }) =>
  rows.length > 3 && !rows.some(({ text }) => /\D[,;.]./.test(text));

const isCentred = (list) =>
  list.rows.every((row) => {
    const [before, after] = [START, END].map((side) => roomAt(list, row, side));
    return Math.abs(before - after) <= MIN_NAME_LENGTH - 1 + after / 5;
  });

/** Whether all the rows after the first start under its first name, and not under the heading. */
function isIndented({ rows: [first, ...others], letter }, row) {
  const firstName = first.glyphs[/^[^:]+: */.exec(first.text)?.[0].length];
  return (
    row !== first && others.every(({ glyphs }) => Math.abs(glyphs[0].x - firstName?.x) < letter)
  );
}

/**
 * Glare can look like pale paper, but it leaves a row that starts late, or is so short that the next
 * name would have fitted.
 */
export function fallsShort(list, row, next, side) {
  const [room, opposite] = [side, -side].map((one) => roomAt(list, row, one));
  if (side === START && endsInFragment(row, START)) return room > MIN_NAME_LENGTH;
  const slack = isPlainlyBare(list, row, side) ? ROOM_FOR_A_LONG_NAME : MIN_NAME_LENGTH;
  if (side === START) return room > slack && !isCentred(list) && !isIndented(list, row);
  if (!next || endsASentence(row) || hasOneNameARow(list)) return false;
  const [nextName] = restoreSpaces(next.text).split(/[,.;]/);
  return room > opposite && room + opposite > nextName.length + slack;
}
