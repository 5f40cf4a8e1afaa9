// Gathers a sheet's labels and their amounts into rows. Distances are in heights of the print.
import { overlap } from '../../ocr/lines.js';
import { endsItsLine, NEXT_LINE, withOwners } from './owners.js';
import { isEnergy, suits } from './terms.js';

const inReadingOrder = (a, b) =>
  a.line === b.line ? a.start - b.start : a.lineLevel - b.lineLevel;

/** A name can run over several lines, in several languages, with its figures beside any of them. */
function joined(rows, height) {
  const whole = [];
  for (const row of rows) {
    const above = whole.findLast(
      ({ last }) =>
        last.line !== row.line &&
        row.lineLevel - last.lineLevel < NEXT_LINE * height &&
        (overlap(endsItsLine(last) ? last.whole : last, row) > -height ||
          (row.nutrient === 'energy' && last.nutrient === 'energy' && !(row.name && last.name))),
    );
    const goesOn =
      above?.nutrient &&
      (row.nutrient ? row.nutrient === above.nutrient : above.amounts.length === 0);
    if (goesOn)
      Object.assign(above, {
        last: row,
        name: `${above.name} ${row.name}`,
        amounts: [...above.amounts, ...row.amounts],
      });
    else whole.push({ ...row, last: row });
  }
  return whole;
}

const areStacked = (a, b) => a.line !== b.line && overlap(a, b) > b.height / 2;

/** Of two amounts one above the other, only the first is the row's. */
const unstacked = (amounts) =>
  amounts.filter((amount, at) => !amounts.slice(0, at).some((other) => areStacked(other, amount)));

/** A sheet's rows in reading order, each a located label with its `nutrient`, `name` and `amounts`. */
export function rowsOf(sheet) {
  const { labels, height } = sheet;
  const owned = withOwners(sheet);
  // An amount in kJ or kcal needs no name.
  const unnamed = owned
    .filter((amount) => isEnergy(amount) && !amount.owner)
    .map((amount) => ({
      ...amount,
      lineLevel: amount.level,
      nutrient: 'energy',
      name: '',
      amounts: [amount],
    }));
  const rows = labels.map((label) => ({
    ...label,
    amounts: owned.filter(({ owner }) => owner === label),
  }));
  const named = joined([...rows, ...unnamed].sort(inReadingOrder), height)
    .filter(({ nutrient }) => nutrient)
    .map((row) => ({ ...row, amounts: row.amounts.filter((amount) => suits(row, amount)) }));
  return named.map((row) => ({
    ...row,
    amounts: (row.nutrient === 'energy' ? row.amounts : unstacked(row.amounts)).sort(
      (a, b) => a.x - b.x,
    ),
  }));
}
