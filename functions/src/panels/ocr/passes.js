// Each OCR pass over a panel loses different points and digits, so core weighs several together.
import { negligibleIn, statesServing } from '@demilune/core/panels';
import { coincide, covers } from '../../ocr/lines.js';
import { find, isSure, MAX_MEGAPIXELS, read, worthReading } from '../../ocr/page.js';
import { areaAround, wholeOf } from '../../ocr/pictures.js';
import { lengthOf } from '../../ocr/ribbons.js';
import { median } from '../../ocr/statistics.js';
import { evenOut } from './evenOut.js';
import { alignedWithRows } from './flatten.js';
import { gapsIn } from './gaps.js';
import { MAIN_ROWS, namesAMainRow, termCountOf, withTerms } from './terms.js';

const HEADING_LINES = 5;
const MAX_CELL_LENGTH = 6;
const MAX_NAME_LENGTH = 28;
const SMALL_PRINT = 24;
// A blank cell can be read as a figure too, but not with this confidence.
const MIN_GAP_CONFIDENCE = 0.5;

/** The lines that give the main rows. While one is missing, it may be next to any other row. */
function namesAmong(lines) {
  const named = lines.flatMap(({ labels }) => labels.map(({ nutrient }) => nutrient));
  const isWhole = MAIN_ROWS.every((row) => named.includes(row));
  return lines.filter(
    (line) =>
      (isWhole ? namesAMainRow(line) : line.labels.length > 0) ||
      negligibleIn(line.text).length > 0,
  );
}

/** Plain words with no figure, and long sentences with no row's name, need no second reading. */
const isSettled = (line) =>
  line.labels.length > 0
    ? isSure(line) &&
      line.amounts.length === 0 &&
      line.labels.at(-1).end >= line.text.trimEnd().length - 1
    : line.amounts.length === 0 && line.text.length > MAX_NAME_LENGTH;

/** The names of the rows, all that is to their right, and the headings and any `serving` above. */
function areaOfPanel(picture, names, serving) {
  const { left, top, height } = areaAround(picture, names);
  const toHeadings = HEADING_LINES * median(names.map((line) => line.height));
  const toServing = serving?.path.map(({ y }) => top - y + serving.height) ?? [];
  const above = Math.min(top, Math.round(Math.max(toHeadings, ...toServing)));
  return { left, top: top - above, width: picture.info.width - left, height: height + above };
}

/** The lines, with any figure or name that can be read where their table has a gap. */
async function withGapsRead(page, lines, view) {
  const found = (await read(page, gapsIn(lines), view))
    .filter(({ confidence }) => confidence >= MIN_GAP_CONFIDENCE)
    .map(withTerms)
    .filter((line) => termCountOf(line) === 1);
  const isReplaced = (line) =>
    line.labels.length === 0 && found.some((other) => coincide(other, line));
  return [...lines.filter((line) => !isReplaced(line)), ...found];
}

/** Finds the panel's lines afresh, with its print scaled to `lineHeight`; with no panel, small print. */
const findAgain = (lineHeight, view) => async (page, lines) => {
  const names = namesAmong(lines);
  const serving = lines.find(({ text }) => statesServing(text));
  const area = names.length > 1 ? areaOfPanel(page.picture, names, serving) : wholeOf(page.picture);
  const scale = lineHeight / median(names.map(({ height }) => height));
  const megapixels =
    names.length > 1 ? (area.width * area.height * scale ** 2) / 1e6 : MAX_MEGAPIXELS;
  const ribbons = worthReading(page, alignedWithRows(await find(page, area, megapixels)));
  const settled = lines
    .filter(isSettled)
    .filter((line) => ribbons.some((ribbon) => covers(line, ribbon) && covers(ribbon, line)));
  const others = ribbons.filter((ribbon) => !settled.some((line) => covers(line, ribbon)));
  const found = (await read(page, others, view)).map(withTerms);
  return withGapsRead(page, [...settled, ...found], view);
};

/** Reads the lines that may hold a figure again, in another view. */
const readAgain = (view) => async (page, lines) => {
  const mayHoldAFigure = (line) =>
    line.amounts.length > 0 ||
    (!isSure(line) && (namesAMainRow(line) || lengthOf(line) < MAX_CELL_LENGTH * line.height));
  const again = (await read(page, lines.filter(mayHoldAFigure), view)).map(withTerms);
  return withGapsRead(page, [...lines.filter((line) => !mayHoldAFigure(line)), ...again], view);
};

/** A pass over the page with its contrast evened out. */
const evenly = (pass) => async (page, lines) => {
  const printHeight = median(lines.map(({ height }) => height)) ?? SMALL_PRINT;
  return pass({ ...page, picture: await evenOut(page.picture, printHeight) }, lines);
};

/** For a page on which the first look found no panel. */
export const searchAgain = evenly(findAgain(36, { room: 1.1, stretch: 1.5 }));

/** Each takes the page and the lines of the pass before, and gives lines of its own. */
export const EXTRA_PASSES = [
  findAgain(36, { room: 1.1, stretch: 1.5 }),
  readAgain({ room: 0.9, stretch: 1.1 }),
  evenly(findAgain(28, { room: 1.1, stretch: 1.7 })),
  findAgain(54, { room: 1.15, stretch: 2 }),
];
