import { judgeLabel, wordsIn } from '@demilune/core/labels';
import { covers } from '../../ocr/lines.js';
import {
  find,
  isSure,
  MAX_MEGAPIXELS,
  openPage,
  overview,
  read,
  worthReading,
} from '../../ocr/page.js';
import { areaAround } from '../../ocr/pictures.js';
import { median, sum } from '../../ocr/statistics.js';
import { brighten } from './brighten.js';
import { markedText } from './doubts.js';
import { legibilityOfLines, mergeLines } from './merge.js';
import { listIn } from './list.js';
import { outlinesOf } from './outlines.js';
import { spell } from './spell.js';

const DEFAULT_TIME_LIMIT_MS = 16_000;
const CLOSE_LINE_HEIGHT = 28;
const MAX_LINES = 90;
/** Each loses different letters, so their best words together beat any one of them. */
const CLOSER_VIEWS = [
  { room: 1.3, letterWidth: 24, partWidth: 480 },
  { room: 1.3, letterWidth: 20, partWidth: 160 },
  { room: 1.5, letterWidth: 28, partWidth: 300 },
];

/** Finds the list's lines afresh at the size that suits the detector; with no list, small print. */
async function rereadZoomedIn(page, list, lines) {
  const isInDoubt = (ribbon) => !lines.some((line) => isSure(line) && covers(line, ribbon));
  if (!list)
    return read(
      page,
      worthReading(page, await find(page, undefined, MAX_MEGAPIXELS)).filter(isInDoubt),
    );
  const area = areaAround(page.picture, list.lines);
  const scale = CLOSE_LINE_HEIGHT / median(list.rows.map(({ height }) => height));
  const ribbons = await find(page, area, (area.width * area.height * scale ** 2) / 1e6);
  return read(page, worthReading(page, ribbons).filter(isInDoubt));
}

// A lost figure leaves no trace in a line's confidence.
const mayReadBetter = (line) =>
  !isSure(line) || wordsIn(line.text).some(({ isExact, isNumber }) => isNumber || !isExact);

function linesToReread(list) {
  if (!list) return [];
  const count = (shape) => sum(list.lines, ({ text }) => text.match(shape)?.length ?? 0);
  const lacksABracket = count(/[([{]/g) !== count(/[)\]}]/g);
  const lines = [...list.lines, ...(list.nextRow?.lines ?? [])];
  return lacksABracket ? lines : lines.filter(mayReadBetter);
}

function isPlainlyRead(list, picture) {
  if (!list?.rows.every(isSure)) return false;
  const { reading, unrecognised } = judgeLabel(markedText(list, picture));
  return reading === 'complete' && unrecognised.length === 0;
}

const EXTRA_PASSES = [
  rereadZoomedIn,
  ...CLOSER_VIEWS.map((view) => (page, list) => read(page, linesToReread(list), view)),
];

/**
 * Reads the ingredient list on a photo, with no hosted model. Gives its `text`, marked where it is
 * in doubt and empty if there is no list, and the `outlines` of the rows that were read. At
 * `deadline` (epoch ms) it answers with its best so far, which is not `complete`.
 */
export async function readLabelPhoto(
  jpeg,
  { deadline = Date.now() + DEFAULT_TIME_LIMIT_MS, mayBePart } = {},
) {
  const listAmong = (lines) => listIn(lines, { mayBePart });
  const opened = await openPage(jpeg, { deadline, maxLines: MAX_LINES, spell });
  const { page, lines: glimpsed } = await overview(
    { ...opened, picture: brighten(opened.picture) },
    { isFound: listAmong, scoreOf: legibilityOfLines },
  );
  const complete = Date.now() < deadline;

  let lines = glimpsed;
  let list = listAmong(lines);
  for (const look of EXTRA_PASSES) {
    if (isPlainlyRead(list, page.picture)) break;
    lines = mergeLines(lines, await look(page, list, lines));
    list = listAmong(lines) ?? list;
  }
  if (!list) return { text: '', outlines: [], complete };
  return {
    text: markedText(list, page.picture),
    outlines: outlinesOf(list, page.picture),
    complete,
  };
}
