// What lies around the rows of a list. A `side` is END or START, and lengths are in letters.
import { wordsIn } from '@demilune/core/labels';
import { median } from '../../ocr/statistics.js';
import { isInPhoto, surfaceAlong } from './paper.js';

export const [START, END] = [-1, 1];
export const MIN_NAME_LENGTH = 4;
export const CLEAR_OF_THE_INK = 1.2;
const NEXT_NAME = { from: CLEAR_OF_THE_INK, to: MIN_NAME_LENGTH + 2 };
const LETTERS_TO_SHOW_A_CURVE = 6;
const MAX_SQUEEZE = 0.6;
const MIN_SHARE_OF_SIGNS = 0.24;
const ROWS_TO_SHOW_A_MARGIN = 3;
// In distances from one row to the next.
const SKIPPED_ROW = 1.7;
const NEAR_SIDE_OF_A_ROW = 0.88;

const letterWidthOf = ({ width, text }) => width / (text.length + 2);
const xAt = ({ glyphs }, side) => glyphs.at(side === END ? -1 : 0).x;
const lineAt = ({ lines }, side) => lines.at(side === END ? -1 : 0);
const beyond = ({ letter }, row, side, letters) => xAt(row, side) + side * letters * letter;

function endsInFragment({ text }, side) {
  const word = wordsIn(text).at(side === END ? -1 : 0);
  if (side === END && /\(\d\d?$/.test(text)) return true;
  return Boolean(word?.mayBeCut) && (side === END ? word.end === text.length : word.start === 0);
}

function surfaceBeyond(list, row, side, { from, to, drop }) {
  const [left, right] = [from, to].map((at) => beyond(list, row, side, at)).sort((a, b) => a - b);
  const above = list.rows[list.rows.indexOf(row) - 1]?.lines.find(
    (line) => !drop && line.left < left && right < line.right,
  );
  return surfaceAlong(list, lineAt(row, side), { left, right, drop, above });
}

/**
 * The rows that the photo's edge cuts. A tight crop also comes close to the print, but it leaves a
 * whole word at the end of row after row, which a cut does not.
 */
function croppedRows(list, side) {
  const isWithin = (letters) => (row) =>
    !isInPhoto(list, lineAt(row, side), beyond(list, row, side, letters));
  // Past the edge, the photo's last pixels are repeated.
  const isBroken = (row) =>
    endsInFragment(row, side) || surfaceBeyond(list, row, side, { from: 3, to: 4 }) === 'marks';
  const [first] = list.rows;
  const startsUnderTheHeading = (row) =>
    side === START &&
    list.hasHeading &&
    list.start === 0 &&
    Math.abs(xAt(row, side) - xAt(first, side)) < list.letter;
  const near = list.rows.filter(
    (row) => isWithin(2 * CLEAR_OF_THE_INK)(row) && !startsUnderTheHeading(row),
  );
  if (near.some(isBroken)) return near;
  return near.length < ROWS_TO_SHOW_A_MARGIN ? near.filter(isWithin(CLEAR_OF_THE_INK)) : [];
}

/** Whether a row's last letters at that side are squeezed, as they are where a can turns away. */
function isSqueezed(row, side) {
  const [{ text, glyphs }, letter] = [row, letterWidthOf(row)];
  const letters = glyphs.filter((_, at) => /\w/.test(text[at]));
  const last =
    side === END
      ? letters.slice(-LETTERS_TO_SHOW_A_CURVE)
      : letters.slice(0, LETTERS_TO_SHOW_A_CURVE);
  return (
    last.length === LETTERS_TO_SHOW_A_CURVE &&
    last.at(-1).x - last[0].x < MAX_SQUEEZE * letter * (last.length - 1)
  );
}

/**
 * The rows that run round a can or under a thumb. All are cut alike, so they keep a false margin,
 * and only their broken words and squeezed letters tell.
 */
function hiddenRows(list, side) {
  const { rows } = list;
  const full = rows.filter((row) => roomAt(list, row, side) <= MIN_NAME_LENGTH);
  const isHyphenated = (row) => /-$/.test(rows[rows.indexOf(row) - Number(side === START)]?.text);
  const signs = full.filter(
    (row) => isSqueezed(row, side) || (endsInFragment(row, side) && !isHyphenated(row)),
  );
  const isCovered = (row) => surfaceBeyond(list, row, side, NEXT_NAME) !== 'paper';
  if (signs.length <= MIN_SHARE_OF_SIGNS * full.length) return [];
  const showsNoMargin = side === END && rows.length < ROWS_TO_SHOW_A_MARGIN;
  return showsNoMargin || full.some(isCovered) ? full : [];
}

/** The list on its `picture`, with the width of a `letter` and the `pitch` of its rows. */
export function measured(list, picture) {
  const { rows } = list;
  const letter = median(rows.map(letterWidthOf));
  const steps = rows.slice(1).map(({ step }) => step);
  const widest = 1.5 * median(rows.map(({ height }) => height));
  const pitch = steps.length > 0 ? Math.min(median([0, ...steps]), widest) : widest;
  const sized = { ...list, picture, letter, pitch };
  const cropped = new Map(
    [START, END].map((side) => [side, [...croppedRows(sized, side), ...hiddenRows(sized, side)]]),
  );
  return { ...sized, cropped };
}

/** The room between a row and the margin that the rows around it keep. */
export function roomAt({ rows, letter }, row, side) {
  const at = rows.indexOf(row);
  const near = rows.slice(Math.max(0, at - 2), at + 3);
  return Math.max(...near.map((other) => side * (xAt(other, side) - xAt(row, side)))) / letter;
}

/** What lies where one more name could stand in a row: a surface, or the 'edge' of what can be seen. */
export function surfaceBeside(list, row, side) {
  if (list.cropped.get(side).includes(row)) return 'edge';
  return surfaceBeyond(list, row, side, NEXT_NAME);
}

/** Past the margin anything may lie, but a list of a row or two shows no margin. */
export function isCutOff(list, row, side) {
  const surface = surfaceBeside(list, row, side);
  if (surface === 'edge' || roomAt(list, row, side) > MIN_NAME_LENGTH) return surface !== 'paper';
  if (surface !== 'cover' || side === START || list.rows.length >= ROWS_TO_SHOW_A_MARGIN)
    return false;
  return !list.nextRow || Math.abs(xAt(list.nextRow, END) - xAt(row, END)) > list.letter;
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
