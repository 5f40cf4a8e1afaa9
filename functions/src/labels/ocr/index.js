import { isComplete } from './completeness.js';
import { detect } from './detect.js';
import { covers, evidenceIn, legibilityOfLines, mergeLines } from './layout.js';
import { listIn } from './list.js';
import { areaAround, decode, turn, wholeOf } from './pictures.js';
import { recognise } from './recognise.js';
import { angleOf, lengthOf } from './ribbons.js';
import { median, sum } from './statistics.js';

const USUAL_TIME_MS = 16_000;

const OVERVIEW_MEGAPIXELS = 0.8;
const MOST_MEGAPIXELS = 1.8;
const CLOSE_LINE_HEIGHT = 28;
const MOST_LINES = 90;
const LINES_TO_TELL_WAY_UP = 3;
const SURE = 0.95;

const FIRST_VIEW = { room: 1.3, stretch: 1.5 };
// Each loses different letters, so their best lines together beat any one of them.
const OTHER_VIEWS = [
  { room: 1.6, stretch: 2.2 },
  { room: 1.15, stretch: 1.1 },
];

const slendernessOf = (ribbon) => lengthOf(ribbon) / ribbon.height;
const runsAcross = (ribbon) => Math.abs(angleOf(ribbon)) < Math.PI / 4;
const reversed = (ribbon) => ({ ...ribbon, path: [...ribbon.path].reverse() });
const isSure = ({ confidence }) => confidence >= SURE;

/** A list's lines are among the longest, so those come first in case time runs out. */
const worthReading = (ribbons) =>
  ribbons
    .filter(runsAcross)
    .sort((a, b) => slendernessOf(b) - slendernessOf(a))
    .slice(0, MOST_LINES);

const find = ({ picture, deadline }, area = wholeOf(picture), megapixels = OVERVIEW_MEGAPIXELS) =>
  Date.now() < deadline ? detect(picture, area, Math.min(megapixels, MOST_MEGAPIXELS)) : [];

async function read({ picture, deadline }, ribbons, view = FIRST_VIEW) {
  const lines = [];
  for (const ribbon of ribbons) {
    const unread = { ...ribbon, text: '', confidence: 0 };
    lines.push(Date.now() < deadline ? await recognise(picture, ribbon, view) : unread);
  }
  return lines;
}

const turned = async (page, degrees) => ({ ...page, picture: await turn(page.picture, degrees) });

/** Reads the print that runs across a page, turning the page over if that is upside down. */
async function readRightWayUp(page, found) {
  const ribbons = worthReading(found);
  const trial = await read(page, ribbons.slice(0, LINES_TO_TELL_WAY_UP));
  if (trial.every(isSure) || evidenceIn(trial) >= evidenceIn(await read(page, trial.map(reversed))))
    return { page, lines: [...trial, ...(await read(page, ribbons.slice(trial.length)))] };

  const over = await turned(page, 180);
  return { page: over, lines: await read(over, worthReading(await find(over))) };
}

/** Reads the way that most of the print runs, and the other way too if that shows no list. */
async function overview(page) {
  const ribbons = await find(page);
  const across = () => readRightWayUp(page, ribbons);
  async function sideways() {
    const onItsSide = await turned(page, 90);
    return readRightWayUp(onItsSide, await find(onItsSide));
  }

  const share = sum(ribbons.filter(runsAcross), slendernessOf) / sum(ribbons, slendernessOf);
  const [likelier, other] = share > 0.5 ? [across, sideways] : [sideways, across];
  const first = await likelier();
  if (listIn(first.lines)) return first;
  const second = await other();
  const isBetter =
    listIn(second.lines) || legibilityOfLines(second.lines) > legibilityOfLines(first.lines);
  return isBetter ? second : first;
}

/** Finds the list's lines afresh at the size that suits the detector; with no list, small print. */
async function lookCloser(page, list, lines) {
  const isInDoubt = (ribbon) => !lines.some((line) => isSure(line) && covers(line, ribbon));
  if (!list)
    return read(page, worthReading(await find(page, undefined, MOST_MEGAPIXELS)).filter(isInDoubt));
  const area = areaAround(page.picture, list.lines);
  const scale = CLOSE_LINE_HEIGHT / median(list.rows.map(({ height }) => height));
  const ribbons = await find(page, area, (area.width * area.height * scale ** 2) / 1e6);
  return read(page, worthReading(ribbons).filter(isInDoubt));
}

const SECOND_LOOKS = [
  lookCloser,
  ...OTHER_VIEWS.map(
    (view) => (page, list) => read(page, list?.lines.filter((line) => !isSure(line)) ?? [], view),
  ),
];

/**
 * Reads the ingredient list on a photo, with no hosted model. Gives `{ text, complete }`; `text` is
 * '' when there is no list. At `deadline` (epoch ms) it answers with its best so far.
 */
export async function readLabelPhoto(jpeg, { deadline = Date.now() + USUAL_TIME_MS } = {}) {
  const { page, lines: glimpsed } = await overview({ picture: await decode(jpeg), deadline });
  const sawEveryLine = Date.now() < deadline;
  const isWhole = (list) => sawEveryLine && Boolean(list) && isComplete(list, page.picture.info);

  let lines = glimpsed;
  let list = listIn(lines);
  for (const look of SECOND_LOOKS) {
    if (isWhole(list) && list.rows.every(isSure)) break;
    lines = mergeLines(lines, await look(page, list, lines));
    list = listIn(lines) ?? list;
  }
  return { text: list?.text ?? '', complete: isWhole(list) };
}
