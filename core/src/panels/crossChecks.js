// Ways in which wrong figures can still add up. `columns` is the same column in each look.
import { MAX_TRACE_GRAMS } from './readings.js';

const saw =
  (row, wanted) =>
  ({ cells }) =>
    cells[row].some(({ value }) => Math.abs(value - wanted) <= 0.01 * wanted);

/**
 * Figures pieced together from looks that disagree can add up by chance. Unless one look saw nothing
 * against them, this gives the rows on which most looks did not agree.
 */
function patchedRows(values, columns) {
  const rows = Object.keys(values);
  const contradicts = (row) => (column) =>
    column.cells[row].length > 0 && !saw(row, values[row])(column);
  if (columns.some((column) => !rows.some((row) => contradicts(row)(column)))) return [];
  return rows.filter((row) => {
    const against = columns.filter(contradicts(row)).length;
    return against > 0 && against >= columns.filter(saw(row, values[row])).length;
  });
}

/** A point that no look saw is put back only if the energy is undisputed, and no part outweighs its row. */
function unprovenRepairs({ picks, outweighed }, columns) {
  const votes = columns.filter(({ cells }) => cells.energy.length > 0);
  const agreeing = votes.filter(saw('energy', picks.energy?.value));
  const isProven = (row) => agreeing.length > votes.length / 2 && !outweighed.includes(row);
  return Object.keys(picks).filter((row) => picks[row].isRepair && !isProven(row));
}

/**
 * One row at odds with the next column may be a slip there, or else a "<1 g" that lost its sign.
 * More mean that the rows were mixed up.
 */
function rowsAgainstEchoes(picks) {
  const rows = Object.keys(picks).filter((row) => picks[row].isAgainstEchoes);
  return rows.length > 1 ? rows : rows.filter((row) => picks[row].value === MAX_TRACE_GRAMS);
}

/** A cell that only one of several looks could read is poor print, so another column has to repeat it. */
function rowsReadOnce(picks, columns, looks) {
  const isReadOnce = (row) => columns.filter(({ cells }) => cells[row].length > 0).length === 1;
  return Object.keys(picks).filter((row) => looks > 1 && isReadOnce(row) && !picks[row].isEchoed);
}

/** The rows of the `best` choice, whose figures are `values`, that one of these checks doubts. */
export function failedCrossChecks(best, values, columns, looks) {
  const doubted = [
    ...patchedRows(values, columns),
    ...unprovenRepairs(best, columns),
    ...rowsAgainstEchoes(best.picks),
    ...rowsReadOnce(best.picks, columns, looks),
  ];
  // A point was put back to suit the other rows, so it is no surer than they are.
  const repaired = Object.keys(values).filter((row) => best.picks[row].isRepair);
  return doubted.length > 0 ? [...doubted, ...repaired] : [];
}
