// Lays the lines read on a photo out as the table that they were printed in.
import { termsIn } from '@demilune/core/panels';
import { overlap, spanOf } from '../../ocr/lines.js';
import { minBy } from '../../ocr/statistics.js';
import { flatten } from './flatten.js';
import { headingsOf, negligibleOn, servingOf } from './headings.js';
import { rowsOf } from './rows.js';

export const MAIN_ROWS = ['carbs', 'protein', 'fat', 'energy'];
const GRAM_ROWS = [
  'fat',
  'saturates',
  'carbs',
  'sugars',
  'polyols',
  'fibre',
  'protein',
  'alcohol',
  'salt',
];
// In heights of the print.
const ENERGY_DEPTH = 3;
const BLOCK_DEPTH = 8;

export const withTerms = (line) => ({ ...line, ...termsIn(line.text) });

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

  const first = rowOf('energy');
  return {
    energy: all.filter(
      (row) =>
        row.nutrient === 'energy' && Math.abs(row.level - first?.level) < ENERGY_DEPTH * height,
    ),
    grams: GRAM_ROWS.map(rowOf).filter(Boolean),
  };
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

const closestTo = (target, items, axis) =>
  minBy(items, (item) => Math.abs(item[axis] - target[axis]));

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

const textOf = (amounts) => amounts.map(({ text }) => text).join(' / ');

const boxAround = (amounts, pad) => {
  const { left, right } = spanOf(amounts);
  const top = Math.min(...amounts.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...amounts.map(({ y, height }) => y + height / 2));
  return [
    { x: left - pad, y: top },
    { x: right + pad, y: top },
    { x: right + pad, y: bottom },
    { x: left - pad, y: bottom },
  ];
};

/** One outline for a column whose figures stand under each other, and otherwise one for each figure. */
function outlinesOf(cells, height) {
  const spans = cells.map(spanOf);
  const isBand = spans.every((span) => overlap(span, spans[0]) > -height / 2);
  return (isBand ? [cells.flat()] : cells.flat().map((amount) => [amount])).map((amounts) =>
    boxAround(amounts, height / 5),
  );
}

/**
 * The transcript that core reads, from lines `withTerms`, or null if they hold no panel. Its
 * `outlines` say where each column is in the picture, and its `corners` where the whole is.
 */
export function transcriptOf(read) {
  const legible = read.filter(({ text }) => text.trim());
  const anchor = MAIN_ROWS.map((main) =>
    legible.find(({ labels }) => labels.some(({ nutrient }) => nutrient === main)),
  ).find(Boolean);
  if (!anchor) return null;
  const { locate, toPicture } = flatten(legible, anchor);
  const { rows: found, height } = rowsOf(legible, locate);
  const { energy, grams } = panelRows(found, height);
  if (grams.length === 0) return null;

  const lines = legible
    .map((line) => ({ ...locate(line, { start: 0, end: line.text.length }), line }))
    .sort((a, b) => a.level - b.level);
  const page = { lines, locate, height };
  const full = fullRows(grams);
  const rows = [...energy, ...grams].map((row) => ({ ...row, cells: cellsOf(row, full) }));
  const main = rows.filter(({ nutrient }) => MAIN_ROWS.includes(nutrient));
  if (main.length === 0) return null;
  const guides = minBy(full, ({ level }) => level).amounts;
  const serving = servingOf(page);
  return {
    serving: serving.text,
    headings: headingsOf(page, main, guides, serving),
    rows: [
      ...rows.map(({ nutrient, name, cells }) => ({ nutrient, name, cells: cells.map(textOf) })),
      ...negligibleOn(page).map((nutrient) => ({
        nutrient,
        name: '',
        cells: guides.map(() => 'Trace'),
      })),
    ],
    corners: toPicture(
      boxAround(
        main.flatMap((row) => [row, ...row.cells.flat()]),
        0,
      ),
    ),
    outlines: guides.map((_, column) =>
      outlinesOf(
        main.map(({ cells }) => cells[column]).filter((cell) => cell.length > 0),
        height,
      ).map(toPicture),
    ),
  };
}
