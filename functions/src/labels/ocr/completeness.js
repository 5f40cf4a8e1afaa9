import { restoreSpaces } from '@demilune/core/labels';
import { median } from '../../ocr/statistics.js';

const LEAST_CONFIDENCE = 0.8;
const LEAST_WORD_CONFIDENCE = 0.4;
const FEWEST_LETTERS_IN_A_ROW = 22;

const densityOf = ({ text, width, height }) => (text.length * height) / width;
const pointsOf = ({ lines }) => lines.flatMap(({ path }) => path);

function runsOffTheEdge({ rows }, { width }) {
  return rows.some((row) =>
    pointsOf(row).some(({ x }) => Math.min(x, width - x) < 0.2 * row.height),
  );
}

/**
 * A list has ended if legible print of another kind follows, or empty space. A full stop alone is
 * no proof, since commas are often read as one.
 */
function lacksAnEnd({ rows, nextRow, hasEnd }, { height }) {
  const last = rows.at(-1);
  if (nextRow?.step < 2 * last.height) return !hasEnd || nextRow.confidence < LEAST_CONFIDENCE;
  return pointsOf(last).some(({ y }) => y + 2 * last.height > height);
}

function skipsARow({ rows }) {
  const height = median(rows.map((row) => row.height));
  const steps = rows.slice(1).map(({ step }) => step);
  return steps.some((step) => step > 2.4 * height || step > 1.7 * median(steps));
}

/** Glare or a thumb leaves a gap in a row, or cuts one so short that the next word would have fitted. */
function hasAHole({ rows }) {
  const hasAGap = ({ lines, height }) =>
    lines.slice(1).some(({ left }, at) => left - lines[at].right > 1.2 * height);
  function endsEarly({ text, width }, at) {
    const fullWidth = Math.max(...rows.slice(Math.max(0, at - 2), at + 3).map((row) => row.width));
    const lettersToSpare = ((fullWidth - width) * text.length) / width;
    const [nextWord] = restoreSpaces(rows[at + 1].text).split(' ');
    return !/(?:[.:]|ingredients)$/i.test(text) && lettersToSpare > nextWord.length + 3;
  }
  return rows.some(hasAGap) || rows.slice(0, -1).some(endsEarly);
}

/** Rows that are all cut short look even, but no pack sets a list in so narrow a column. */
function isTooNarrow({ rows }) {
  return rows.length > 2 && rows.every(({ text }) => text.length < FEWEST_LETTERS_IN_A_ROW);
}

/** One smudged word can be spelt as another, in a row that is plain on the whole. */
const isSmudged = ({ lines }) => lines.some(({ weakest }) => weakest < LEAST_WORD_CONFIDENCE);

function isBlurred({ rows }) {
  const usual = median(rows.map(densityOf));
  return rows.some((row) => row.confidence < LEAST_CONFIDENCE || densityOf(row) < 0.6 * usual);
}

/** Whether all of the list is on a photo of this `size`, with nothing lost that could be a finding. */
export const isComplete = (list, size) =>
  list.hasHeading &&
  !list.breaksOff &&
  !list.mayHideAName &&
  !list.mayMisplaceASugar &&
  ![runsOffTheEdge, lacksAnEnd, skipsARow, hasAHole, isTooNarrow, isSmudged, isBlurred].some(
    (isSo) => isSo(list, size),
  );
