// Reads a table that has its nutrients down the side, or running text, as rows and columns.
import { GRAM_ROWS, readHeading } from '@demilune/core/panels';
import { overlap } from '../../ocr/lines.js';
import { minBy } from '../../ocr/statistics.js';
import { closestTo } from './owners.js';
import { headingsOf } from './headings.js';
import { rowsOf } from './rows.js';
import { MAIN_ROWS } from './terms.js';

// In heights of the print.
const ENERGY_DEPTH = 3;
const BLOCK_DEPTH = 8;
const INDENT = 2;

/**
 * One row for each nutrient, and the `energy` rows. Claims above a panel and footnotes below it name
 * nutrients too, so it runs from the last energy row before its carbohydrate to the next carbohydrate.
 */
function panelRows(all, height) {
  const placesOf = (nutrient) => all.flatMap((row, at) => (row.nutrient === nutrient ? [at] : []));
  const [anchor, ...repeats] = MAIN_ROWS.map(placesOf).find((places) => places.length > 0) ?? [];
  // With no other main row between them, the second is a sub-row, such as "Other carbohydrate".
  const repeat = repeats.find((at) =>
    all.slice(anchor + 1, at).some(({ nutrient }) => MAIN_ROWS.includes(nutrient)),
  );
  const start = placesOf('energy').findLast((at) => at <= anchor) ?? 0;
  const rowOf = (nutrient) =>
    all.slice(start, repeat).find((row) => row.nutrient === nutrient) ??
    // A panel that is set in blocks side by side may have rows above its energy.
    all
      .slice(0, start)
      .findLast(
        (row) => row.nutrient === nutrient && all[start].level - row.level < BLOCK_DEPTH * height,
      );

  // An American panel that is set in blocks has its calories lowest of all.
  const first =
    rowOf('energy') ??
    all.find(
      (row) => row.nutrient === 'energy' && row.level - all[anchor].level < BLOCK_DEPTH * height,
    );
  return {
    energy: all.filter(
      (row) =>
        row.nutrient === 'energy' && Math.abs(row.level - first?.level) < ENERGY_DEPTH * height,
    ),
    grams: [...GRAM_ROWS, 'salt'].map(rowOf).filter(Boolean),
  };
}

/** Each set of rows that stand under each other and give all the main figures, and lastly all of them. */
function panelsAmong(rows, indent) {
  const anchors = rows.filter(({ nutrient }) => nutrient === MAIN_ROWS[0]);
  const panels = anchors.map((anchor) => {
    const column = rows.filter((row) => !row.name || overlap(row.whole, anchor.whole) > -indent);
    const before = column.findLastIndex((row) => anchors.includes(row) && row.level < anchor.level);
    return column.slice(before + 1);
  });
  const isWhole = (some) => MAIN_ROWS.every((main) => some.some((row) => row.nutrient === main));
  return [...panels.filter(isWhole), rows];
}

/** The rows that have an amount in every column. A stray number or two makes no column. */
function fullRows(rows) {
  const withCount = (count) => rows.filter(({ amounts }) => amounts.length === count);
  const counts = rows.map(({ amounts }) => amounts.length).sort((a, b) => b - a);
  return withCount(
    counts.find((count) => withCount(count).length >= Math.max(2, rows.length / 3)) ??
      counts.at(-1),
  );
}

/** A row's amounts by column: in order if it has them all, or else under those of the nearest full row. */
function cellsOf(row, full) {
  const guides = closestTo(row, full, 'level').amounts;
  function columnOf(amount) {
    const peers = row.amounts.filter(
      (other) =>
        row.nutrient !== 'energy' ||
        (other.unit === amount.unit && Math.abs(other.level - amount.level) < amount.height / 2),
    );
    return peers.length === guides.length
      ? peers.indexOf(amount)
      : guides.indexOf(closestTo(amount, guides, 'x'));
  }
  return guides.map((guide, column) => {
    const amounts = row.amounts.filter((amount) => columnOf(amount) === column);
    if (row.nutrient === 'energy' || amounts.length < 2) return amounts;
    return [guides.length === 1 ? amounts[0] : closestTo(guide, amounts, 'x')];
  });
}

/** A figure between two empty rows has nothing to line up with, so on a bent pack it may be either's. */
const isAdrift = (row, at, rows) =>
  row.nutrient !== 'energy' &&
  row.amounts.every(({ isLoose }) => isLoose) &&
  [rows[at - 1], rows[at + 1]].every(
    (next) => next?.amounts.length === 0 && overlap(next, row) > 0,
  );

function tableOf(panel, sheet, serving) {
  const { energy, grams } = panelRows(panel, sheet.height);
  if (grams.length === 0) return [];
  const full = fullRows(grams);
  const rows = [...energy, ...grams].map((row) => ({ ...row, cells: cellsOf(row, full) }));
  const main = rows.filter(({ nutrient }) => MAIN_ROWS.includes(nutrient));
  if (main.length === 0) return [];
  const guides = minBy(full, ({ level }) => level).amounts;
  return { rows, headings: headingsOf(sheet, main, guides, serving) };
}

/**
 * The `rows` on a sheet, each with its `cells`, and the `headings` of their columns, if it has any.
 * Of several panels it takes one for 100 g, whose figures are the least rounded.
 */
export function tableDown(sheet, serving) {
  const filled = rowsOf(sheet).filter(
    (row, at, all) => row.amounts.length > 0 && !isAdrift(row, at, all),
  );
  // If the row under an implied name is left empty, that name has taken its figures.
  const found = filled.filter(
    ({ impliedBy }) => !impliedBy || filled.some(({ nutrient }) => nutrient === impliedBy),
  );
  const panels = panelsAmong(found, INDENT * sheet.height);
  const tables = panels.flatMap((rows) => tableOf(rows, sheet, serving));
  return (
    tables.find(({ headings }) => readHeading(headings.join('|')).basis === '100g') ?? tables[0]
  );
}
