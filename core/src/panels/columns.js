import { readHeading } from './headings.js';
import { energyReadings, gramReadings } from './readings.js';
import { servingReadings } from './serving.js';
import { joined, readingsOf, spellingsOf } from './spellings.js';
import { amountsIn, nutrientNamed } from './terms.js';

export const GRAM_ROWS = 'fat saturates carbs sugars polyols fibre protein alcohol'.split(' ');
const SAME_RATIO = 0.06;
const MIN_DILUTION = 1.5;
const MIN_ROWS_IN_RATIO = 3;

const isNear = (a, b) => Math.abs(a / b - 1) <= SAME_RATIO;
const likeliest = ({ cells }, row) => cells[row][0]?.value;

/** The readings of each nutrient's cell in one column. */
function cellsOf(rows, at, fromOcr) {
  const rowOf = (nutrient) => rows.find((row) => row.nutrient === nutrient);
  const cellOf = (nutrient) => rowOf(nutrient)?.cells[at] ?? '';
  const amounts = GRAM_ROWS.flatMap((nutrient) =>
    amountsIn(spellingsOf(cellOf(nutrient))[0].text).slice(0, 1),
  );
  const withUnit = amounts.filter(({ unit, digits }) => unit || /[89]$/.test(digits));
  const options = { fromOcr, expectsUnit: withUnit.length > amounts.length / 2 };

  const energy = rows.filter(({ nutrient }) => nutrient === 'energy');
  return {
    energy: readingsOf(joined(energy.map(({ cells }) => cells[at])), (text) =>
      energyReadings(text, energy.map(({ name }) => name).join()),
    ),
    ...Object.fromEntries(
      GRAM_ROWS.map((row) => [row, readingsOf(cellOf(row), (text) => gramReadings(text, options))]),
    ),
  };
}

const ratioIn = (row, column, other) => likeliest(other, row) / likeliest(column, row);

/** How many times `other`'s figures are `column`'s, if enough rows agree, or the energy and the serving do. */
function ratioBetween(column, other, serving) {
  const ratios = Object.keys(column.cells)
    .map((nutrient) => ratioIn(nutrient, column, other))
    .filter((ratio) => ratio > 0 && ratio < Infinity);
  const needed = Math.max(2, Math.min(MIN_ROWS_IN_RATIO, ratios.length - 1));
  const ofEnergy = ratioIn('energy', column, other);
  return (
    ratios.find((ratio) => ratios.filter((each) => isNear(each, ratio)).length >= needed) ??
    (isNear(ofEnergy, serving?.value / 100) ? ofEnergy : undefined)
  );
}

/** A column is for 100 g, whatever was read above it, if another holds one serving's share of it. */
function withProvenBasis(column, columns, serving) {
  if (!serving || isNear(serving.value, 100)) return column;
  const ratios = columns
    .filter((other) => other !== column)
    .map((other) => ratioBetween(column, other));
  if (ratios.some((ratio) => isNear(ratio, serving.value / 100)))
    return { ...column, basis: '100g', weight: { value: 100, unit: serving.unit } };
  if (ratios.some((ratio) => isNear(ratio, 100 / serving.value)))
    return { ...column, basis: 'serving', weight: serving };
  return column;
}

const PREFERENCES = [
  ({ basis, asSold }) => basis === '100g' && asSold,
  ({ basis, prepared }) => basis === '100g' && !prepared,
  ({ basis, prepared, weight, at }) => basis === 'serving' && !prepared && (weight || at === 0),
  ({ basis, prepared }) => !basis && !prepared,
  ({ basis }) => basis === '100g',
  ({ basis }) => basis !== 'reference',
  () => true,
];

/** Of two columns for 100 g with no word on which is as sold, a much lighter one may be diluted. */
function mayBeMadeUp(column, columns) {
  const kcalOf = (each) => likeliest(each, 'energy');
  const isRicher = (other) =>
    other.basis === '100g' && !other.prepared && kcalOf(other) > MIN_DILUTION * kcalOf(column);
  return column.basis === '100g' && !column.asSold && columns.some(isRicher);
}

