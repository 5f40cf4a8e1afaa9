import { TEXT_LIMITS } from '@demilune/core/input';
import { judgeLabel, listLikenessOf, locateList, restoreSpaces } from '@demilune/core/labels';
import { listColumn } from './layout.js';

const ROWS_TO_LOOK_AHEAD = 10;

/** A garbled row seems to end a list. Later findings show that it goes on. */
function trueEnd(print, { start, end }) {
  const findingsUpTo = (position) =>
    judgeLabel(print.slice(start, position).slice(0, TEXT_LIMITS.labelText)).findings.length;
  let [last, most, position] = [end, findingsUpTo(end), end];
  for (const row of print.slice(end).split('\n', ROWS_TO_LOOK_AHEAD)) {
    position += row.length;
    const found = findingsUpTo(position);
    if (found > most) [last, most] = [position, found];
    position++;
  }
  return last;
}

/** Whether a line outside the list looks like more of it, as when a list has a second column. */
function looksLeftOut({ text }) {
  const { findings } = judgeLabel(text);
  const isFlagged = findings.some(
    ({ category, risk }) => category === 'additive' && risk !== 'low',
  );
  return isFlagged || (findings.length > 0 && /\D,/.test(text) && listLikenessOf(text) > 0);
}

/** The ingredient list among a photo's lines, with its `text`, `rows` and `lines`, or null. */
export function listIn(allLines) {
  const rows = listColumn(allLines);
  const print = rows.map(({ text }) => restoreSpaces(text)).join('\n');
  const located = locateList(print);
  if (!located) return null;

  const end = trueEnd(print, located);
  const rowAt = (position) => print.slice(0, position).split('\n').length - 1;
  const ownRows = rows.slice(rowAt(located.start), rowAt(end) + 1);
  const lines = ownRows.flatMap((row) => row.lines);
  const others = allLines.filter(({ path }) => !lines.some((line) => line.path === path));

  // An address between two lists would be searched for additives, and its place names mistaken.
  const printed = print.slice(located.start, end).split('\n');
  const isListLike = printed.map((row) => listLikenessOf(row) > 0);
  const kept = printed.filter((_, at) =>
    isListLike.slice(Math.max(0, at - 2), at + 2).includes(true),
  );
  const text = kept.join(' ').replace(/\s+/g, ' ');
  return {
    ...located,
    text: text.slice(0, TEXT_LIMITS.labelText),
    mayHideAName:
      located.mayHideAName ||
      end > located.end ||
      kept.length < printed.length ||
      others.some(looksLeftOut) ||
      text.length > TEXT_LIMITS.labelText,
    lines,
    rows: ownRows,
    nextRow: rows[rowAt(end) + 1],
  };
}
