// Reads a table that has its nutrients across the top. Distances are in heights of the print.
import { nutrientNamed } from '@demilune/core/panels';
import { overlap, spanOf } from '../../ocr/lines.js';
import { minBy } from '../../ocr/statistics.js';
import { closestTo, stacksOf } from './owners.js';
import { MACROS } from './terms.js';

const NAME_DEPTH = 2;
const TABLE_DEPTH = 8;
const SAME_ROW = 0.5;
// kJ and kcal often take a line each.
const CELL_DEPTH = 1.3;

const wordsOf = (lines) => lines.map(({ text }) => text).join(' ');

/** The macros' labels, if they stand side by side with no figure between them. */
function headerOf({ labels, amounts, height }) {
  const isWithin = (depth, a, b) => Math.abs(a.level - b.level) < depth * height;
  const isBare = (names) =>
    names.every(({ line }) => line.amounts.length === 0) &&
    !amounts.some((each) => isWithin(SAME_ROW, each, names[0]) && overlap(each, spanOf(names)) > 0);
  return labels
    .filter(({ nutrient }) => nutrient === MACROS[0])
    .map((first) =>
      MACROS.map((macro) =>
        labels.find((label) => label.nutrient === macro && isWithin(NAME_DEPTH, label, first)),
      ),
    )
    .find(
      (names) => names.every(Boolean) && stacksOf(names).length === names.length && isBare(names),
    );
}

/** The `rows` and `headings` of such a table on a sheet, turned to run the usual way, if it has one. */
export function tableAcross(sheet) {
  const header = headerOf(sheet);
  if (!header) return undefined;
  const { lines, amounts, height } = sheet;
  const [{ level: middle }] = header;
  const below = amounts.filter(
    ({ level }) => level > middle && level < middle + TABLE_DEPTH * height,
  );
  const guides = minBy(
    header.map(({ whole }) => below.filter((each) => !each.owner && overlap(each, whole) > 0)),
    ({ length }) => -length,
  );
  if (guides.length === 0) return undefined;

  const top = middle - NAME_DEPTH * height;
  const figures = below.filter(({ level }) => Math.abs(level - guides[0].level) < height);
  const isTitle = (line) => stacksOf(figures.filter((each) => overlap(each, line) > 0)).length > 2;
  const names = stacksOf(
    lines.filter(
      (each) =>
        each.level > top &&
        each.level < guides[0].level - SAME_ROW * height &&
        each.line.amounts.length === 0 &&
        !isTitle(each),
    ),
  ).map((stack) => ({ ...stack[0], ...spanOf(stack), name: wordsOf(stack) }));

  const isBeside = (guide) => (item) =>
    closestTo(item, guides, 'level') === guide &&
    Math.abs(item.level - guide.level) < CELL_DEPTH * height;
  const isUnder = (name) => (amount) =>
    overlap(name, amount) > 0 && minBy(names, (other) => -overlap(other, amount)) === name;
  const rows = names
    .map((name) => ({
      ...name,
      nutrient: nutrientNamed(name.name),
      cells: guides.map((guide) => below.filter(isUnder(name)).filter(isBeside(guide))),
    }))
    .filter(({ nutrient }) => nutrient);

  // What a lone line of figures is for may be said in the title.
  const isAbove = ({ level }) =>
    guides.length === 1 && level < guides[0].level && level > top - NAME_DEPTH * height;
  const isLeft = ({ x }) => x < spanOf(rows).left;
  const headings = guides.map((guide) =>
    wordsOf(lines.filter((line) => isAbove(line) || (isLeft(line) && isBeside(guide)(line)))),
  );
  return { rows, headings };
}