const isAmerican = (rows) => rows.some(({ name }) => /calor/i.test(name));
const isEuropean = (rows) => rows.some(({ nutrient }) => nutrient === 'salt');

/** What a lone column is for when its heading was not read, going by the law behind its layout. */
function basisByLayout(rows, serving) {
  if (isEuropean(rows)) return serving ? undefined : '100g';
  return serving && isAmerican(rows) ? 'serving' : undefined;
}

/** Whether two looks picked different columns: both read several figures, and they share none but 0. */
export function areDifferent(column, other) {
  const compared = Object.keys(column.cells).filter((row) =>
    [column, other].every((each) => likeliest(each, row) > 0),
  );
  const isShared = (row) =>
    column.cells[row].some(({ value }) => other.cells[row].some((each) => each.value === value));
  return compared.length > 1 && !compared.some(isShared);
}

/**
 * The column of a transcript to log from: the food as sold, per 100 g where that is printed.
 * Beside its heading's facts it has its place `at`, its `cells`, what a serving may weigh
 * (`servings`), and `echoes`: the cells of the columns that repeat it in some `ratio`.
 */
export function pickColumn(transcript, fromOcr) {
  const rows = transcript.rows.map((row) => ({ nutrient: nutrientNamed(row.name), ...row }));
  const columns = transcript.headings
    .map((heading, at) => ({ ...readHeading(heading), at, cells: cellsOf(rows, at, fromOcr) }))
    .filter(
      ({ cells }) =>
        ['energy', 'fat', 'carbs', 'protein'].filter((row) => cells[row].length > 0).length > 1,
    );
  if (columns.length === 0) return undefined;

  const weights = servingReadings(transcript.serving);
  const [stated] = weights;
  const headed = transcript.headings
    .map(readHeading)
    .find(({ basis, weight }) => basis === 'serving' && weight);
  // The heading "per 100 g" often stands beside the words about the serving.
  const serving = (stated?.value === 100 && headed?.weight) || (stated ?? headed?.weight);
  const proven = columns.map((column) => withProvenBasis(column, columns, serving));
  // An American panel's first column is for the food as sold, whatever was read above it.
  const isFirstByLaw = isAmerican(rows) && stated && !proven.some(({ basis }) => basis === '100g');
  const preferred = PREFERENCES.map((isWanted) => proven.find(isWanted)).find(Boolean);
  const column = isFirstByLaw ? proven[0] : preferred;
  const isAlone = columns.length === 1;
  const isFirst = column.at === 0;
  const isHeaded = column.basis === '100g' || column.basis === 'serving';
  const basis = isHeaded
    ? column.basis
    : isFirst && (isAlone || stated) && basisByLayout(rows, serving);
  // The stated serving is the first column's. A later one may be for the whole pack.
  const ownWeight = column.weight ?? (isFirst ? serving : undefined);
  // One of a European panel's columns is for 100 g by law, so here a heading was misread.
  const isMisread = fromOcr && basis === 'serving' && !isAlone && isEuropean(rows);
  // The "100 g prepared" above an American column may be no more than what its serving makes.
  const isOnlyItsYield =
    basis === '100g' && column.prepared && isAlone && stated && isAmerican(rows);
  const isInDoubt = isMisread || isOnlyItsYield || mayBeMadeUp(column, proven);
  const ownServing = basis === 'serving' && !(isAlone && isFirst) ? ownWeight : serving;
  return {
    ...column,
    basis: (!isInDoubt && basis) || undefined,
    prepared: column.prepared && !isFirstByLaw,
    servings: isMisread || ownServing === stated ? weights : [{ likelihood: 1, ...ownServing }],
    echoes: proven
      .filter((other) => other !== column && other.prepared === column.prepared)
      .map((other) => ({ cells: other.cells, ratio: ratioBetween(column, other, serving) }))
      .filter(({ ratio }) => ratio),
  };
}
