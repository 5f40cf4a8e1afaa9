// Each OCR pass over a panel loses different points and digits, so core weighs several together.
import { covers } from '../../ocr/lines.js';
import { find, isSure, MAX_MEGAPIXELS, read, worthReading } from '../../ocr/page.js';
import { areaAround, wholeOf } from '../../ocr/pictures.js';
import { lengthOf } from '../../ocr/ribbons.js';
import { median } from '../../ocr/statistics.js';
import { alignedWithRows } from './flatten.js';
import { MAIN_ROWS, withTerms } from './table.js';

const HEADING_LINES = 5;
const MAX_CELL_LENGTH = 6;
const MAX_NAME_LENGTH = 28;

const namesAMainRow = ({ labels }) => labels.some(({ nutrient }) => MAIN_ROWS.includes(nutrient));

/** Plain words with no figure, and long sentences with no row's name, need no second reading. */
const isSettled = (line) =>
  line.labels.length > 0
    ? isSure(line) &&
      line.amounts.length === 0 &&
      line.labels.at(-1).end >= line.text.trimEnd().length - 1
    : line.amounts.length === 0 && line.text.length > MAX_NAME_LENGTH;

/** The names of the rows, all that is to their right, and the headings above. */
function areaOfPanel(picture, names) {
  const { left, top, height } = areaAround(picture, names);
  const above = Math.min(top, Math.round(HEADING_LINES * median(names.map((line) => line.height))));
  return { left, top: top - above, width: picture.info.width - left, height: height + above };
}

/** Finds the panel's lines afresh, with its print scaled to `lineHeight`; with no panel, small print. */
const findAgain = (lineHeight, view) => async (page, lines) => {
  const names = lines.filter(namesAMainRow);
  const area = names.length > 1 ? areaOfPanel(page.picture, names) : wholeOf(page.picture);
  const scale = lineHeight / median(names.map(({ height }) => height));
  const megapixels =
    names.length > 1 ? (area.width * area.height * scale ** 2) / 1e6 : MAX_MEGAPIXELS;
  const ribbons = worthReading(page, alignedWithRows(await find(page, area, megapixels)));
  const settled = lines
    .filter(isSettled)
    .filter((line) => ribbons.some((ribbon) => covers(line, ribbon) && covers(ribbon, line)));
  const others = ribbons.filter((ribbon) => !settled.some((line) => covers(line, ribbon)));
  return [...settled, ...(await read(page, others, view)).map(withTerms)];
};

/** Reads the lines that may hold a figure again, in another view. */
const readAgain = (view) => async (page, lines) => {
  const mayHoldAFigure = (line) =>
    line.amounts.length > 0 || (!isSure(line) && lengthOf(line) < MAX_CELL_LENGTH * line.height);
  const again = await read(page, lines.filter(mayHoldAFigure), view);
  return [...lines.filter((line) => !mayHoldAFigure(line)), ...again.map(withTerms)];
};

/** Each takes the page and the lines of the pass before, and gives lines of its own. */
export const EXTRA_PASSES = [
  findAgain(36, { room: 1.1, stretch: 1.5 }),
  readAgain({ room: 0.9, stretch: 1.1 }),
  findAgain(54, { room: 1.15, stretch: 2 }),
];
