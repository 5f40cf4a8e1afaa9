// What lies around the rows of a list.
import { wordsIn } from '@demilune/core/labels';
import { median } from '../../ocr/statistics.js';
import { rowsOutOfSight } from './edges.js';
import { isInPhoto, isPaleNear, isPaperLight, isPatchAlong } from './paper.js';
import {
  beyond,
  CLEAR_OF_THE_INK,
  END,
  endsInFragment,
  isHemmedIn,
  lineAt,
  MIN_NAME_LENGTH,
  roomAt,
  rowsAround,
  ROWS_TO_SHOW_A_MARGIN,
  START,
  stretchBeyond,
  surfaceBeyond,
  xAt,
} from './rows.js';

// In letters.
const ROOM_FOR_NO_WORD = 2.5;
const NEXT_NAME = { from: CLEAR_OF_THE_INK, to: MIN_NAME_LENGTH + 2 };
// In distances from one row to the next.
const SKIPPED_ROW = 1.7;
const NEAR_SIDE_OF_A_ROW = 0.88;

const letterWidthOf = ({ width, text }) => width / (text.length + 2);

/**
 * Whether a row is too long to have held another word. A row that ends on bare paper wrapped
 * because the next word did not fit, and that limits the width of every row.
 */
function isFull(list, row) {
  const { rows, letter } = list;
  if (endsInFragment(row, END)) return false;
  return rows.slice(0, -1).some((other, at) => {
    const { text, glyphs } = rows[at + 1];
    const wordEnd = glyphs[wordsIn(text)[0]?.end - 1];
    const limit = beyond(list, other, END, 2) + wordEnd?.x - glyphs[0].x;
    const room = (limit - xAt(row, END)) / letter;
    const isSeenToEnd = () =>
      beyond(list, other, END, ROOM_FOR_NO_WORD) < xAt(row, END) &&
      surfaceBeyond(list, other, END, NEXT_NAME) === 'paper';
    return room > -1 && room < ROOM_FOR_NO_WORD && isSeenToEnd();
  });
}

/** The list on its `picture`, with the width of a `letter` and the `pitch` of its rows. */
export function measured(list, picture) {
  const { rows } = list;
  const letter = median(rows.map(letterWidthOf));
  const steps = rows.slice(1).map(({ step }) => step);
  const widest = 1.5 * median(rows.map(({ height }) => height));
  const pitch = steps.length > 0 ? Math.min(median([0, ...steps]), widest) : widest;
  const view = { ...list, picture };
  const sized = { ...view, letter, pitch, isPaperLight: isPaperLight(view, list.lines) };
  const cropped = new Map([START, END].map((side) => [side, rowsOutOfSight(sized, side)]));
  return { ...sized, cropped };
}

/** What lies where one more name could stand in a row: a surface, a 'patch', or the 'edge' of what can be seen. */
export function surfaceBeside(list, row, side) {
  if (list.cropped.get(side).includes(row)) return 'edge';
  if (isPatchAlong(list, lineAt(row, side), stretchBeyond(list, row, side, NEXT_NAME)))
    return 'patch';
  return surfaceBeyond(list, row, side, NEXT_NAME);
}

/** Whether the room beside a row is paper right up to the margin, of a colour that glare is not. */
export function isPlainlyBare(list, row, side) {
  const to = Math.max(roomAt(list, row, side), NEXT_NAME.to);
  return (
    !isPaleNear(list, lineAt(row, side), xAt(row, side)) &&
    surfaceBeyond(list, row, side, { from: MIN_NAME_LENGTH, to }) === 'paper'
  );
}

/** A list of a row or two shows no margin, unless the print around it ends there in whole words. */
function showsAMargin({ rows, column, letter }, row) {
  if (rows.length >= ROWS_TO_SHOW_A_MARGIN) return true;
  const level = rowsAround(column, row, ROWS_TO_SHOW_A_MARGIN).filter(
    (other) => Math.abs(xAt(other, END) - xAt(row, END)) < MIN_NAME_LENGTH * letter,
  );
  return level.length > 1 && !level.some((other) => endsInFragment(other, END));
}

/** Whether a name may be hidden beside a row. Past the margin anything may lie, except a patch. */
export function isCutOff(list, row, side) {
  const surface = surfaceBeside(list, row, side);
  if (roomAt(list, row, side) > MIN_NAME_LENGTH) return surface !== 'paper';
  if (side === START) return surface === 'edge';
  if (surface === 'cover') return !showsAMargin(list, row) && isHemmedIn(list, row, side);
  return ['edge', 'patch'].includes(surface) && !isFull(list, row);
}

/**
 * What lies where a row below this one would start, or above it if `down` is -1: a surface, the
 * photo's 'edge', or 'artwork' for a cover that runs past the margin, which hidden print does not.
 */
export function surfaceUnder(list, row, down = 1) {
  const drop = down * NEAR_SIDE_OF_A_ROW * list.pitch;
  if (!isInPhoto(list, lineAt(row, START), xAt(row, START), drop)) return 'edge';
  const surface = surfaceBeyond(list, row, START, { from: 0, to: -2 * MIN_NAME_LENGTH, drop });
  const runsPast = () => surfaceBeyond(list, row, START, { from: 1.5, to: 2.5, drop }) !== 'paper';
  return surface === 'cover' && runsPast() ? 'artwork' : surface;
}

/** Whether another row would fit between this one and the one above. */
export const isSetApart = ({ pitch }, { step }) => step >= SKIPPED_ROW * pitch;
