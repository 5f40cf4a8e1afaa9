// The detector often misses a short figure or a faint name. The table says where they must be.
import { overlap, spanOf } from '../../ocr/lines.js';
import { closestTo, stacksOf } from './owners.js';
import { rowsOf } from './rows.js';
import { MACROS, sheetOf, termCountOf } from './terms.js';

// In heights of the print.
const MARGIN = 0.4;
const REACH = 7;
const SAME_ROW = 0.6;

const isNear = (item, depth) => (other) => Math.abs(other.level - item.level) < depth;

/** Where the row of a macro, or the one under it, crosses a column of figures and has none. */
function missingFigures(rows, figures, height) {
  const gapAt = (row) => (column) => {
    const near = column.filter(isNear(row, REACH * height));
    const guide = closestTo(row, near, 'level');
    if (!guide || guide.x < row.right || row.amounts.some((each) => near.includes(each))) return [];
    return { ...spanOf(near), y: guide.y + row.level - guide.owner.level };
  };
  return rows
    .filter((row, at) => [row, rows[at - 1]].some((each) => MACROS.includes(each?.nutrient)))
    .flatMap((row) => stacksOf(figures).flatMap(gapAt(row)));
}

/** While a macro has no row: among the names, beside each figure that stands in a column. */
function missingNames(rows, figures, { amounts, height }) {
  if (MACROS.every((macro) => rows.some(({ nutrient }) => nutrient === macro))) return [];
  const [column = []] = stacksOf(figures).sort((a, b) => b.length - a.length);
  const names = spanOf(column.map(({ owner }) => owner));
  return amounts.flatMap((amount) => {
    const guide = closestTo(amount, column, 'y');
    if (!guide || overlap(guide, amount) < 0 || !isNear(guide, REACH * height)(amount)) return [];
    return { ...names, y: guide.owner.y + amount.y - guide.y };
  });
}

/** A ribbon wherever the table among lines `withTerms` lacks a figure or a name. */
export function gapsIn(lines) {
  const sheet = sheetOf(lines);
  if (!sheet) return [];
  const { height, toPicture } = sheet;
  const rows = rowsOf(sheet).filter(({ nutrient }) => !/energy/i.test(nutrient));
  const figures = rows.flatMap(({ amounts }) => amounts.filter(({ isLoose }) => isLoose));
  const known = [...sheet.amounts, ...sheet.lines.filter(({ line }) => termCountOf(line) > 0)];
  const isEmpty = ({ left, right, y }) =>
    !known.some(
      (each) => each.x > left && each.x < right && Math.abs(each.y - y) < SAME_ROW * height,
    );
  return [...missingFigures(rows, figures, height), ...missingNames(rows, figures, sheet)]
    .filter(isEmpty)
    .map(({ left, right, y }) => ({
      height,
      path: toPicture([left - MARGIN * height, right + MARGIN * height].map((x) => ({ x, y }))),
    }));
}
