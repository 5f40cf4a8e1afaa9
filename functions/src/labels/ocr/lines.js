import { TEXT_LIMITS } from '@demilune/core/input';
import { judgeLabel, legibilityOf, locateList, restoreSpaces } from '@demilune/core/labels';

const ROWS_TO_LOOK_AHEAD = 10;

export const median = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];

export const legibilityOfLines = (lines) =>
  lines.reduce((sum, { text }) => sum + legibilityOf(text), 0);

const isSameRow = (a, b) => Math.abs(a.middle - b.middle) < 0.4 * Math.min(a.height, b.height);

/** Two readings of one picture as one, with each row taken from whichever read it better. */
export function mergeLines(lines, others) {
  let merged = lines;
  for (const other of others) {
    const rivals = merged.filter((line) => isSameRow(line, other));
    if (legibilityOf(other.text) > legibilityOfLines(rivals)) {
      merged = [...merged.filter((line) => !rivals.includes(line)), other];
    }
  }
  return [...merged].sort((a, b) => a.middle - b.middle);
}

/** Print beside a list gets into its rows and seems to end it. Later findings show that it goes on. */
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

/** The ingredient list among `lines`, with its `text` and the lines that hold it, or null. */
export function listIn(lines) {
  const print = lines.map(({ text }) => restoreSpaces(text)).join('\n');
  const located = locateList(print);
  if (!located) return null;

  const end = trueEnd(print, located);
  const rowAt = (position) => print.slice(0, position).split('\n').length - 1;
  const text = print.slice(located.start, end).replaceAll('\n', ' ');
  return {
    ...located,
    text: text.slice(0, TEXT_LIMITS.labelText),
    mayHideAName: located.mayHideAName || end > located.end || text.length > TEXT_LIMITS.labelText,
    lines: lines.slice(rowAt(located.start), rowAt(end) + 1),
  };
}
