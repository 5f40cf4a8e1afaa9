// Places beside the rows of a list. A `side` is END or START, and lengths are in letters.
import { wordsIn } from '@demilune/core/labels';
import { overlap } from '../../ocr/lines.js';
import { surfaceAlong } from './paper.js';

export const [START, END] = [-1, 1];
export const MIN_NAME_LENGTH = 4;
export const CLEAR_OF_THE_INK = 1.2;
export const ROWS_TO_SHOW_A_MARGIN = 3;
export const LEGIBLE = 0.75;
export const NEXT_LETTER = { from: 1, to: 2.2 };
// Half of a letter is often read as a mark: "pork (8)", "wh.".
const CUT_AMOUNT = /[a-z] ?\((?:\d\d?\)?)?$/i;
const CUT_LETTER = /\b(?!(?:i+|mc?g|ml)\W)[a-z]{2,4}[^\w,]$/;

export const xAt = ({ glyphs }, side) => glyphs.at(side === END ? -1 : 0).x;
export const lineAt = ({ lines }, side) => lines.at(side === END ? -1 : 0);
export const beyond = ({ letter }, row, side, letters) => xAt(row, side) + side * letters * letter;

export function endsInFragment({ text }, side) {
  const word = wordsIn(text).at(side === END ? -1 : 0);
  if (side === START) return Boolean(word?.mayBeCut) && word.start === 0;
  if (CUT_AMOUNT.test(text)) return true;
  return Boolean(word?.mayBeCut) && (word.end === text.length || CUT_LETTER.test(text));
}

export function stretchBeyond(list, row, side, { from, to, drop }) {
  const [left, right] = [from, to].map((at) => beyond(list, row, side, at)).sort((a, b) => a - b);
  const neighbours = rowsAround(list.column, row, drop ? 0 : 1)
    .flatMap((other) => (other === row ? [] : other.lines))
    .filter(({ confidence, text }) => confidence > LEGIBLE && text.length > 2 * MIN_NAME_LENGTH)
    .filter((line) => overlap(line, { left, right }) > list.letter);
  return { left, right, drop, neighbours };
}

/** A row, and up to `reach` rows above and below it. */
export function rowsAround(rows, row, reach) {
  const at = rows.indexOf(row);
  return rows.slice(Math.max(0, at - reach), at + reach + 1);
}

export const surfaceBeyond = (list, row, side, letters) =>
  surfaceAlong(list, lineAt(row, side), stretchBeyond(list, row, side, letters));

/** Whatever hides a row's next word must come as close as a space. */
export const isHemmedIn = (list, row, side) =>
  surfaceBeyond(list, row, side, NEXT_LETTER) !== 'paper';

/** The room between a row and the margin that the rows around it keep. */
export function roomAt({ rows, letter }, row, side) {
  const near = rowsAround(rows, row, 2);
  return Math.max(...near.map((other) => side * (xAt(other, side) - xAt(row, side)))) / letter;
}
