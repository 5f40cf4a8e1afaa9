// A list is whole only on evidence. Wherever that is lacking, its text is marked for the judge.
import { applyEdits, fitted, GAP, restoreSpaces, UNSURE, wordsIn } from '@demilune/core/labels';
import { mean } from '../../ocr/statistics.js';
import { endsAParagraph, isEndSeen, withoutRemarks } from './ending.js';
import { isCutOff, isSetApart, measured, surfaceBeside, surfaceUnder } from './margins.js';
import { surfaceAlong } from './paper.js';
import { CLEAR_OF_THE_INK, END, LEGIBLE, MIN_NAME_LENGTH, START } from './rows.js';
import { endsASentence, fallsShort, hasOneNameARow } from './wrapping.js';

const MIN_CONFIDENCE = { word: 0.45, strangeWord: 0.8 };
const MAX_RIVAL_SHARE = 0.4;

// On a row of its own, a heading is often centred or set in a band of another colour.
const isLoneHeading = ({ rows, hasHeading, start }, row) =>
  hasHeading && row === rows[0] && wordsIn(row.text.slice(start)).length === 1;

/** Whether print may be missing between two rows. */
function skipsPrint(list, above, row) {
  if (!isLoneHeading(list, above)) {
    const hasEnded = () => endsASentence(above) || endsAParagraph(list, above);
    const isClear = () => ['paper', 'marks'].includes(surfaceUnder(list, above));
    return isSetApart(list, row) && !(hasEnded() && isClear());
  }
  if (!isSetApart(list, row)) return ['cover', 'patch'].includes(surfaceBeside(list, above, END));
  return (
    !/^\W*[A-Z\d]/.test(row.text) || ['cover', 'artwork'].includes(surfaceUnder(list, row, -1))
  );
}

/** Edits that mark the stretches inside a row where a word could stand and none was read. */
function holesIn(list, { text, glyphs, lines }) {
  const inked = glyphs.flatMap(({ x }, at) => (text[at] === ' ' ? [] : { x, at }));
  const margin = CLEAR_OF_THE_INK * list.letter;
  const spaces = inked
    .slice(1)
    .map(({ x, at }, before) => ({ at, left: inked[before].x + margin, right: x - margin }));
  const widerThan = (letters) =>
    spaces.filter(({ left, right }) => right - left > letters * list.letter);
  // Justified type spreads all of a row's spaces alike.
  const isSpread = widerThan(0.6).length > 1;
  const isBare = (space) =>
    surfaceAlong(
      list,
      lines.findLast(({ left }) => left < space.left),
      space,
    ) === 'paper';
  return widerThan(MIN_NAME_LENGTH - 1.5)
    .filter((space) => !isSpread || !isBare(space))
    .map(({ at }) => [at, at, ` ${GAP} `]);
}

/** Edits that mark the words that were not plainly seen. Nonsense among them is taken out. */
const smudgesIn = ({ text, glyphs }) =>
  wordsIn(text).flatMap(({ start, end, isNumber, isKnown }) => {
    const word = text.slice(start, end);
    const peaks = glyphs.slice(start, end).map(({ peak }) => peak);
    if (isNumber) {
      const isFaint = glyphs
        .slice(start, end)
        .some(({ peak, rival }, at) => /\d/.test(word[at]) && rival > MAX_RIVAL_SHARE * peak);
      return isFaint && /\d\w\w/.test(word) && text[end] !== '%' ? [[end, end, UNSURE]] : [];
    }
    if (word.length < 3) return [];
    if (isKnown) return mean(peaks) < MIN_CONFIDENCE.word ? [[end, end, UNSURE]] : [];
    return mean(peaks) < MIN_CONFIDENCE.strangeWord ? [[start, end, ` ${GAP} `]] : [];
  });

function markedRow(list, [above, row, next]) {
  const [from, to] = [above ? 0 : list.start, next ? row.text.length : list.end];
  const edits = [...holesIn(list, row), ...smudgesIn(row)].filter(
    ([start, end]) => start >= from && end > from && end <= to,
  );
  const print = restoreSpaces(applyEdits(row.text.slice(0, to), [...edits, [0, from, '']]));

  const isOpenAt = (side) => isCutOff(list, row, side) || fallsShort(list, row, next, side);
  const lacksStart = above ? isOpenAt(START) || skipsPrint(list, above, row) : !list.hasHeading;
  const lacksEnd = next ? !isLoneHeading(list, row) && isOpenAt(END) : !isEndSeen(list);
  const isBlurred = row.confidence < LEGIBLE;
  return [lacksStart && GAP, print, (lacksEnd || isBlurred) && GAP].filter(Boolean).join(' ');
}

/**
 * The list's text, with GAP wherever print may have gone unread and UNSURE after each doubtful
 * word. Rows break only between names, or beside a gap, where joining a second photo needs to know
 * of it.
 */
export function markedText(found, picture) {
  const list = withoutRemarks(measured(found, picture));
  const breaks = (above, row) => above.endsWith(GAP) || row.startsWith(GAP) || hasOneNameARow(list);
  const text = list.rows
    .map((row, at) => markedRow(list, [list.rows[at - 1], row, list.rows[at + 1]]))
    .reduce((above, row) => above + (breaks(above, row) ? '\n' : ' ') + row);
  return fitted(text.replaceAll(`${GAP} ${GAP}`, GAP));
}
