// Each look at a panel loses different names, points and digits, so each builds on the one before.
import { isPanelTitle, negligibleIn, statesServing } from '@demilune/core/panels';
import { coincide, covers } from '../../ocr/lines.js';
import { find, isSure, read, worthReading } from '../../ocr/page.js';
import { areaAround, wholeOf } from '../../ocr/pictures.js';
import { lengthOf } from '../../ocr/ribbons.js';
import { median } from '../../ocr/statistics.js';
import { evenOut } from './evenOut.js';
import { alignedWithRows } from './flatten.js';
import { gapsIn } from './gaps.js';
import { MAIN_ROWS, namesAMainRow, termCountOf, withTerms } from './terms.js';

const HEADING_LINES = 5;
const MAX_NAME_LENGTH = 28;
const SMALL_PRINT = 24;
// In heights of the print.
const NARROW_LETTER = 0.33;
const WIDER = 1.4;
// A blank cell can be read as a figure too, but not with this confidence.
const MIN_CONFIDENCE = 0.5;

export const FIRST_VIEW = { room: 1.2, stretch: 1.25, minWidth: 320 };

/** A look with a `lineHeight` finds the lines afresh, with the print scaled to that. */
export const LATER_LOOKS = [
  { lineHeight: 32, view: { room: 1.05, stretch: 1.05 } },
  { view: { room: 0.95, letterWidth: 20, partWidth: 320 } },
  { lineHeight: 25, isEvened: true, view: { room: 1.1, stretch: 1.2 } },
  { lineHeight: 46, view: { room: 1.1, stretch: 1.6, partWidth: 480 } },
];

/** For a page on which the first look found no panel. */
export const SEARCH = { lineHeight: 32, isEvened: true, view: { room: 1.1, stretch: 1.9 } };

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

const heightOf = (lines) => median(lines.map(({ height }) => height)) ?? SMALL_PRINT;

/**
 * The `area` that the panel is in: the names of its rows, all that is to their right, and the
 * headings and any serving above. With no names, it is the whole picture.
 */
function placeOfPanel(picture, lines) {
  const names = namesAmong(lines);
  if (names.length < 2) return { area: wholeOf(picture), printHeight: heightOf(lines) };
  const printHeight = heightOf(names);
  const { left, top, height } = areaAround(picture, names);
  const serving = lines.find(({ text }) => statesServing(text));
  const toServing = serving?.path.map(({ y }) => top - y + serving.height) ?? [];
  const above = Math.min(top, Math.round(Math.max(HEADING_LINES * printHeight, ...toServing)));
  const area = { left, top: top - above, width: picture.info.width - left, height: height + above };
  return { area, printHeight };
}

/** Narrow type loses letters unless it is widened. */
function fitted(view, lines) {
  const letterOf = (line) => lengthOf(line) / line.height / (line.text.length + 1);
  const letter = median(lines.filter(({ labels }) => labels.length > 0).map(letterOf));
  return letter < NARROW_LETTER ? { ...view, stretch: WIDER * view.stretch } : view;
}

const reaches = ({ left, top, height }, { path }) =>
  path.some(({ x, y }) => x > left && y > top && y < top + height);

const isAFigure = ({ unit }) => unit !== 'percent' && unit !== 'mg';

/** Sure words with no figure, and long sentences with no row's name, need no second reading. */
function isSettled(line) {
  const { text, labels, amounts } = line;
  if (labels.length > 0 && labels.every(({ nutrient }) => /^other/.test(nutrient))) return true;
  if (amounts.some(isAFigure) || statesServing(text)) return false;
  if (namesAMainRow(line)) return isSure(line) && labels.at(-1).end >= text.trimEnd().length - 1;
  return isSure(line) || (!labels.length && text.length > MAX_NAME_LENGTH && !isPanelTitle(text));
}

function worthOf({ text, labels, amounts, confidence, isStale }) {
  // A stray mark beside a name is easily read as a digit, so that does not keep a stale line.
  const isStray = ({ unit, digits }) => isStale && labels.length && !unit && digits.length === 1;
  const { length } = amounts.filter((amount) => !isStray(amount));
  const terms = labels.length + Math.min(length, labels.length + 1) + statesServing(text);
  const freshness = isStale && amounts.length > 0 ? 0.5 : 1;
  return (confidence >= MIN_CONFIDENCE ? terms : 0) + freshness * confidence;
}

/** Of the lines that lie on the same print, the one that tells most. */
function bestOf(lines) {
  const kept = [];
  for (const line of [...lines].sort((a, b) => worthOf(b) - worthOf(a)))
    if (!kept.some((other) => coincide(other, line))) kept.push(line);
  return kept;
}

const isAmong = (others, ribbon) =>
  others.some((other) => covers(other, ribbon) && covers(ribbon, other));

/** The `lines` after one more look. One that it did not read as well is kept, and `isStale`. */
export async function lookAgain({ picture, ...rest }, lines, { lineHeight, isEvened, view }) {
  const { area, printHeight } = placeOfPanel(picture, lines);
  const page = { ...rest, picture: isEvened ? await evenOut(picture, printHeight) : picture };
  const readAll = async (ribbons) =>
    (await read(page, ribbons, fitted({ ...FIRST_VIEW, ...view }, lines))).map((line) =>
      withTerms({ ...line, isStale: false }),
    );

  const settled = lines.filter(isSettled);
  const megapixels = (area.width * area.height * (lineHeight / printHeight) ** 2) / 1e6;
  const detected = lineHeight ? await find(page, area, megapixels) : [];
  const found = worthReading(page, alignedWithRows(detected));
  const isWanted = (line) =>
    reaches(area, line) && !isSettled(line) && (!lineHeight || line.amounts.some(isAFigure));
  const fresh = await readAll([
    ...found.filter((ribbon) => !isAmong(settled, ribbon)),
    ...lines.filter((line) => isWanted(line) && !isAmong(found, line)),
  ]);
  const best = bestOf([...fresh, ...lines.map((line) => ({ ...line, isStale: true }))]);
  const inGaps = (await readAll(gapsIn(best))).filter(
    (line) => line.confidence >= MIN_CONFIDENCE && termCountOf(line) === 1,
  );
  return bestOf([...best, ...inGaps]);
}
