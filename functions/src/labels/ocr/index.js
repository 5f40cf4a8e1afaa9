import { covers } from '../../ocr/lines.js';
import {
  find,
  isSure,
  MOST_MEGAPIXELS,
  openPage,
  OTHER_VIEWS,
  overview,
  read,
  worthReading,
} from '../../ocr/page.js';
import { areaAround } from '../../ocr/pictures.js';
import { median } from '../../ocr/statistics.js';
import { isComplete } from './completeness.js';
import { legibilityOfLines, mergeLines } from './layout.js';
import { listIn } from './list.js';
import { spell } from './spell.js';

const USUAL_TIME_MS = 16_000;
const CLOSE_LINE_HEIGHT = 28;
const MOST_LINES = 90;

/** Finds the list's lines afresh at the size that suits the detector; with no list, small print. */
async function lookCloser(page, list, lines) {
  const isInDoubt = (ribbon) => !lines.some((line) => isSure(line) && covers(line, ribbon));
  if (!list)
    return read(
      page,
      worthReading(page, await find(page, undefined, MOST_MEGAPIXELS)).filter(isInDoubt),
    );
  const area = areaAround(page.picture, list.lines);
  const scale = CLOSE_LINE_HEIGHT / median(list.rows.map(({ height }) => height));
  const ribbons = await find(page, area, (area.width * area.height * scale ** 2) / 1e6);
  return read(page, worthReading(page, ribbons).filter(isInDoubt));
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
  const { page, lines: glimpsed } = await overview(
    await openPage(jpeg, { deadline, mostLines: MOST_LINES, spell }),
    { isFound: listIn, scoreOf: legibilityOfLines },
  );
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
