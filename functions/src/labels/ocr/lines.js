import { TEXT_LIMITS } from '@demilune/core/input';
import { legibilityOf, locateList, restoreSpaces } from '@demilune/core/labels';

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

/** The ingredient list among `lines`, with its `text` and the lines that hold it, or null. */
export function listIn(lines) {
  const rows = lines.map(({ text }) => restoreSpaces(text));
  const print = rows.join('\n');
  const located = locateList(print);
  if (!located) return null;

  const rowAt = (position) => print.slice(0, position).split('\n').length - 1;
  const text = print.slice(located.start, located.end).replaceAll('\n', ' ');
  return {
    ...located,
    text: text.slice(0, TEXT_LIMITS.labelText),
    hasEnd: located.hasEnd && text.length <= TEXT_LIMITS.labelText,
    lines: lines.slice(rowAt(located.start), rowAt(located.end) + 1),
  };
}
