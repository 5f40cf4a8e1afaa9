// Finds the words around a panel's rows. Distances are in heights of the print.
import {
  isPanelTitle,
  mentionsServing,
  negligibleIn,
  statesPackWeight,
  statesServing,
  weightIn,
} from '@demilune/core/panels';
import { overlap, spanOf } from '../../ocr/lines.js';
import { minBy } from '../../ocr/statistics.js';

const HEADING_DEPTH = 7;
const SAME_ROW = 0.7;
const NEXT_LINE = 1.8;
const HUNDRED = /(?<![\d.,])1[0oO]{2} ?(?:[gG]|[mM][lL])/;
// A word, with the unit that follows a number. "Per" and "100 g" stand apart even with no spaces.
const WORD = new RegExp(
  `${HUNDRED.source}|\\S(?:(?![Pp]er|PER|[Pp]our|每|${HUNDRED.source})\\S|(?<=\\d) (?=[gm]))*`,
  'g',
);
const PER_100 = /(?:per|pour|pro|por|je) ?1[0o]{2} ?(?:g|ml)/gi;

/**
 * The words above each column, whose top amounts are the `guides`. The first also has the words
 * above the row names, such as "Typical values per 100 g".
 */
export function headingsOf({ lines, locate, height }, rows, guides, serving) {
  // A title can name the energy too, so the rows start at the first name that has a figure.
  const top = rows
    .flatMap((row) => row.amounts.map(({ owner = row }) => owner))
    .reduce((a, b) => (b.level < a.level - height / 2 ? b : a));
  const isRunningText = rows.some((row) => row.line.labels.length > 2);
  const span = spanOf(
    isRunningText
      ? lines.filter(({ line }) => rows.some((row) => row.line === line))
      : [...rows, ...rows.flatMap(({ amounts }) => amounts.slice(0, guides.length))],
  );
  const isAHeading = ({ level, text, line }) =>
    level < top.level - height / 3 &&
    level > top.level - HEADING_DEPTH * height &&
    !(line === serving.line && serving.isStated) &&
    !statesServing(text) &&
    !statesPackWeight(text) &&
    !rows.some(({ amounts }) => amounts.some((amount) => amount.line === line));
  const wordsOf = (line, end) =>
    [...line.text.slice(0, end).matchAll(WORD)].map(({ 0: word, index }) => ({
      ...locate(line, { start: index, end: index + word.length }),
      line,
    }));
  const spansColumns = (heading) =>
    guides.filter((guide) => overlap(guide, heading) > 0).length > 1 ||
    (HUNDRED.test(heading.text) && heading.line.amounts.length > 1);

  const above = lines.filter(isAHeading);
  const pieces = [
    ...above.flatMap((heading) =>
      guides.length === 1 || spansColumns(heading) ? wordsOf(heading.line) : heading,
    ),
    ...wordsOf(top.line, top.start),
  ].filter(
    (piece) =>
      overlap(piece, span) > -2 * height || (guides.length === 1 && isPanelTitle(piece.line.text)),
  );
  const guideUnder = (piece) => minBy(guides, (guide) => -overlap(guide, piece));
  return guides.map((guide) =>
    pieces
      .filter((piece) => guideUnder(piece) === guide)
      .map(({ text }) => text)
      .join(' '),
  );
}

/**
 * The `text` that gives the serving, and its `line`. Its weight may stand further along the row, or
 * on the next line. Unless it `isStated` outright, that may be a column's heading too.
 */
export function servingOf({ lines, height }) {
  const [stated] = [statesServing, mentionsServing].flatMap((says) =>
    lines.filter(({ text }) => says(text)),
  );
  if (!stated) return { text: '' };
  const rowsBelow = ({ level }) => (level - stated.level) / Math.max(height, stated.height);
  // In a panel of blocks side by side, what follows a nutrient's name belongs to that nutrient.
  const beside = lines
    .filter((line) => line.x > stated.right && Math.abs(rowsBelow(line)) < SAME_ROW)
    .sort((a, b) => a.x - b.x)
    .filter((_, at, row) => row.slice(0, at).every(({ line }) => line.labels.length === 0));
  const below = lines.filter(
    (line) =>
      rowsBelow(line) > 0 &&
      rowsBelow(line) < NEXT_LINE &&
      [stated, ...beside.slice(0, 1)].some((above) => overlap(line, above) > 0),
  );
  const wordings = [stated, ...beside, ...below].map(({ line }) => ({
    line,
    text: line.text
      .slice(0, line.labels[0]?.start)
      .replace(PER_100, (words) => ' '.repeat(words.length)),
  }));
  const { line, text } =
    wordings.find(({ text }) => weightIn(text) && !statesPackWeight(text)) ??
    wordings.find(({ text }) => /\(\d/.test(text)) ??
    wordings[0];
  return { text, line, isStated: statesServing(stated.text) };
}

/** The nutrients that a note, on one line or running on to the next, calls negligible. */
export const negligibleOn = ({ lines }) =>
  lines.flatMap((line, at) =>
    negligibleIn(
      `${line.text} ${lines.slice(at + 1).find((next) => overlap(line, next) > 0)?.text ?? ''}`,
    ),
  );
