// Lays the lines read on a photo out as the table that they were printed in.
import { overlap, spanOf } from '../../ocr/lines.js';
import { tableAcross } from './across.js';
import { tableDown } from './down.js';
import { negligibleOn, servingOf } from './headings.js';
import { spellingsOfCell, spellingsOfServing } from './spellings.js';
import { MAIN_ROWS, sheetOf } from './terms.js';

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
export function transcriptOf(lines) {
  const sheet = sheetOf(lines);
  if (!sheet) return null;
  const serving = servingOf(sheet);
  const { rows = [], headings } = tableAcross(sheet) ?? tableDown(sheet, serving) ?? {};
  const main = rows.filter(({ nutrient }) => MAIN_ROWS.includes(nutrient));
  if (main.length === 0) return null;

  const { height, toPicture } = sheet;
  return {
    serving: spellingsOfServing(serving),
    headings,
    rows: [
      ...rows.map(({ nutrient, name, cells }) => ({
        nutrient,
        name,
        cells: cells.map(spellingsOfCell),
      })),
      ...negligibleOn(sheet).map((nutrient) => ({
        nutrient,
        name: '',
        cells: headings.map(() => 'Trace'),
      })),
    ],
    corners: toPicture(
      boxAround(
        main.flatMap((row) => [row, ...row.cells.flat()]),
        0,
      ),
    ),
    outlines: headings.map((_, column) =>
      outlinesOf(
        main.map(({ cells }) => cells[column]).filter((cell) => cell.length > 0),
        height,
      ).map(toPicture),
    ),
  };
}
