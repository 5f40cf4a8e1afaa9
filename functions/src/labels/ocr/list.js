import { TEXT_LIMITS } from '@demilune/core/input';
import { judgeLabel, listLikenessOf, locateList } from '@demilune/core/labels';
import { listColumn } from './layout.js';

/** Whether a line outside the list looks like more of it, as when a list has a second column. */
function looksLeftOut({ text }) {
  const { findings } = judgeLabel(text);
  const isFlagged = findings.some(
    ({ category, risk }) => category === 'additive' && risk !== 'low',
  );
  return isFlagged || (findings.length > 0 && /\D,/.test(text) && listLikenessOf(text) > 0);
}

/**
 * The ingredient list among a photo's lines, or null. It has what `locateList` tells of it, its
 * `rows`, their `lines` and their `angle`, the `nextRow`, and all the rows of its `column`.
 * `start` indexes the text of its first row, and `end` that of its last.
 */
export function listIn(allLines, options) {
  const { rows, angle } = listColumn(allLines);
  const print = rows.map(({ text }) => text).join('\n');
  const located = locateList(print.slice(0, TEXT_LIMITS.labelText), options);
  if (!located) return null;

  const [toStart, toEnd] = [located.start, located.end].map((at) => print.slice(0, at).split('\n'));
  const ownRows = rows.slice(toStart.length - 1, toEnd.length);
  const paths = new Set(rows.flatMap(({ lines }) => lines.map(({ path }) => path)));
  const beside = allLines.filter(({ path }) => !paths.has(path));
  return {
    ...located,
    start: toStart.at(-1).length,
    end: toEnd.at(-1).length,
    mayGoOn: located.mayGoOn || beside.some(looksLeftOut),
    angle,
    rows: ownRows,
    lines: ownRows.flatMap(({ lines }) => lines),
    nextRow: rows[toEnd.length],
    column: rows,
  };
}
