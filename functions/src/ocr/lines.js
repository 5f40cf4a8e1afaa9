// A line is a ribbon with the `text` read on it, and the `confidence` of that reading.
import { angleOf, lengthOf, rotated, yAt } from './ribbons.js';
import { sum } from './statistics.js';

// In heights of the print.
const SAME_ROW = 0.5;

/** How much print was plainly seen, in letters. */
export const evidenceIn = (lines) =>
  sum(lines, ({ text, confidence }) => text.length * confidence ** 2);

/** Lines measured as if the photo were turned until print at `angle` ran level. */
export const levelled = (lines, angle) =>
  lines.map((line) => {
    const level = rotated(line.path, -angle);
    return { ...line, level, left: level[0].x, right: level.at(-1).x };
  });

export const widthOf = ({ left, right }) => right - left;
export const overlap = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
export const spanOf = (lines) => ({
  left: Math.min(...lines.map(({ left }) => left)),
  right: Math.max(...lines.map(({ right }) => right)),
});

/** How far `b` lies below `a` where they come closest, which holds on a curved pack too. */
export function drop(a, b) {
  const x = (Math.max(a.left, b.left) + Math.min(a.right, b.right)) / 2;
  const yOf = ({ level, left, right }) => yAt(level, Math.min(Math.max(x, left), right));
  return yOf(b) - yOf(a);
}

export const isLevelWith = (a, b) => Math.abs(drop(a, b)) < (SAME_ROW * (a.height + b.height)) / 2;

export function coincide(a, b) {
  const [first, second] = levelled([a, b], angleOf(lengthOf(a) > lengthOf(b) ? a : b));
  const shorter = Math.min(widthOf(first), widthOf(second));
  return isLevelWith(first, second) && overlap(first, second) > shorter / 2;
}

export const covers = (line, ribbon) =>
  coincide(line, ribbon) && lengthOf(ribbon) < lengthOf(line) + line.height / 2;
