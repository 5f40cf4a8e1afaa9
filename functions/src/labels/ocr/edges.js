// Where rows run out of sight: off the photo, round a can or under a thumb.
import { mean } from '../../ocr/statistics.js';
import { isInPhoto } from './paper.js';
import {
  beyond,
  CLEAR_OF_THE_INK,
  END,
  endsInFragment,
  isHemmedIn,
  lineAt,
  MIN_NAME_LENGTH,
  NEXT_LETTER,
  roomAt,
  ROWS_TO_SHOW_A_MARGIN,
  START,
  surfaceBeyond,
  xAt,
} from './rows.js';

const LETTERS_TO_SHOW_A_CURVE = 5;
const MAX_SQUEEZE = 0.62;
const MIN_SHARE_OF_SIGNS = 0.24;

const usualWidthOf = ({ character }) => (/[fijlrtI]/.test(character) ? 0.55 : 1);

const startsUnderTheHeading = ({ rows, hasHeading, start, letter }, row, side) =>
  side === START &&
  hasHeading &&
  start === 0 &&
  Math.abs(xAt(row, side) - xAt(rows[0], side)) < letter;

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
  const near = list.rows.filter(
    (row) => isWithin(2 * CLEAR_OF_THE_INK)(row) && !startsUnderTheHeading(list, row, side),
  );
  if (near.some(isBroken)) return near;
  return near.length < ROWS_TO_SHOW_A_MARGIN ? near.filter(isWithin(CLEAR_OF_THE_INK)) : [];
}

/** Whether a row's last letters at that side are squeezed, as they are where a can turns away. */
function isSqueezed({ glyphs }, side) {
  const scales = glyphs.slice(1).flatMap((glyph, before) => {
    const pair = [glyphs[before], glyph];
    const areLetters = pair.every(({ character }) => /\w/.test(character));
    return areLetters ? (glyph.x - pair[0].x) / mean(pair, usualWidthOf) : [];
  });
  const inwards = side === END ? scales.toReversed() : scales;
  const last = inwards.slice(0, LETTERS_TO_SHOW_A_CURVE);
  return mean(last) < MAX_SQUEEZE * mean(inwards.slice(last.length));
}

/**
 * The rows that run round a can or under a thumb. All are cut alike, so they keep a false margin,
 * and only broken words, squeezed letters or a cover hard against every row tell.
 */
function hiddenRows(list, side) {
  const { rows } = list;
  const full = rows.filter((row) => roomAt(list, row, side) <= MIN_NAME_LENGTH);
  const isCovered = (row) => surfaceBeyond(list, row, side, NEXT_LETTER) === 'cover';
  if (side === END && full.length >= ROWS_TO_SHOW_A_MARGIN && full.every(isCovered)) return full;
  const isHyphenated = (row) => /-$/.test(rows[rows.indexOf(row) - Number(side === START)]?.text);
  // Past the list's end, we know too few words to tell a fragment.
  const endsInOtherPrint = (row) =>
    side === END && row === rows.at(-1) && row.text.length > list.end + MIN_NAME_LENGTH;
  const signs = full.filter(
    (row) =>
      (isSqueezed(row, side) && !startsUnderTheHeading(list, row, side)) ||
      (endsInFragment(row, side) && !isHyphenated(row) && !endsInOtherPrint(row)),
  );
  if (signs.length <= MIN_SHARE_OF_SIGNS * full.length) return [];
  const showsNoMargin =
    side === END &&
    rows.length < ROWS_TO_SHOW_A_MARGIN &&
    signs.some((row) => !isSqueezed(row, side));
  return showsNoMargin || full.some((row) => isHemmedIn(list, row, side)) ? full : [];
}

export const rowsOutOfSight = (list, side) => [
  ...croppedRows(list, side),
  ...hiddenRows(list, side),
];
